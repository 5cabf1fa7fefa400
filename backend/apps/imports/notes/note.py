"""Parses one Markdown file into a note."""

import re
from dataclasses import dataclass
from pathlib import PurePosixPath

from django.utils.text import capfirst

from apps.imports.errors import SkipCode, SkippedEntryError, UnreadableFileError
from apps.imports.limits import MAX_NOTE_BYTES, MAX_NOTE_LINE_COUNT
from apps.imports.notes.block_syntax import convert_markdown
from apps.imports.notes.files import SourceFile, is_note
from apps.imports.notes.front_matter import Properties, parse_front_matter
from apps.imports.notes.inline_syntax import ConversionLog, convert_inline_syntax
from apps.imports.text import collapse_whitespace, decode_text, deduplicate_names, get_name_key

TAG_KEYS = {"tag", "tags"}
ALIAS_KEYS = {"alias", "aliases"}
TYPE_KEYS = {"type", "category", "typ", "kategorie", "tipo", "categoría"}
DRAWING_KEY = "excalidraw-plugin"
IMAGE_PATH = re.compile(r"\.(?:png|jpe?g|gif|webp|svg)(?:\]\])?$", re.IGNORECASE)
KEY_WORD_BOUNDARY = re.compile(r"_|(?<=[a-z])(?=[A-Z\d])|(?<=\d)(?=[a-zA-Z]{3})")
TAG_SEPARATOR = re.compile(r"[,#]")


@dataclass(frozen=True)
class Note:
    path: PurePosixPath
    title: str
    markdown: str
    properties: Properties
    log: ConversionLog

    @property
    def directory(self) -> str:
        return "/".join(self.path.parts[:-1])

    @property
    def tags(self) -> list[str]:
        tags = TAG_SEPARATOR.split(",".join(self.get_property_values(TAG_KEYS)))
        return deduplicate_names(map(collapse_whitespace, tags))

    @property
    def aliases(self) -> list[str]:
        return deduplicate_names(map(collapse_whitespace, self.get_property_values(ALIAS_KEYS)))

    def get_property_values(self, keys: set[str]) -> list[str]:
        return [
            value
            for key, values in self.properties.items()
            if key.lower() in keys
            for value in values
        ]

    def format_properties(self, excluded_keys: set[str]) -> str:
        """Return the properties as a Markdown list, with numbered series such as `party1` last."""
        keys = [key for key in self.properties if key.lower() not in excluded_keys]
        keys.sort(key=lambda key: any(map(str.isdigit, key)))
        return "\n".join(format_property(key, self.properties[key]) for key in keys)


def format_property(key: str, values: list[str]) -> str:
    label = capfirst(KEY_WORD_BOUNDARY.sub(" ", key).strip())
    return f"- **{label}:** {', '.join(values)}".replace("\n", "\n  ")


def parse_note(source_file: SourceFile) -> Note:
    """Raise SkippedEntryError for a file that gives no note."""
    properties, source_markdown = parse_front_matter(decode_note(source_file))
    if DRAWING_KEY in properties:
        raise SkippedEntryError(SkipCode.ATTACHMENT)
    log = ConversionLog()
    title = collapse_whitespace(source_file.path.stem)
    markdown = remove_title_heading(convert_markdown(source_markdown, log), title)
    note = Note(source_file.path, title, markdown, convert_properties(properties, log), log)
    if not markdown and not note.format_properties(excluded_keys=TAG_KEYS):
        raise SkippedEntryError(SkipCode.EMPTY_NOTE)
    return note


def decode_note(source_file: SourceFile) -> str:
    if not is_note(source_file.path):
        raise SkippedEntryError(SkipCode.ATTACHMENT)
    content = source_file.content
    if len(content) > MAX_NOTE_BYTES or len(content.splitlines()) > MAX_NOTE_LINE_COUNT:
        raise SkippedEntryError(SkipCode.TOO_LONG, field_name="body")
    try:
        return decode_text(content)
    except UnreadableFileError as error:
        raise SkippedEntryError(SkipCode.UNREADABLE_NOTE) from error


def remove_title_heading(markdown: str, title: str) -> str:
    first_line, _, remaining_lines = markdown.partition("\n")
    is_title_heading = get_name_key(first_line) == get_name_key(f"# {title}")
    return remaining_lines.lstrip("\n") if is_title_heading else markdown


def convert_properties(properties: Properties, log: ConversionLog) -> Properties:
    """Convert the links in property values, and leave out image paths as embeds."""
    converted_properties: Properties = {}
    for key, values in properties.items():
        for value in values:
            if IMAGE_PATH.search(value):
                log.embed_count += 1
            elif text := convert_inline_syntax(value, log):
                converted_properties.setdefault(key, []).append(text)
    return converted_properties
