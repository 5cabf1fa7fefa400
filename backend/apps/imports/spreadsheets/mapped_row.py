"""Reads field values from the cells of a row."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from apps.common.serializers import to_camel_case
from apps.imports.errors import SkipCode, SkippedEntryError
from apps.imports.spreadsheets.mapping import Column
from apps.imports.spreadsheets.sections import compose_text, merge_sections
from apps.imports.spreadsheets.table import normalize_cell
from apps.imports.text import collapse_whitespace, deduplicate_names, get_name_key
from apps.records.models import Record

LIST_SEPARATOR = re.compile(r"[,;]")
EMPTY_LIST_KEYS = {"-", "–", "—", "none", "n/a", "keine", "ninguna", "ninguno"}


@dataclass(frozen=True)
class MappedRow:
    columns: list[Column]
    cells: list[str]
    notes_field: str

    def get_cells(self, field_name: str) -> list[str]:
        return [cell for _, cell in self._get_labelled_cells(field_name) if cell]

    def get_name(self, field_name: str) -> str:
        """Return the name in `field_name`, joined with the first and last name if mapped."""
        parts = (
            self.get_cells("firstName") + self.get_cells(field_name) + self.get_cells("lastName")
        )
        if not parts:
            raise SkippedEntryError(SkipCode.MISSING_NAME, field_name=field_name)
        return collapse_whitespace(" ".join(parts))

    def get_list(self, field_name: str, is_known_name: Callable[[str], bool]) -> list[str]:
        """Split the cells into names. A line that is a known name stays whole, commas included."""
        names = [
            collapse_whitespace(name)
            for line in "\n".join(self.get_cells(field_name)).split("\n")
            for name in ([line] if is_known_name(line) else LIST_SEPARATOR.split(line))
        ]
        return deduplicate_names(
            name
            for name in names
            if is_known_name(name) or get_name_key(name) not in EMPTY_LIST_KEYS
        )

    def get_text_values(self, record: Record, *attribute_names: str) -> dict[str, str]:
        """Return the text that each attribute of `record` has after the import of this row."""
        return {
            name: self._update_text(getattr(record, name), to_camel_case(name))
            for name in attribute_names
        }

    def _update_text(self, stored_text: str, field_name: str) -> str:
        labelled_cells = self._get_labelled_cells(field_name)
        imported_text = compose_text(labelled_cells)
        if imported_text in ("", normalize_cell(stored_text)):
            return stored_text
        has_sections = field_name == self.notes_field or len(labelled_cells) > 1
        if stored_text and has_sections:
            return merge_sections(stored_text, imported_text)
        return imported_text

    def _get_labelled_cells(self, field_name: str) -> list[tuple[str, str]]:
        return [
            (column.label, cell)
            for column, cell in zip(self.columns, self.cells, strict=True)
            if column.field_name == field_name
        ]
