from collections import defaultdict
from dataclasses import dataclass
from typing import Any

from apps.imports.errors import SkipCode, SkippedEntryError
from apps.imports.notes.files import SourceFile, list_source_files
from apps.imports.notes.importer import NoteImporter
from apps.imports.notes.note import Note, parse_note
from apps.imports.notes.record_types import ADVENTURE_TYPE, propose_types
from apps.imports.plan import begin_import
from apps.profiles.models import Profile

# The record type for the notes of a directory. None leaves the directory out.
TypeMapping = dict[str, str | None]
SkippedFiles = list[dict[str, str]]


@dataclass(frozen=True)
class Directory:
    path: str
    note_count: int
    # The notes to import, each with its record type.
    typed_notes: list[tuple[Note, str]]

    @property
    def record_types(self) -> list[str]:
        return list(dict.fromkeys(record_type for _, record_type in self.typed_notes))


def import_markdown(
    profile: Profile,
    uploads: list[SourceFile],
    *,
    type_mapping: TypeMapping,
    replace_edits: bool,
    dry_run: bool,
) -> dict[str, Any]:
    """Import `uploads`, and return the values of `MarkdownReportSerializer`."""
    notes_by_directory, skipped_files = parse_notes(list_source_files(uploads))
    directories = [
        Directory(path, len(notes), assign_types(path, notes, type_mapping))
        for path, notes in sorted(notes_by_directory.items())
    ]
    typed_notes = [typed_note for directory in directories for typed_note in directory.typed_notes]
    with begin_import(profile, dry_run=dry_run) as revision:
        importer = NoteImporter(profile, replace_edits=replace_edits)
        skipped_files += import_notes(importer, typed_notes)
        summary = importer.plan.apply_changes(revision)
        importer.edit_tracker.save_history()
    # A vault's many attachments must not hide the notes that were skipped.
    skipped_files.sort(key=lambda skipped_file: skipped_file["code"] == SkipCode.ATTACHMENT)
    return summary | {
        "directories": directories,
        "omitted_embed_count": sum(note.log.embed_count for note, _ in typed_notes),
        "omitted_query_count": sum(note.log.query_count for note, _ in typed_notes),
        "omitted_comment_count": sum(note.log.comment_count for note, _ in typed_notes),
        "skipped_files": skipped_files,
    }


def parse_notes(source_files: list[SourceFile]) -> tuple[dict[str, list[Note]], SkippedFiles]:
    notes_by_directory = defaultdict(list)
    skipped_files = []
    for source_file in source_files:
        try:
            note = parse_note(source_file)
        except SkippedEntryError as error:
            skipped_files.append({"path": str(source_file.path), **error.details})
        else:
            notes_by_directory[note.directory].append(note)
    return notes_by_directory, skipped_files


def assign_types(path: str, notes: list[Note], type_mapping: TypeMapping) -> list[tuple[Note, str]]:
    if path not in type_mapping:
        return list(zip(notes, propose_types(notes), strict=True))
    record_type = type_mapping[path]
    return [(note, record_type) for note in notes] if record_type else []


def import_notes(importer: NoteImporter, typed_notes: list[tuple[Note, str]]) -> SkippedFiles:
    skipped_files = []
    adventures_last = sorted(typed_notes, key=lambda typed_note: typed_note[1] == ADVENTURE_TYPE)
    for note, record_type in adventures_last:
        try:
            importer.import_note(note, record_type)
        except SkippedEntryError as error:
            skipped_files.append({"path": str(note.path), **error.details})
    return skipped_files
