from collections import defaultdict
from uuid import UUID, uuid4

from apps.records.models import Record
from apps.records.references import get_incoming_references, get_references
from apps.records.revisions import Revision
from apps.scenarios.models import Role, Scenario

# For each model, the id of the copy by the id of the original.
CopyIds = defaultdict[type[Record], dict[UUID, UUID]]


def duplicate_scenario(revision: Revision, scenario: Scenario, copy_id: UUID, title: str) -> None:
    """Copy `scenario` with its dependants and without player names. Library items are shared."""
    copy_ids: CopyIds = defaultdict(dict, {Scenario: {scenario.id: copy_id}})
    _add_dependant_ids(copy_ids, Scenario)
    overrides: dict[type[Record], dict[str, str]] = {
        Scenario: {"title": title},
        Role: {"player_name": ""},
    }
    revision.save_records(
        _copy_record(original, copy_ids, overrides.get(model, {}))
        for model in list(copy_ids)
        for original in model.objects.filter(id__in=list(copy_ids[model]))
    )


def _add_dependant_ids(copy_ids: CopyIds, parent_model: type[Record]) -> None:
    for reference in get_incoming_references(parent_model):
        if reference.is_parent:
            dependants = reference.filter_referrers(copy_ids[parent_model]).filter(deleted_at=None)
            for record_id in dependants.values_list("id", flat=True):
                copy_ids[reference.model][record_id] = uuid4()
            _add_dependant_ids(copy_ids, reference.model)


def _copy_record(original: Record, copy_ids: CopyIds, overrides: dict[str, str]) -> Record:
    model = type(original)
    record_copy = model(id=copy_ids[model][original.id])
    record_copy.set_values(original.get_content_values() | overrides)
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
