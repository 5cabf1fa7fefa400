from abc import ABC, abstractmethod
from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from apps.imports.errors import SkipCode, SkippedEntryError
from apps.imports.name_index import NameIndex
from apps.imports.plan import ImportPlan
from apps.imports.spreadsheets.mapped_row import MappedRow
from apps.imports.text import get_name_key
from apps.library.models import LibraryItem, LibraryItemType
from apps.profiles.models import Profile
from apps.records.models import RecordT
from apps.scenarios.models import Role


@dataclass(frozen=True)
class ImportScope:
    profile: Profile
    entity_type: str
    scenario_id: UUID | None

    def filter_scenario_records(self, model: type[RecordT]) -> QuerySet[RecordT]:
        return model.objects.filter_live(self.profile).filter(scenario_id=self.scenario_id)

    def build_scenario_record(self, model: type[RecordT], **values: object) -> RecordT:
        return model(scenario_id=self.scenario_id, **values)

    def filter_library_items(self, item_type: str) -> QuerySet[LibraryItem]:
        return LibraryItem.objects.filter_live(self.profile).filter(type=item_type)


class RowImporter(ABC):
    """Turns the rows of one kind of spreadsheet into the changes in `plan`."""

    def __init__(self, scope: ImportScope) -> None:
        self.scope = scope
        self.plan = ImportPlan()
        self.imported_name_keys: set[str] = set()

    @abstractmethod
    def import_row(self, row: MappedRow) -> None:
        """Add the changes of `row` to `plan`, or raise SkippedEntryError and add none."""

    def count_factions(self) -> int:
        """Return the number of factions that the imported rows name."""
        return 0

    def reserve_name(self, name: str) -> None:
        """Skip the row if an earlier row has `name`."""
        name_key = get_name_key(name)
        if name_key in self.imported_name_keys:
            raise SkippedEntryError(SkipCode.DUPLICATE_NAME, name=name)
        self.imported_name_keys.add(name_key)


class CharacterIndex:
    """Resolves a name to a role of the scenario or, failing that, to an NPC of the library."""

    def __init__(self, scope: ImportScope) -> None:
        self.roles = NameIndex(scope.filter_scenario_records(Role).only("name"))
        self.npcs = NameIndex(scope.filter_library_items(LibraryItemType.NPC).only("title"))

    def has_name(self, name: str) -> bool:
        return name in self.roles or name in self.npcs

    def resolve_name(self, name: str) -> Role | LibraryItem:
        character = self.roles.find_record(name) or self.npcs.find_record(name)
        if character is None:
            raise SkippedEntryError(SkipCode.UNRESOLVED_NAME, name=name)
        return character
