from typing import Any
from uuid import UUID

from apps.imports.errors import SkipCode, SkippedEntryError
from apps.imports.limits import MAX_FACTIONS_PER_ROW
from apps.imports.name_index import NameIndex
from apps.imports.plan import Change, find_invalid_field, validate_lengths
from apps.imports.spreadsheets.importers.base import ImportScope, RowImporter
from apps.imports.spreadsheets.mapped_row import MappedRow
from apps.imports.text import deduplicate_names, get_name_key
from apps.scenarios.models import FACTION_COLOURS, Faction, Role
from apps.scenarios.serializers import FactionSerializer, RoleSerializer

ROLE_TEXT_ATTRIBUTES = (
    "player_name",
    "brief",
    "goals",
    "secrets",
    "player_text",
    "organizer_notes",
)


class RoleImporter(RowImporter):
    def __init__(self, scope: ImportScope) -> None:
        super().__init__(scope)
        self.role_serializer = RoleSerializer(partial=True)
        self.faction_serializer = FactionSerializer(partial=True)
        self.roles = NameIndex(scope.filter_scenario_records(Role))
        factions = scope.filter_scenario_records(Faction)
        self.faction_names_by_id = {faction.id: faction.name for faction in factions}
        self.faction_ids_by_key = {get_name_key(faction.name): faction.id for faction in factions}
        self.next_sort_index = max((faction.sort_index + 1 for faction in factions), default=0)
        self.named_faction_keys: set[str] = set()

    def import_row(self, row: MappedRow) -> None:
        name = row.get_name("name")
        self.reserve_name(name)
        role = self.roles.find_record(name) or self.scope.build_scenario_record(Role, name=name)
        values = {"name": role.name, **row.get_text_values(role, *ROLE_TEXT_ATTRIBUTES)}
        validate_lengths(self.role_serializer, values)
        faction_names = row.get_list("faction", self.has_faction)
        self.validate_faction_names(faction_names)
        self.plan.add_change(Change(role, name, values | self.assign_factions(role, faction_names)))

    def count_factions(self) -> int:
        return len(self.named_faction_keys)

    def has_faction(self, name: str) -> bool:
        return get_name_key(name) in self.faction_ids_by_key

    def validate_faction_names(self, names: list[str]) -> None:
        if len(names) > MAX_FACTIONS_PER_ROW or any(
            find_invalid_field(self.faction_serializer, {"name": name}) for name in names
        ):
            raise SkippedEntryError(SkipCode.TOO_LONG, field_name="faction")

    def assign_factions(self, role: Role, names: list[str]) -> dict[str, Any]:
        """Return the faction values of `role`: the first name is its main faction."""
        name_keys = [get_name_key(name) for name in names]
        self.named_faction_keys.update(name_keys)
        stored_names = list_faction_names(role, self.faction_names_by_id)
        if not names or name_keys == [get_name_key(name) for name in stored_names]:
            return {}
        main_id, *additional_ids = map(self.get_or_create_faction_id, names)
        return {"faction_id": main_id, "additional_faction_ids": additional_ids}

    def get_or_create_faction_id(self, name: str) -> UUID:
        if not self.has_faction(name):
            faction = self.scope.build_scenario_record(
                Faction,
                name=name,
                colour=FACTION_COLOURS[len(self.faction_ids_by_key) % len(FACTION_COLOURS)],
                sort_index=self.next_sort_index,
            )
            self.next_sort_index += 1
            self.faction_ids_by_key[get_name_key(name)] = faction.id
            self.plan.supporting_records.append(faction)
        return self.faction_ids_by_key[get_name_key(name)]


def list_faction_names(role: Role, names_by_id: dict[UUID, str]) -> list[str]:
    """Return the names of the factions of `role`, its main faction first."""
    faction_ids = filter(None, [role.faction_id, *role.additional_faction_ids])
    return deduplicate_names(names_by_id[faction_id] for faction_id in faction_ids)
