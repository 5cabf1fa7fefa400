from apps.imports.name_index import NameIndex
from apps.imports.plan import Change, validate_lengths
from apps.imports.spreadsheets.importers.base import ImportScope, RowImporter
from apps.imports.spreadsheets.mapped_row import MappedRow
from apps.imports.text import deduplicate_names
from apps.library.models import LibraryItem
from apps.library.serializers import LibraryItemSerializer
from apps.links.models import Link


class LibraryItemImporter(RowImporter):
    def __init__(self, scope: ImportScope) -> None:
        super().__init__(scope)
        self.serializer = LibraryItemSerializer(partial=True)
        self.items = NameIndex(scope.filter_library_items(scope.entity_type))
        links = scope.filter_scenario_records(Link)
        self.linked_item_ids = set(links.values_list("item_id", flat=True))

    def import_row(self, row: MappedRow) -> None:
        title = row.get_name("title")
        self.reserve_name(title)
        item = self.items.find_record(title) or LibraryItem(
            type=self.scope.entity_type, title=title
        )
        values = {
            "title": item.title,
            "tags": extend_list(item.tags, row, "tags"),
            "aliases": extend_list(item.aliases, row, "aliases"),
            **row.get_text_values(item, "body"),
        }
        validate_lengths(self.serializer, values)
        self.plan.add_change(Change(item, title, values, {"links": self.build_links(item)}))

    def build_links(self, item: LibraryItem) -> list[Link]:
        if self.scope.scenario_id is None or item.id in self.linked_item_ids:
            return []
        return [self.scope.build_scenario_record(Link, item_id=item.id)]


def extend_list(stored_names: list[str], row: MappedRow, field_name: str) -> list[str]:
    imported_names = row.get_list(field_name, is_known_name=lambda name: name in stored_names)
    return deduplicate_names(stored_names + imported_names)
