"""The allowlist of player sheets: a field that is not named here is never printed for players."""

from collections.abc import Collection

from apps.pdf.cast import (
    CastMember,
    RelationshipText,
    load_outgoing_relationships,
    load_plot_parts,
)
from apps.pdf.choices import OptionalField
from apps.pdf.documents.role_sheet import Entry, RoleSheet, add_role_sheets
from apps.pdf.typesetting.document import PdfDocument
from apps.scenarios.models import Faction


def add_player_sheets(
    document: PdfDocument, cast: list[CastMember], include_fields: Collection[str]
) -> None:
    labels = document.labels
    plot_parts = load_plot_parts(cast)
    relationships = load_outgoing_relationships(cast)

    def build_optional_entries(member: CastMember, field_name: str) -> list[Entry]:
        return (
            [Entry(text=getattr(member.role, field_name))] if field_name in include_fields else []
        )

    sheets = [
        RoleSheet(
            label=labels["player_sheet"],
            role_name=member.role.name,
            # Others can see the banner at a glance, so it never names a secret faction.
            subtitle=" · ".join(faction.name for faction in member.public_factions),
            banner_faction=member.main_public_faction,
            footer_text=member.role.name,
            sections={
                labels["brief"]: build_optional_entries(member, OptionalField.BRIEF),
                labels["who_you_are"]: [Entry(text=member.role.player_text)],
                labels["goals"]: build_optional_entries(member, OptionalField.GOALS),
                labels["secrets"]: build_optional_entries(member, OptionalField.SECRETS),
                labels["factions"]: build_faction_entries(member.factions, labels),
                labels["what_you_know"]: [
                    Entry(text=part.player_text) for part in plot_parts[member.role.id]
                ],
                labels["relationships"]: build_relationship_entries(relationships[member.role.id]),
            },
        )
        for member in cast
    ]
    add_role_sheets(document, sheets)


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
