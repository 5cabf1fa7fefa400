"""The daily limit of drafts per profile.

A pending request reserves one draft until its deadline, and only a draft that is complete before
the deadline is counted. A request that ends in any other way, a killed process included, therefore
needs no refund. Both steps hold the profile's lock, which makes the limit exact.
"""

from django.db import transaction
from django.utils import timezone
from rest_framework import status

from apps.ai_drafts.choices import RequestStatus
from apps.ai_drafts.models import AiRequest
from apps.common.errors import ApiError
from apps.profiles.models import Profile
from apps.profiles.services import lock_profile

MAX_DRAFTS_PER_DAY = 30


class DraftLimitError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    default_code = "ai_limit_reached"


@transaction.atomic
def reserve_draft_quota(ai_request: AiRequest) -> None:
    """Store the new `ai_request` as pending, or raise `DraftLimitError`."""
    profile = lock_daily_counter(ai_request.owner)
    pending_requests = AiRequest.objects.filter(owner=profile, status=RequestStatus.PENDING)
    reserved_count = 0
    for pending_request in pending_requests:
        if pending_request.get_seconds_to_deadline() > 0:
            reserved_count += 1
        else:
            set_request_status(pending_request, RequestStatus.FAILED)
    if profile.ai_uses_today + reserved_count >= MAX_DRAFTS_PER_DAY:
        raise DraftLimitError(
            f"aiUsesToday is {profile.ai_uses_today} with {reserved_count} pending requests; "
            f"the limit is {MAX_DRAFTS_PER_DAY}."
        )
    ai_request.save()


@transaction.atomic
def complete_request(ai_request: AiRequest, *, has_draft: bool) -> RequestStatus:
    """Store and return the final status. Only a draft inside the deadline is done and counted."""
    profile = lock_daily_counter(ai_request.owner)
    final_status = RequestStatus.FAILED
    if has_draft and ai_request.get_seconds_to_deadline() > 0:
        final_status = RequestStatus.DONE
        profile.ai_uses_today += 1
        profile.save(update_fields=["ai_uses_today", "ai_day"])
    set_request_status(ai_request, final_status)
    return final_status


def lock_daily_counter(profile: Profile) -> Profile:
    """Lock `profile` and return it with the counter of the current UTC date."""
    locked_profile = lock_profile(profile)
    today = timezone.now().date()
    if locked_profile.ai_day != today:
        locked_profile.ai_day = today
        locked_profile.ai_uses_today = 0
    return locked_profile


def set_request_status(ai_request: AiRequest, request_status: RequestStatus) -> None:
    AiRequest.objects.filter(id=ai_request.id).update(status=request_status)
