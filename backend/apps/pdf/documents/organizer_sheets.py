"""Everything about a role. What its player does not see is marked as organizer-only."""

from apps.pdf.cast import CastMember, RelationshipText
from apps.pdf.documents.role_sheet import Entry, RoleSheet
from apps.scenarios.models import Faction, PlotPart, Role

ORGANIZER_ROLE_FIELDS = ("brief", "goals", "secrets", "organizer_notes")


def build_organizer_sheet(member: CastMember, labels: dict[str, str]) -> RoleSheet:
    role = member.role
    return RoleSheet(
        label=labels["organizer_sheet"],
        role_name=role.name,
        subtitle=build_subtitle(member, labels),
        banner_faction=member.main_public_faction,
        footer_text=f"{role.name} · {labels['organizer_only']}",
        sections={
            labels["player_text"]: [Entry(text=role.player_text)],
            labels["organizer_only"]: build_field_entries(role, labels),
            labels["factions"]: build_faction_entries(member.factions, labels),
            labels["plots"]: build_plot_entries(member.plot_parts),
            labels["relationships"]: build_relationship_entries(member.outgoing_relationships),
            labels["seen_by_others"]: build_relationship_entries(member.incoming_relationships),
        },
    )


def build_subtitle(member: CastMember, labels: dict[str, str]) -> str:
    player_name = member.role.player_name
    casting = labels["played_by"].format(name=player_name) if player_name else labels["not_cast"]
    return " · ".join([casting, *(faction.name for faction in member.public_factions)])


def build_field_entries(role: Role, labels: dict[str, str]) -> list[Entry]:
    entries = [Entry(labels[name], text=getattr(role, name)) for name in ORGANIZER_ROLE_FIELDS]
    return [entry for entry in entries if entry.text.strip()]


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
