"""Text that is composed of several columns, each a section under its header.

A section starts with a paragraph such as `**Costume:** Blue cloak`. Text above the first
label is a section without a label.
"""

import re

from apps.imports.text import join_paragraphs

LABEL = re.compile(r"\*\*[^\n]+?:\*\*")
SECTION_BOUNDARY = re.compile(rf"\n\n(?={LABEL.pattern})")
# The label with the rest of its line or, where the line ends there, with the paragraph below.
LABELLED_VALUE = re.compile(rf"(?P<label>{LABEL.pattern})(?: .*|(?:\n.+)*)")


def compose_text(labelled_cells: list[tuple[str, str]]) -> str:
    """Return one section per label, the unlabelled one first. A repeated cell appears once."""
    cells_by_label: dict[str, list[str]] = {"": []}
    for label, cell in dict.fromkeys(labelled_cells):
        if cell:
            cells_by_label.setdefault(label, []).append(cell)
    return join_paragraphs(
        format_section(label, join_paragraphs(cells)) for label, cells in cells_by_label.items()
    )


def format_section(label: str, value: str) -> str:
    if not label:
        return value
    separator = "\n" if "\n" in value else " "
    return f"**{label}:**{separator}{value}"


def merge_sections(stored_text: str, imported_text: str) -> str:
    """Update the sections of `stored_text` that `imported_text` has, and keep the others."""
    sections = split_sections(stored_text)
    for label, imported_section in split_sections(imported_text).items():
        sections[label] = merge_section(sections.get(label, ""), imported_section)
    if sections == split_sections(stored_text):
        return stored_text
    return join_paragraphs(sections.values())


def split_sections(text: str) -> dict[str, str]:
    sections = {"": ""}
    for section in SECTION_BOUNDARY.split(text):
        label = match[0] if (match := LABEL.match(section)) else ""
        sections[label] = join_paragraphs([sections.get(label, ""), section])
    return sections


def merge_section(stored_section: str, imported_section: str) -> str:
    """Replace the value of a section, and keep what the user wrote below a labelled value."""
    if not imported_section or contains_lines(stored_section, imported_section):
        return stored_section
    stored_value = LABELLED_VALUE.match(stored_section)
    if not stored_value:
        return imported_section
    later_paragraphs = stored_section[stored_value.end() :].strip().split("\n\n")
    imported_paragraphs = set(
        imported_section.removeprefix(stored_value["label"]).strip().split("\n\n")
    )
    retained_paragraphs = [text for text in later_paragraphs if text not in imported_paragraphs]
    return join_paragraphs([imported_section, *retained_paragraphs])


def append_text(text: str, addition: str) -> str:
    """Append `addition` as a paragraph, unless `text` already contains it."""
    return text if contains_lines(text, addition) else join_paragraphs([text, addition])


def contains_lines(text: str, lines: str) -> bool:
    return f"\n{lines}\n" in f"\n{text}\n"
