"""Everything about each role. What players do not see is set in a marked panel."""

from apps.pdf.cast import (
    CastMember,
    RelationshipText,
    load_incoming_relationships,
    load_outgoing_relationships,
    load_plot_parts,
)
from apps.pdf.documents.role_sheet import Entry, RoleSheet
from apps.scenarios.models import Faction, PlotPart


def build_organizer_sheets(cast: list[CastMember], labels: dict[str, str]) -> list[RoleSheet]:
    plot_parts = load_plot_parts(cast)
    outgoing = load_outgoing_relationships(cast)
    incoming = load_incoming_relationships(cast)
    return [
        RoleSheet(
            label=labels["organizer_sheet"],
            role_name=member.role.name,
            subtitle=build_subtitle(member, labels),
            banner_faction=member.main_public_faction,
            footer_text=f"{member.role.name} · {labels['organizer_only']}",
            sections={
                labels["brief"]: [Entry(organizer_text=member.role.brief)],
                labels["player_text"]: [Entry(text=member.role.player_text)],
                labels["goals"]: [Entry(organizer_text=member.role.goals)],
                labels["secrets"]: [Entry(organizer_text=member.role.secrets)],
                labels["organizer_notes"]: [Entry(organizer_text=member.role.organizer_notes)],
                labels["factions"]: build_faction_entries(member.factions, labels),
                labels["plots"]: build_plot_entries(plot_parts[member.role.id]),
                labels["relationships"]: build_relationship_entries(outgoing[member.role.id]),
                labels["seen_by_others"]: build_relationship_entries(incoming[member.role.id]),
            },
        )
        for member in cast
    ]


def build_subtitle(member: CastMember, labels: dict[str, str]) -> str:
    player_name = member.role.player_name
    casting = labels["played_by"].format(name=player_name) if player_name else labels["not_cast"]
    return " · ".join([casting, *(faction.name for faction in member.public_factions)])


def build_faction_entries(factions: list[Faction], labels: dict[str, str]) -> list[Entry]:
    """A public faction without text is left out, because the subtitle already names it."""
    return [
        Entry(
            heading=faction.name,
            caption=labels["secret_faction"] if faction.is_secret else "",
            text=faction.player_text,
            organizer_text=faction.description,
        )
        for faction in factions
        if faction.is_secret or faction.player_text or faction.description
    ]


def build_plot_entries(parts: list[PlotPart]) -> list[Entry]:
    return [
        Entry(part.plot.title, text=part.player_text, organizer_text=part.plot.organizer_notes)
        for part in parts
    ]


def build_relationship_entries(relationships: list[RelationshipText]) -> list[Entry]:
    return [
        Entry(other_name, text=player_text, organizer_text=organizer_notes)
        for other_name, player_text, organizer_notes in relationships
    ]
