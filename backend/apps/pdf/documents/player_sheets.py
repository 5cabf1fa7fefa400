"""The allowlist of player sheets: a field that is not named here is never printed for players."""

from collections.abc import Collection

from apps.pdf.cast import CastMember, RelationshipText
from apps.pdf.choices import OptionalField
from apps.pdf.documents.role_sheet import Entry, RoleSheet
from apps.scenarios.models import Faction

OPTIONAL_ROLE_FIELDS = (OptionalField.BRIEF, OptionalField.GOALS, OptionalField.SECRETS)


def build_player_sheet(
    member: CastMember, labels: dict[str, str], include_fields: Collection[str]
) -> RoleSheet:
    role = member.role
    optional_sections = {
        labels[field_name]: [Entry(text=getattr(role, field_name))]
        for field_name in OPTIONAL_ROLE_FIELDS
        if field_name in include_fields
    }
    return RoleSheet(
        label=labels["player_sheet"],
        role_name=role.name,
        # Others can see the banner at a glance, so it never names a secret faction.
        subtitle=" · ".join(faction.name for faction in member.public_factions),
        banner_faction=member.main_public_faction,
        footer_text=role.name,
        sections={
            labels["who_you_are"]: [Entry(text=role.player_text)],
            **optional_sections,
            labels["where_you_belong"]: build_faction_entries(member.factions, labels),
            labels["what_you_know"]: [Entry(text=part.player_text) for part in member.plot_parts],
            labels["who_you_know"]: build_relationship_entries(member.outgoing_relationships),
        },
    )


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
