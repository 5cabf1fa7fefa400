from collections import defaultdict
from typing import Any
from uuid import UUID, uuid4

from apps.records.models import Record
from apps.records.references import get_incoming_references, get_references
from apps.records.revisions import Revision
from apps.scenarios.models import Role, Scenario

# For each model, the id of the copy by the id of the original.
CopyIds = defaultdict[type[Record], dict[UUID, UUID]]


def duplicate_scenario(revision: Revision, scenario: Scenario, copy_id: UUID, title: str) -> None:
    """Copy `scenario` with its dependants and without player names. Library items are shared.

    A dependant keeps its `created_at`.
    """
    copy_ids: CopyIds = defaultdict(dict, {Scenario: {scenario.id: copy_id}})
    _add_dependant_ids(copy_ids, Scenario)
    overrides: dict[type[Record], dict[str, Any]] = {
        Scenario: {"title": title, "created_at": revision.timestamp},
        Role: {"player_name": ""},
    }
    record_copies = []
    for model in list(copy_ids):
        originals = model.objects.filter(id__in=list(copy_ids[model]))
        for original in originals.order_by("creation_index"):
            record_copy = _copy_record(original, copy_ids)
            record_copy.set_values({"updated_at": revision.timestamp, **overrides.get(model, {})})
            record_copies.append(record_copy)
    revision.save_records(record_copies, keep_timestamps=True)


def _add_dependant_ids(copy_ids: CopyIds, parent_model: type[Record]) -> None:
    for reference in get_incoming_references(parent_model):
        if reference.is_parent:
            dependants = reference.filter_referrers(copy_ids[parent_model]).filter(deleted_at=None)
            for record_id in dependants.values_list("id", flat=True):
                copy_ids[reference.model][record_id] = uuid4()
            _add_dependant_ids(copy_ids, reference.model)


def _copy_record(original: Record, copy_ids: CopyIds) -> Record:
    model = type(original)
    record_copy = model(id=copy_ids[model][original.id], created_at=original.created_at)
    record_copy.set_values(original.get_content_values())
    for reference in get_references(model):
        target_copy_ids = copy_ids[reference.target_model]
        reference.set_ids(
            record_copy,
            [
                target_copy_ids.get(target_id, target_id)
                for target_id in reference.get_ids(original)
            ],
        )
    return record_copy
