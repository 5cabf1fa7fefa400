from contextlib import suppress
from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from apps.campaigns.services import reconcile_campaigns
from apps.profiles.models import Profile
from apps.profiles.services import ProfileDeletedError
from apps.records.models import Deletion
from apps.records.revisions import Revision, begin_revision
from apps.scenarios.services import check_role_limit
from apps.sync.record_types import RECORD_MODELS
from apps.trash.restoration import find_restore_conflict, restore_records

RETENTION_PERIOD = timedelta(days=30)


def restore_deletion(revision: Revision, deletion: Deletion) -> None:
    if conflict := find_restore_conflict(deletion):
        raise conflict
    restore_records(revision, deletion)
    reconcile_campaigns(revision)
    check_role_limit(revision.profile)


def purge_deletions(revision: Revision, deletions: QuerySet[Deletion]) -> None:
    for model in reversed(RECORD_MODELS):
        revision.purge_records(model.objects.filter(deletion__in=deletions))
    deletions.delete()


def purge_expired_deletions() -> None:
    expired_deletions = Deletion.objects.filter(deleted_at__lt=timezone.now() - RETENTION_PERIOD)
    for profile in Profile.objects.filter(id__in=expired_deletions.values("owner")):
        # A profile that has been deleted since the query has no trash left.
        with suppress(ProfileDeletedError), begin_revision(profile) as revision:
            purge_deletions(revision, expired_deletions.filter(owner=profile))
