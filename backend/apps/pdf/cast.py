"""Loads the roles of a scenario and what belongs to them, in a fixed number of queries."""

import re
import unicodedata
from collections import defaultdict
from dataclasses import dataclass
from itertools import filterfalse
from typing import NamedTuple
from uuid import UUID

from django.db.models import F
from django.db.models.functions import Coalesce
from reportlab.lib.colors import Color, HexColor

from apps.pdf.typesetting.styles import NO_FACTION_COLOUR
from apps.scenarios.models import Faction, PlotPart, Relationship, Role, Scenario

# Unicode does not decompose these letters.
STROKED_LETTERS = str.maketrans("łøđ", "lod")


@dataclass(frozen=True)
class CastMember:
    role: Role
    factions: list[Faction]
    """The main faction first, then the additional ones."""

    @property
    def public_factions(self) -> list[Faction]:
        return [faction for faction in self.factions if not faction.is_secret]

    @property
    def main_public_faction(self) -> Faction | None:
        return next(iter(self.public_factions), None)


class RelationshipText(NamedTuple):
    other_name: str
    player_text: str
    organizer_notes: str


def get_faction_colour(faction: Faction | None) -> Color:
    return HexColor(faction.colour) if faction else NO_FACTION_COLOUR


def get_sort_key(name: str) -> str:
    """Ignore case and accents, and pad numbers so that "Guard 2" precedes "Guard 10"."""
    decomposed_name = unicodedata.normalize("NFKD", name.casefold())
    base_letters = "".join(filterfalse(unicodedata.combining, decomposed_name))
    return re.sub(
        r"\d+", lambda number: number[0].zfill(8), base_letters.translate(STROKED_LETTERS)
    )


def load_cast(
    scenario: Scenario, faction_id: UUID | None, role_id: UUID | None
) -> list[CastMember]:
    """Return the roles by name, limited to the members of faction_id and to role_id if given."""
    factions_by_id = Faction.objects.filter(scenario=scenario, deleted_at=None).in_bulk()
    roles = Role.objects.filter(scenario=scenario, deleted_at=None).order_by("created_at")
    if role_id:
        roles = roles.filter(id=role_id)
    cast = []
    for role in sorted(roles, key=lambda role: get_sort_key(role.name)):
        faction_ids = [role.faction_id, *role.additional_faction_ids]
        if faction_id is None or faction_id in faction_ids:
            factions = [factions_by_id[key] for key in faction_ids if key in factions_by_id]
            cast.append(CastMember(role, factions))
    return cast


def load_plot_parts(cast: list[CastMember]) -> dict[UUID, list[PlotPart]]:
    parts = PlotPart.objects.filter(role__in=[member.role for member in cast], deleted_at=None)
    parts_by_role_id = defaultdict(list)
    for part in parts.prefetch_related("plot").order_by("created_at", "id"):
        parts_by_role_id[part.role_id].append(part)
    return parts_by_role_id


def load_outgoing_relationships(cast: list[CastMember]) -> dict[UUID, list[RelationshipText]]:
    target_name = Coalesce("target_role__name", "target_npc__title")
    return load_relationships(cast, "source_role", target_name)


def load_incoming_relationships(cast: list[CastMember]) -> dict[UUID, list[RelationshipText]]:
    return load_relationships(cast, "target_role", F("source_role__name"))


def load_relationships(
    cast: list[CastMember], role_field: str, other_name: F | Coalesce
) -> dict[UUID, list[RelationshipText]]:
    rows = Relationship.objects.filter(
        deleted_at=None, **{f"{role_field}__in": [member.role for member in cast]}
    ).values_list(role_field, other_name, "player_text", "organizer_notes")
    relationships_by_role_id = defaultdict(list)
    for role_id, *texts in rows:
        relationships_by_role_id[role_id].append(RelationshipText(*texts))
    for relationships in relationships_by_role_id.values():
        relationships.sort(key=lambda relationship: get_sort_key(relationship.other_name))
    return relationships_by_role_id
