from collections import defaultdict
from uuid import UUID

from django.db.models import QuerySet

from apps.common.errors import ConflictError
from apps.records.deletion import (
    ClearedIndexes,
    ClearedReference,
    move_to_parent_deletion,
    read_cleared_indexes,
)
from apps.records.models import Deletion, Record
from apps.records.references import get_record_models, get_references, read_unique_pairs
from apps.records.revisions import Revision
from apps.records.validation import has_duplicate_pair
from apps.sync.record_types import RECORD_MODELS


def find_restore_conflict(deletion: Deletion) -> ConflictError | None:
    """Return the reason why the record of `deletion` cannot be restored now, if there is one."""
    model = get_record_models()[deletion.entity_type]
    record = model.objects.get(id=deletion.record_id)
    for reference in get_references(model):
        parents = reference.target_model.objects.filter(id__in=reference.get_ids(record))
        if reference.is_parent and parents.exclude(deleted_at=None).exists():
            message = f"Record {record.id} belongs to a deleted record. Restore that one first."
            return ConflictError(message, code="parent_deleted")
    if has_duplicate_pair(record):
        message = f"Another live record has the unique pair of record {record.id}."
        return ConflictError(message, code="duplicate_record")
    return None


def restore_records(revision: Revision, deletion: Deletion) -> None:
    """Take the records of `deletion` out of the trash, and reapply the cleared references.

    A dependant that has another deleted parent moves to the trash entry of that parent.
    """
    for model in RECORD_MODELS:
        records = model.objects.filter(deletion=deletion)
        if not records.exists():
            continue
        # A role takes precedence over its scenario, because its entry is purged first.
        for reference in reversed(get_references(model)):
            if reference.is_parent:
                orphans = records.filter(**{f"{reference.field_name}__deletion__isnull": False})
                move_to_parent_deletion(revision, reference, orphans)
        _purge_duplicate_pairs(revision, records)
        revision.mark_restored(records)
    deletion.delete()
    if deletion.cleared_references:
        _reapply_references(revision, deletion.cleared_references)


def _purge_duplicate_pairs(revision: Revision, records: QuerySet[Record]) -> None:
    live_pairs = set(
        read_unique_pairs(records.model.objects.filter_live(revision.profile)).values()
    )
    duplicate_ids = [
        record_id for record_id, pair in read_unique_pairs(records).items() if pair in live_pairs
    ]
    revision.purge_records(records.filter(id__in=duplicate_ids))


def _reapply_references(revision: Revision, cleared_references: list[ClearedReference]) -> None:
    cleared_indexes = read_cleared_indexes(revision.profile)
    for model in RECORD_MODELS:
        references_by_record_id = defaultdict(list)
        for cleared in cleared_references:
            if cleared["entity_type"] == model.entity_type:
                references_by_record_id[UUID(cleared["record_id"])].append(cleared)

        changed_records = []
        records = model.objects.filter(owner=revision.profile, id__in=list(references_by_record_id))
        for record in records:
            stored_values = record.get_content_values()
            for cleared in references_by_record_id[record.id]:
                _reapply_reference(record, cleared, cleared_indexes)
            if record.get_content_values() != stored_values:
                changed_records.append(record)
        revision.save_records(changed_records)


def _reapply_reference(
    record: Record, cleared: ClearedReference, cleared_indexes: ClearedIndexes
) -> None:
    field_name = cleared["field_name"]
    target_id = UUID(cleared["target_id"])
    value = getattr(record, field_name)
    if value is None:
        setattr(record, field_name, target_id)
    elif isinstance(value, list) and target_id not in value:
        missing_count = sum(
            index < cleared["index"] for index in cleared_indexes[record.id, field_name]
        )
        index = cleared["index"] - missing_count
        setattr(record, field_name, [*value[:index], target_id, *value[index:]])
