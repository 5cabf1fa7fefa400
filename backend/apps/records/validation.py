"""Checks of one record against the other records of its owner. Run them inside a revision."""

from uuid import UUID

from rest_framework.exceptions import ValidationError

from apps.common.serializers import to_camel_case
from apps.profiles.models import Profile
from apps.records.models import Record
from apps.records.references import Reference, get_references, get_unique_pair, read_scenario_ids

# For each reference, the ids that it may hold, each with the scenario id of that record.
LiveTargets = dict[Reference, dict[UUID, UUID | None]]


def validate_references(profile: Profile, record: Record) -> None:
    """Require every id in `record` to be a live record of `profile`, all in one scenario."""
    live_targets = {}
    for reference in get_references(type(record)):
        targets = reference.target_model.objects.filter_live(profile)
        live_targets[reference] = read_scenario_ids(
            targets.filter(id__in=reference.get_ids(record))
        )

    errors = {
        to_camel_case(reference.field_name): (
            f"{min(invalid_ids)} does not exist or belongs to another scenario."
        )
        for reference, invalid_ids in find_invalid_references(record, live_targets).items()
    }
    if errors:
        raise ValidationError(errors)


def find_invalid_references(
    record: Record, live_targets: LiveTargets
) -> dict[Reference, set[UUID]]:
    """Return the ids in `record` that are not among `live_targets` or leave its scenario."""
    invalid_ids: dict[Reference, set[UUID]] = {}
    # A record without a scenario of its own, such as a plot part, takes that of its first target.
    scenario_id = getattr(record, "scenario_id", None)
    for reference, scenario_ids in live_targets.items():
        for target_id in reference.get_ids(record):
            scenario_id = scenario_id or scenario_ids.get(target_id)
            if target_id not in scenario_ids or scenario_ids[target_id] not in (None, scenario_id):
                invalid_ids.setdefault(reference, set()).add(target_id)
    return invalid_ids


def validate_unique_pair(record: Record) -> None:
    if has_duplicate_pair(record):
        pair = get_unique_pair(record)
        values = [f"{to_camel_case(name)} {value}" for name, value in pair.items() if value]
        raise ValidationError(f"A record with {' and '.join(values)} already exists.")


def has_duplicate_pair(record: Record) -> bool:
    pair = get_unique_pair(record)
    other_records = type(record).objects.filter(deleted_at=None).exclude(id=record.id)
    return bool(pair) and other_records.filter(**pair).exists()
