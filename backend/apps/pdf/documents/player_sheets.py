"""The allowlist of player sheets: a field that is not named here is never printed for players."""

from collections.abc import Collection

from apps.pdf.cast import (
    CastMember,
    RelationshipText,
    load_outgoing_relationships,
    load_plot_parts,
)
from apps.pdf.choices import OptionalField
from apps.pdf.documents.role_sheet import Entry, RoleSheet
from apps.scenarios.models import Faction

OPTIONAL_ROLE_FIELDS = (OptionalField.BRIEF, OptionalField.GOALS, OptionalField.SECRETS)


def build_player_sheets(
    cast: list[CastMember], labels: dict[str, str], include_fields: Collection[str]
) -> list[RoleSheet]:
    plot_parts = load_plot_parts(cast)
    relationships = load_outgoing_relationships(cast)
    selected_fields = [name for name in OPTIONAL_ROLE_FIELDS if name in include_fields]
    return [
        RoleSheet(
            label=labels["player_sheet"],
            role_name=member.role.name,
            # Others can see the banner at a glance, so it never names a secret faction.
            subtitle=" · ".join(faction.name for faction in member.public_factions),
            banner_faction=member.main_public_faction,
            footer_text=member.role.name,
            sections={
                labels["who_you_are"]: [Entry(text=member.role.player_text)],
                **{
                    labels[name]: [Entry(text=getattr(member.role, name))]
                    for name in selected_fields
                },
                labels["where_you_belong"]: build_faction_entries(member.factions, labels),
                labels["what_you_know"]: [
                    Entry(text=part.player_text) for part in plot_parts[member.role.id]
                ],
                labels["who_you_know"]: build_relationship_entries(relationships[member.role.id]),
            },
        )
        for member in cast
    ]


def build_faction_entries(factions: list[Faction], labels: dict[str, str]) -> list[Entry]:
    return [
        Entry(
            heading=faction.name,
            caption=labels["secret_faction"] if faction.is_secret else "",
            text=faction.player_text,
        )
        for faction in factions
        if faction.player_text.strip()
    ]


def build_relationship_entries(relationships: list[RelationshipText]) -> list[Entry]:
    return [
        Entry(heading=relationship.other_name, text=relationship.player_text)
        for relationship in relationships
        if relationship.player_text.strip()
    ]
