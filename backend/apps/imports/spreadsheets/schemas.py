"""The fields that the columns of each kind of spreadsheet can be mapped to."""

from dataclasses import dataclass, field, replace

from apps.imports.spreadsheets import headers
from apps.library.models import LibraryItemType

HeaderKeys = tuple[str, ...]


@dataclass(frozen=True)
class Schema:
    # Fields that are proposed for one column at most, each with the headers that name it.
    single_fields: dict[str, HeaderKeys]
    # Fields that are proposed for every column with one of their headers.
    repeatable_fields: dict[str, HeaderKeys]
    # The text field that takes all other columns, under their headers.
    notes_field: str
    required_fields: tuple[str, ...]
    # Headers that give a required field only when no other column does.
    fallback_headers: dict[str, HeaderKeys] = field(default_factory=dict)
    # Headers that are known, but still go into `notes_field` under their own name.
    labelled_headers: HeaderKeys = ()

    @property
    def headers_by_field(self) -> dict[str, HeaderKeys]:
        return self.single_fields | self.repeatable_fields

    @property
    def known_header_keys(self) -> set[str]:
        return set(self.labelled_headers).union(
            *self.headers_by_field.values(), *self.fallback_headers.values()
        )


NAME_PART_FIELDS = {"firstName": headers.FIRST_NAME, "lastName": headers.LAST_NAME}

ROLE_SCHEMA = Schema(
    single_fields={
        "name": headers.NAME + headers.CHARACTER,
        **NAME_PART_FIELDS,
        "faction": headers.FACTION,
        "playerName": headers.PLAYER_NAME,
    },
    repeatable_fields={
        "brief": headers.BRIEF + headers.DESCRIPTION,
        "goals": headers.GOALS,
        "secrets": headers.SECRETS,
        "playerText": headers.PLAYER_TEXT + headers.TEXT,
        "organizerNotes": headers.NOTES,
    },
    notes_field="organizerNotes",
    required_fields=("name",),
    fallback_headers={"name": headers.ROLE},
)

RELATIONSHIP_SCHEMA = Schema(
    single_fields={"source": headers.SOURCE, "target": headers.TARGET},
    # No header proposes playerText: relationship text reaches players only by the user's choice.
    repeatable_fields={"playerText": (), "organizerNotes": headers.NOTES},
    notes_field="organizerNotes",
    required_fields=("source", "target"),
    fallback_headers={"source": headers.NAME + headers.CHARACTER + headers.ROLE},
    labelled_headers=headers.RELATIONSHIP
    + headers.TEXT
    + headers.PLAYER_TEXT
    + headers.DESCRIPTION,
)

PLOT_SCHEMA = Schema(
    single_fields={"title": headers.TITLE + headers.NAME + headers.PLOT},
    repeatable_fields={
        "roles": headers.PARTICIPANTS + headers.ROLE + headers.CHARACTER,
        "organizerNotes": headers.DESCRIPTION + headers.TEXT + headers.NOTES,
    },
    notes_field="organizerNotes",
    required_fields=("title",),
)

LIBRARY_ITEM_SCHEMA = Schema(
    single_fields={"title": headers.TITLE + headers.NAME},
    repeatable_fields={
        "body": headers.BODY + headers.TEXT + headers.DESCRIPTION + headers.BRIEF,
        "tags": headers.TAGS,
        "aliases": headers.ALIASES,
    },
    notes_field="body",
    required_fields=("title",),
    fallback_headers={"title": headers.LOCATION},
)

# Beside a name column, the "Title" of a person is a form of address.
NPC_SCHEMA = replace(
    LIBRARY_ITEM_SCHEMA,
    single_fields={"title": headers.NAME + headers.CHARACTER, **NAME_PART_FIELDS},
    fallback_headers={"title": headers.TITLE + headers.ROLE},
)

SCHEMAS = {
    "role": ROLE_SCHEMA,
    "relationship": RELATIONSHIP_SCHEMA,
    "plot": PLOT_SCHEMA,
    **dict.fromkeys(LibraryItemType.values, LIBRARY_ITEM_SCHEMA),
    LibraryItemType.NPC.value: NPC_SCHEMA,
}
