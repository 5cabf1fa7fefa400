"""Soft deletion. `apps.trash` restores and purges what this module deletes."""

from collections import defaultdict
from collections.abc import Sequence
from itertools import count
from typing import TypedDict
from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery

from apps.profiles.models import Profile
from apps.records.models import Deletion, Record
from apps.records.references import Reference, get_incoming_references
from apps.records.revisions import Revision

# For each model, the trash entry by the id of each deleted record.
DeletionsByModel = dict[type[Record], dict[UUID, Deletion]]
# The indexes of the cleared references by record id and field name.
ClearedIndexes = defaultdict[tuple[UUID, str], set[int]]


class ClearedReference(TypedDict):
    entity_type: str
    record_id: str
    field_name: str
    target_id: str
    # The index in a list that still holds the ids of every trash entry, so that the entries can
    # be restored in any order.
    index: int


def soft_delete_records(
    revision: Revision, records: Sequence[Record], cascade_to: type[Record] | None = None
) -> None:
    """Move each of `records`, which have one type, into its own trash entry with its dependants.

    Records of the model `cascade_to` count as dependants even where their reference is optional.
    """
    if not records:
        return
    deletions = _create_deletions(revision, records)
    deletions_by_model = _delete_dependants(revision, type(records[0]), deletions, cascade_to)
    for model, deletions_by_record_id in deletions_by_model.items():
        for reference in get_incoming_references(model):
            if not reference.is_parent:
                _clear_references(revision, reference, deletions_by_record_id)
    for deletion in deletions.values():
        if deletion.cleared_references:
            deletion.save(update_fields=["cleared_references"])


def move_to_parent_deletion(
    revision: Revision, reference: Reference, records: QuerySet[Record]
) -> int:
    """Move each of `records` into the trash entry of its deleted parent, and return their count."""
    parent = reference.target_model.objects.filter(id=OuterRef(reference.field_name))
    return revision.mark_deleted(records, Subquery(parent.values("deletion")))


def read_cleared_indexes(profile: Profile) -> ClearedIndexes:
    cleared_indexes: ClearedIndexes = defaultdict(set)
    for deletion in Deletion.objects.filter(owner=profile).exclude(cleared_references=[]):
        for cleared in deletion.cleared_references:
            cleared_indexes[UUID(cleared["record_id"]), cleared["field_name"]].add(cleared["index"])
    return cleared_indexes


def _create_deletions(revision: Revision, records: Sequence[Record]) -> dict[int, Deletion]:
    model = type(records[0])
    deletions = Deletion.objects.bulk_create(
        Deletion(
            owner=revision.profile,
            record_id=record.id,
            entity_type=model.entity_type,
            title=str(record),
            deleted_at=revision.timestamp,
        )
        for record in records
    )
    own_deletion = Deletion.objects.filter(record_id=OuterRef("id"), entity_type=model.entity_type)
    revision.mark_deleted(
        model.objects.filter(id__in=[record.id for record in records]),
        Subquery(own_deletion.values("id")),
    )
    return {deletion.id: deletion for deletion in deletions}


def _delete_dependants(
    revision: Revision,
    root_model: type[Record],
    deletions: dict[int, Deletion],
    cascade_to: type[Record] | None,
) -> DeletionsByModel:
    deletions_by_model: DeletionsByModel = {}
    pending_models = [root_model]
    while pending_models:
        model = pending_models.pop()
        rows = model.objects.filter(deletion__in=list(deletions)).values_list("id", "deletion")
        deletions_by_model[model] = {record_id: deletions[key] for record_id, key in rows}
        for reference in get_incoming_references(model):
            if reference.is_parent or reference.model is cascade_to:
                dependants = reference.filter_referrers(deletions_by_model[model])
                if move_to_parent_deletion(revision, reference, dependants.filter(deletion=None)):
                    pending_models.append(reference.model)
    return deletions_by_model


def _clear_references(
    revision: Revision, reference: Reference, deletions_by_target_id: dict[UUID, Deletion]
) -> None:
    # Records in earlier trash entries are included, so that none returns with a dangling id.
    records = (
        reference.filter_referrers(deletions_by_target_id)
        .filter(owner=revision.profile)
        .exclude(deletion__in=set(deletions_by_target_id.values()))
    )
    cleared_indexes = read_cleared_indexes(revision.profile)
    for record in records:
        reserved_indexes = cleared_indexes[record.id, reference.field_name]
        indexes = (index for index in count() if index not in reserved_indexes)
        remaining_ids = []
        for target_id, index in zip(reference.get_ids(record), indexes, strict=False):
            if deletion := deletions_by_target_id.get(target_id):
                deletion.cleared_references.append(
                    ClearedReference(
                        entity_type=record.entity_type,
                        record_id=str(record.id),
                        field_name=reference.field_name,
                        target_id=str(target_id),
                        index=index,
                    )
                )
            else:
                remaining_ids.append(target_id)
        reference.set_ids(record, remaining_ids)
    revision.save_records(records)
