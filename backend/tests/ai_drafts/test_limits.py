from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import connection
from django.utils import timezone

from apps.ai_drafts.models import AiRequest
from tests.ai_drafts.helpers import get_use_count, list_request_statuses, post_draft
from tests.client import read_error


def set_use_count(profile, use_count, days_ago=0):
    profile.ai_uses_today = use_count
    profile.ai_day = timezone.now().date() - timedelta(days=days_ago)
    profile.save(update_fields=["ai_uses_today", "ai_day"])


def create_pending_request(profile, age_seconds):
    created_at = timezone.now() - timedelta(seconds=age_seconds)
    AiRequest.objects.create(owner=profile, created_at=created_at)


def test_request_after_30_drafts_returns_429(api_client, profile):
    set_use_count(profile, 30)

    assert read_error(post_draft(api_client)) == (429, "ai_limit_reached")


def test_counter_restarts_on_a_new_utc_date(api_client, profile):
    set_use_count(profile, 30, days_ago=1)

    post_draft(api_client)

    assert get_use_count(api_client) == 1


def test_pending_request_reserves_the_last_draft(api_client, profile):
    set_use_count(profile, 29)
    create_pending_request(profile, age_seconds=1)

    assert read_error(post_draft(api_client)) == (429, "ai_limit_reached")


def test_pending_request_past_its_deadline_fails_and_reserves_nothing(api_client, profile):
    set_use_count(profile, 29)
    create_pending_request(profile, age_seconds=60)

    post_draft(api_client)

    assert list_request_statuses() == ["failed", "done"]


@pytest.mark.django_db(transaction=True)
def test_ten_concurrent_requests_at_29_uses_give_one_draft(api_client, profile):
    set_use_count(profile, 29)

    def post_slow_draft(_):
        try:
            return post_draft(api_client, prompt="A smith [delay:0.3]").status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(10) as executor:
        status_codes = sorted(executor.map(post_slow_draft, range(10)))

    assert status_codes == [200] + [429] * 9
    assert get_use_count(api_client) == 30


def test_address_limit_spans_profiles(api_client, other_client, settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"address_drafts": "1/day"}
    post_draft(api_client)

    assert read_error(post_draft(other_client)) == (429, "throttled")


def test_server_limit_spans_addresses(api_client, other_client, settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"server_drafts": "1/day"}
    other_client.defaults["REMOTE_ADDR"] = "192.0.2.1"
    post_draft(api_client)

    assert read_error(post_draft(other_client)) == (429, "throttled")


def test_throttled_request_reserves_no_draft(api_client, settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"server_drafts": "0/day"}

    post_draft(api_client)

    assert list_request_statuses() == []


def test_refused_request_does_not_count_against_the_server_limit(
    api_client, other_client, settings
):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"server_drafts": "1/day"}
    set_use_count(api_client.profile, 30)
    post_draft(api_client)

    assert post_draft(other_client).json()["status"] == "done"
