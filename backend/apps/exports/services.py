"""Loads an export document into a profile."""

from collections import Counter
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID, uuid5

from apps.campaigns.services import reconcile_campaigns
from apps.exports.documents import RecordsByModel, parse_export_document
from apps.exports.merging import CollectionMerger
from apps.profiles.models import Profile
from apps.records.models import Deletion, Record
from apps.records.references import get_references
from apps.records.revisions import Revision, begin_revision
from apps.scenarios.services import check_role_counts, check_role_limit
from apps.sync.record_types import RECORD_MODELS
from apps.trash.restoration import find_restore_conflict, restore_records

IdsByModel = dict[type[Record], set[UUID]]


@dataclass
class ImportResult:
    created_count: int = 0
    updated_count: int = 0
    skipped_count: int = 0


def import_document(profile: Profile, document: Any) -> ImportResult:
    """Merge `document` into the records of `profile`, all or nothing."""
    collections = parse_export_document(document)
    check_role_counts(Counter(role["scenarioId"] for role in document.get("roles", [])).values())
    result = ImportResult()
    with begin_revision(profile) as revision:
        # Read before the restore, which advances `updated_at` where it reapplies a reference.
        owned_timestamps = {
            model: dict(model.objects.filter(owner=profile).values_list("id", "updated_at"))
            for model in RECORD_MODELS
        }
        owned_ids = {model: set(timestamps) for model, timestamps in owned_timestamps.items()}
        _map_ids(profile, collections, owned_ids)
        restored_ids = _restore_trash_entries(revision, collections)

        for model, records in collections.items():
            merger = CollectionMerger(revision, model)
            changed_ids = merger.merge_records(records, owned_timestamps[model])
            changed_ids |= restored_ids[model] & {record.id for record in records}
            result.created_count += len(changed_ids - owned_ids[model])
            result.updated_count += len(changed_ids & owned_ids[model])
            result.skipped_count += len(records) - len(changed_ids)

        reconcile_campaigns(revision)
        check_role_limit(profile)
    return result


def _map_ids(profile: Profile, collections: RecordsByModel, owned_ids: IdsByModel) -> None:
    """Replace each id that `profile` does not own with one that is derived from it.

    The derived id collides with no other profile's record, and is the same in every import.
    """

    @cache
    def map_id(model: type[Record], record_id: UUID) -> UUID:
        return record_id if record_id in owned_ids[model] else uuid5(profile.id, str(record_id))

    for model, records in collections.items():
        for record in records:
            record.id = map_id(model, record.id)
            for reference in get_references(model):
                target_ids = reference.get_ids(record)
                reference.set_ids(
                    record, [map_id(reference.target_model, value) for value in target_ids]
                )


def _restore_trash_entries(revision: Revision, collections: RecordsByModel) -> IdsByModel:
    """Restore each trash entry whose record is in the document. Return the restored ids."""
    deleted_ids = _read_deleted_ids(revision.profile)
    for model, records in collections.items():
        deletions = Deletion.objects.filter(
            entity_type=model.entity_type,
            record_id__in=deleted_ids[model] & {record.id for record in records},
        )
        for deletion in deletions.order_by("-id"):
            if find_restore_conflict(deletion) is None:
                restore_records(revision, deletion)
    remaining_ids = _read_deleted_ids(revision.profile)
    return {model: deleted_ids[model] - remaining_ids[model] for model in RECORD_MODELS}


def _read_deleted_ids(profile: Profile) -> IdsByModel:
    return {
        model: set(model.objects.filter(deletion__owner=profile).values_list("id", flat=True))
        for model in RECORD_MODELS
    }
