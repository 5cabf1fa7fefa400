"""Loads the roles of a scenario and what belongs to them, in a fixed number of queries."""

import re
import unicodedata
from dataclasses import dataclass, field
from itertools import filterfalse
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q
from django.db.models.functions import Coalesce
from reportlab.lib.colors import Color, HexColor

from apps.common.database import read_snapshot
from apps.pdf.typesetting.styles import NO_FACTION_COLOUR
from apps.scenarios.models import Faction, PlotPart, Relationship, Role, Scenario

# Unicode does not decompose these letters.
STROKED_LETTERS = str.maketrans("łøđ", "lod")


class RelationshipText(NamedTuple):
    other_name: str
    player_text: str
    organizer_notes: str


@dataclass(frozen=True)
class CastMember:
    role: Role
    # The main faction first, then the additional ones.
    factions: list[Faction]
    plot_parts: list[PlotPart] = field(default_factory=list)
    outgoing_relationships: list[RelationshipText] = field(default_factory=list)
    incoming_relationships: list[RelationshipText] = field(default_factory=list)

    @property
    def public_factions(self) -> list[Faction]:
        return [faction for faction in self.factions if not faction.is_secret]

    @property
    def main_public_faction(self) -> Faction | None:
        return next(iter(self.public_factions), None)


def get_faction_colour(faction: Faction | None) -> Color:
    return HexColor(faction.colour) if faction else NO_FACTION_COLOUR


def get_sort_key(name: str) -> str:
    """Ignore case and accents, and pad numbers so that "Guard 2" precedes "Guard 10"."""
    decomposed_name = unicodedata.normalize("NFKD", name.casefold())
    base_letters = "".join(filterfalse(unicodedata.combining, decomposed_name))
    return re.sub(
        r"\d+", lambda number: number[0].zfill(8), base_letters.translate(STROKED_LETTERS)
    )


@read_snapshot()
def load_cast(
    scenario: Scenario, faction_id: UUID | None, role_id: UUID | None
) -> list[CastMember]:
    """Return the roles by name, limited to the members of `faction_id` and to `role_id` if set."""
    roles = Role.objects.filter(scenario=scenario, deleted_at=None).order_by("creation_index")
    if faction_id:
        roles = roles.filter(
            Q(faction=faction_id) | Q(additional_faction_ids__contains=[faction_id])
        )
    if role_id:
        roles = roles.filter(id=role_id)

    factions_by_id = Faction.objects.filter(scenario=scenario, deleted_at=None).in_bulk()
    members_by_role_id = {}
    for role in roles:
        faction_ids = filter(None, [role.faction_id, *role.additional_faction_ids])
        members_by_role_id[role.id] = CastMember(role, [factions_by_id[key] for key in faction_ids])
    add_plot_parts(members_by_role_id)
    add_relationships(members_by_role_id, scenario)
    return sorted(members_by_role_id.values(), key=lambda member: get_sort_key(member.role.name))


def add_plot_parts(members_by_role_id: dict[UUID, CastMember]) -> None:
    parts = PlotPart.objects.filter(role__in=list(members_by_role_id), deleted_at=None)
    parts = parts.prefetch_related("plot").order_by("creation_index")
    for part in sorted(parts, key=lambda part: get_sort_key(part.plot.title)):
        members_by_role_id[part.role_id].plot_parts.append(part)


def add_relationships(members_by_role_id: dict[UUID, CastMember], scenario: Scenario) -> None:
    rows = Relationship.objects.filter(scenario=scenario, deleted_at=None).values_list(
        "source_role",
        "source_role__name",
        "target_role",
        Coalesce("target_role__name", "target_npc__title"),
        "player_text",
        "organizer_notes",
    )
    for source_id, source_name, target_id, target_name, *texts in rows:
        if source := members_by_role_id.get(source_id):
            source.outgoing_relationships.append(RelationshipText(target_name, *texts))
        if target := members_by_role_id.get(target_id):
            target.incoming_relationships.append(RelationshipText(source_name, *texts))
    for member in members_by_role_id.values():
        for relationships in (member.outgoing_relationships, member.incoming_relationships):
            relationships.sort(key=lambda relationship: get_sort_key(relationship.other_name))
