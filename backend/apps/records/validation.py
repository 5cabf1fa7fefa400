"""Checks of one record against the other records of its owner. Run them inside a revision."""

from rest_framework.exceptions import ValidationError

from apps.common.serializers import to_camel_case
from apps.profiles.models import Profile
from apps.records.models import Record
from apps.records.references import get_references, get_unique_pair, read_scenario_ids


def validate_references(profile: Profile, record: Record) -> None:
    """Require every id in `record` to be a live record of `profile`, all in one scenario."""
    scenario_id = getattr(record, "scenario_id", None)
    for reference in get_references(type(record)):
        field_name = to_camel_case(reference.field_name)
        target_ids = reference.get_ids(record)
        targets = reference.target_model.objects.filter_live(profile).filter(id__in=target_ids)
        target_scenario_ids = read_scenario_ids(targets)
        for target_id in target_ids:
            if target_id not in target_scenario_ids:
                raise ValidationError({field_name: f"{field_name} {target_id} does not exist."})
            scenario_id = scenario_id or target_scenario_ids[target_id]
            if target_scenario_ids[target_id] not in (None, scenario_id):
                message = f"{field_name} {target_id} does not belong to scenarioId {scenario_id}."
                raise ValidationError({field_name: message})


def validate_unique_pair(profile: Profile, record: Record) -> None:
    pair = get_unique_pair(record)
    if not pair:
        return
    if type(record).objects.filter_live(profile).filter(**pair).exclude(id=record.id).exists():
        values = [f"{to_camel_case(name)} {value}" for name, value in pair.items() if value]
        raise ValidationError(f"A record with {' and '.join(values)} already exists.")
