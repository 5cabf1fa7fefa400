"""Soft deletion. `apps.trash` restores and purges what this module deletes."""

from collections import defaultdict
from collections.abc import Iterable
from typing import TypedDict
from uuid import UUID

from apps.records.models import Deletion, Record
from apps.records.references import Reference, get_incoming_references
from apps.records.revisions import Revision

IdsByModel = dict[type[Record], set[UUID]]


class ClearedReference(TypedDict):
    entity_type: str
    record_id: str
    field_name: str
    target_id: str
    index: int


def collect_dependant_ids(records: Iterable[Record]) -> IdsByModel:
    """Return the ids of `records` and of the live records that depend on them, at any depth."""
    collected_ids: IdsByModel = defaultdict(set)
    for record in records:
        collected_ids[type(record)].add(record.id)

    pending_models = list(collected_ids)
    while pending_models:
        model = pending_models.pop()
        for reference in get_incoming_references(model):
            if reference.is_parent:
                dependants = reference.model.objects.filter(
                    reference.build_filter(collected_ids[model]), deleted_at=None
                )
                collected_ids[reference.model].update(dependants.values_list("id", flat=True))
                pending_models.append(reference.model)
    return collected_ids


def soft_delete_record(
    revision: Revision, record: Record, extra_records: Iterable[Record] = ()
) -> None:
    """Move `record`, `extra_records` and their dependants into one trash entry."""
    deletion = Deletion.objects.create(
        owner=revision.profile,
        record_id=record.id,
        entity_type=record.entity_type,
        title=str(record),
        deleted_at=revision.timestamp,
    )
    deleted_ids = collect_dependant_ids([record, *extra_records])
    for model, record_ids in deleted_ids.items():
        revision.set_deletion(model.objects.filter(id__in=record_ids), deletion)

    for model, record_ids in deleted_ids.items():
        for reference in get_incoming_references(model):
            if not reference.is_parent:
                _clear_references(revision, deletion, reference, record_ids)
    if deletion.cleared_references:
        deletion.save(update_fields=["cleared_references"])


def _clear_references(
    revision: Revision, deletion: Deletion, reference: Reference, deleted_ids: set[UUID]
) -> None:
    # Records in other trash entries are included, so that none returns with a dangling id.
    records = reference.model.objects.filter(
        reference.build_filter(deleted_ids), owner=revision.profile
    ).exclude(deletion=deletion)
    for record in records:
        target_ids = reference.get_ids(record)
        deletion.cleared_references.extend(
            ClearedReference(
                entity_type=record.entity_type,
                record_id=str(record.id),
                field_name=reference.field_name,
                target_id=str(target_id),
                index=index,
            )
            for index, target_id in enumerate(target_ids)
            if target_id in deleted_ids
        )
        reference.set_ids(
            record, [target_id for target_id in target_ids if target_id not in deleted_ids]
        )
    revision.save_records(records)
