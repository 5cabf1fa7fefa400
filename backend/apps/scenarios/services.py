from collections.abc import Iterable
from uuid import UUID

from django.db.models import Count
from rest_framework.exceptions import ValidationError

from apps.common.errors import ApiError
from apps.common.limits import MAX_ROLES_PER_SCENARIO
from apps.library.models import LibraryItem, LibraryItemType
from apps.profiles.models import Profile
from apps.records.deletion import soft_delete_records
from apps.records.revisions import Revision
from apps.scenarios.models import Faction, Relationship, Role


class RoleLimitError(ApiError):
    default_code = "role_limit_reached"


def check_role_limit(profile: Profile) -> None:
    """Raise if a scenario of `profile` has too many roles. Call it after adding roles."""
    scenarios = Role.objects.filter_live(profile).values("scenario_id").annotate(count=Count("*"))
    check_role_counts(scenarios.values_list("count", flat=True))


def check_role_counts(role_counts: Iterable[int]) -> None:
    if max(role_counts, default=0) > MAX_ROLES_PER_SCENARIO:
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
    soft_delete_records(revision, _load_roles(revision.profile, role_ids))


def _load_roles(profile: Profile, role_ids: list[UUID]) -> list[Role]:
    roles_by_id = Role.objects.filter_live(profile).in_bulk(role_ids)
    for role_id in role_ids:
        if role_id not in roles_by_id:
            raise ValidationError({"roleIds": f"Role {role_id} does not exist."})
    return list(roles_by_id.values())
