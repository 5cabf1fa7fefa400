from uuid import UUID, uuid4

from django.db.models import Count
from rest_framework.exceptions import ValidationError

from apps.common.errors import ApiError
from apps.common.limits import MAX_ROLES_PER_SCENARIO
from apps.library.models import LibraryItem, LibraryItemType
from apps.profiles.models import Profile
from apps.records.deletion import collect_dependant_ids, soft_delete_record
from apps.records.models import Record
from apps.records.references import get_references
from apps.records.revisions import Revision, get_writable_fields
from apps.scenarios.models import Faction, Relationship, Role, Scenario


class RoleLimitError(ApiError):
    default_code = "role_limit_reached"


def check_role_limit(profile: Profile) -> None:
    """Raise if a scenario of `profile` has too many roles. Call it after adding roles."""
    role_counts = Role.objects.filter_live(profile).values("scenario_id").annotate(count=Count("*"))
    if role_counts.filter(count__gt=MAX_ROLES_PER_SCENARIO).exists():
        raise RoleLimitError(f"A scenario holds at most {MAX_ROLES_PER_SCENARIO} roles.")


def validate_target_npc(profile: Profile, relationship: Relationship) -> None:
    """Require a newly chosen `target_npc` to be an NPC.

    An existing relationship stays editable after its target has become another type of item.
    """
    item_id = relationship.target_npc_id
    if item_id is None or Relationship.objects.filter(id=relationship.id, target_npc=item_id):
        return
    npcs = LibraryItem.objects.filter_live(profile).filter(type=LibraryItemType.NPC)
    if not npcs.filter(id=item_id).exists():
        raise ValidationError({"targetNpcId": f"targetNpcId {item_id} is not an NPC."})


def move_roles(revision: Revision, role_ids: list[UUID], faction_id: UUID | None) -> None:
    roles = _load_roles(revision.profile, role_ids)
    if faction_id:
        faction = Faction.objects.filter_live(revision.profile).filter(id=faction_id).first()
        if faction is None or any(role.scenario_id != faction.scenario_id for role in roles):
            message = f"factionId {faction_id} does not belong to the scenario of every role."
            raise ValidationError({"factionId": message})

    moved_roles = [role for role in roles if role.faction_id != faction_id]
    for role in moved_roles:
        role.faction_id = faction_id
    revision.save_records(moved_roles)


def delete_roles(revision: Revision, role_ids: list[UUID]) -> None:
    """Give each role its own trash entry, so that it can be restored alone."""
    for role in _load_roles(revision.profile, role_ids):
        soft_delete_record(revision, role)


def duplicate_scenario(revision: Revision, scenario: Scenario, copy_id: UUID, title: str) -> None:
    """Copy `scenario` with its dependants and without player names. Library items are shared."""
    original_ids = collect_dependant_ids([scenario])
    copy_ids = {
        (model, record_id): uuid4()
        for model, record_ids in original_ids.items()
        for record_id in record_ids
    }
    copy_ids[Scenario, scenario.id] = copy_id
    overrides: dict[type[Record], dict[str, str]] = {
        Scenario: {"title": title},
        Role: {"player_name": ""},
    }

    for model, record_ids in original_ids.items():
        originals = model.objects.filter(id__in=record_ids)
        copies = [_copy_record(original, copy_ids) for original in originals]
        for record_copy in copies:
            record_copy.set_values(overrides.get(model, {}))
        revision.save_records(copies)


def _copy_record(original: Record, copy_ids: dict[tuple[type[Record], UUID], UUID]) -> Record:
    model = type(original)
    values = {
        field.attname: getattr(original, field.attname) for field in get_writable_fields(model)
    }
    record_copy = model(**values | {"id": copy_ids[model, original.id], "text_bytes": 0})
    for reference in get_references(model):
        target_ids = [
            copy_ids.get((reference.target_model, target_id), target_id)
            for target_id in reference.get_ids(original)
        ]
        reference.set_ids(record_copy, target_ids)
    return record_copy


def _load_roles(profile: Profile, role_ids: list[UUID]) -> list[Role]:
    roles_by_id = Role.objects.filter_live(profile).in_bulk(role_ids)
    for role_id in role_ids:
        if role_id not in roles_by_id:
            raise ValidationError({"roleIds": f"Role {role_id} does not exist."})
    return list(roles_by_id.values())
