"""Turns notes into changes to library items and adventures."""

from pathlib import PurePosixPath
from uuid import UUID

from apps.campaigns.models import Adventure
from apps.campaigns.serializers import AdventureSerializer
from apps.imports.errors import SkipCode, SkippedEntryError
from apps.imports.name_index import NameIndex
from apps.imports.notes.edit_tracker import EditTracker
from apps.imports.notes.note import ALIAS_KEYS, TAG_KEYS, Note
from apps.imports.notes.record_types import ADVENTURE_TYPE
from apps.imports.notes.scenes import split_scenes
from apps.imports.plan import Change, ImportPlan, find_invalid_field, validate_lengths
from apps.imports.text import deduplicate_names, get_name_key
from apps.library.models import LibraryItem, LibraryItemType
from apps.library.serializers import LibraryItemSerializer
from apps.links.models import Link
from apps.profiles.models import Profile


class NoteImporter:
    """Import the library items first, so that the adventures can link to them."""

    def __init__(self, profile: Profile, *, replace_edits: bool) -> None:
        self.plan = ImportPlan()
        self.item_serializer = LibraryItemSerializer(partial=True)
        self.adventure_serializer = AdventureSerializer(partial=True)
        items = list(LibraryItem.objects.filter_live(profile).order_by("created_at", "id"))
        self.items_by_type = {
            item_type: NameIndex(item for item in items if item.type == item_type)
            for item_type in LibraryItemType.values
        }
        self.item_ids_by_link_key = {
            **{get_name_key(alias): item.id for item in items for alias in item.aliases},
            **{get_name_key(item.title): item.id for item in items},
        }
        adventures = list(Adventure.objects.filter_live(profile))
        self.adventures = NameIndex(adventures)
        self.edit_tracker = EditTracker(profile, [*items, *adventures], replace_edits=replace_edits)
        links = Link.objects.filter_live(profile)
        self.linked_pairs = set(links.values_list("adventure_id", "item_id"))
        self.reserved_titles: set[tuple[str, str]] = set()

    def import_note(self, note: Note, record_type: str) -> None:
        title = self.reserve_title(note, record_type)
        if record_type == ADVENTURE_TYPE:
            self.import_adventure(note, title)
        else:
            self.import_item(note, title, record_type)

    def reserve_title(self, note: Note, record_type: str) -> str:
        """Return the file name or, if an earlier note has it, the name with its directory."""
        qualified_titles = [f"{note.title} ({name})" for name in reversed(note.path.parent.parts)]
        for title in [note.title, *qualified_titles]:
            key = (record_type, get_name_key(title))
            if key not in self.reserved_titles:
                self.reserved_titles.add(key)
                return title
        raise SkippedEntryError(SkipCode.DUPLICATE_NAME, name=note.title)

    def import_item(self, note: Note, title: str, item_type: str) -> None:
        stored_item = self.items_by_type[item_type].find_record(title)
        if stored_item:
            # Adventures link to it even if its note is skipped.
            self.register_link_keys(note, stored_item)
        item = stored_item or LibraryItem(type=item_type, title=title)
        values: dict[str, str | list[str]] = {"title": item.title}
        # Tags or aliases that exceed their limits stay in the text, like any other property.
        excluded_keys: set[str] = set()
        for field_name, names, property_keys in [
            ("tags", deduplicate_names(item.tags + note.tags), TAG_KEYS),
            ("aliases", deduplicate_names(item.aliases + note.aliases), ALIAS_KEYS),
        ]:
            if not find_invalid_field(self.item_serializer, {field_name: names}):
                values[field_name] = names
                excluded_keys |= property_keys
        text_values = {
            "body": append_properties(note.markdown, note.format_properties(excluded_keys))
        }
        validate_lengths(self.item_serializer, values | text_values)
        values |= self.edit_tracker.resolve_text(item, text_values)
        self.plan.add_change(Change(item, title, values))
        self.register_link_keys(note, item)

    def import_adventure(self, note: Note, title: str) -> None:
        adventure = self.adventures.find_record(title) or Adventure(title=title)
        introduction, scenes = split_scenes(title, note.markdown)
        summary = append_properties(introduction, note.format_properties(excluded_keys=set()))
        text_values = {"summary": summary, "scenes": scenes}
        validate_lengths(self.adventure_serializer, {"title": adventure.title, **text_values})
        values = self.edit_tracker.resolve_text(adventure, text_values)
        item_ids = dict.fromkeys(map(self.resolve_link, note.log.link_targets))
        new_links = [
            Link(adventure_id=adventure.id, item_id=item_id)
            for item_id in item_ids
            if item_id and (adventure.id, item_id) not in self.linked_pairs
        ]
        self.plan.add_change(Change(adventure, title, values, {"links": new_links}))

    def register_link_keys(self, note: Note, item: LibraryItem) -> None:
        for alias in note.aliases:
            self.item_ids_by_link_key.setdefault(get_name_key(alias), item.id)
        for name in [item.title, f"{note.path.parent.name}/{note.title}"]:
            self.item_ids_by_link_key[get_name_key(name)] = item.id

    def resolve_link(self, target: str) -> UUID | None:
        """Find the item by directory and file name, or else by title or alias."""
        path = PurePosixPath(target)
        link_keys = map(get_name_key, [f"{path.parent.name}/{path.name}", path.name])
        return next(filter(None, map(self.item_ids_by_link_key.get, link_keys)), None)


def append_properties(markdown: str, property_list: str) -> str:
    return "\n\n---\n\n".join(filter(None, [markdown, property_list]))
