"""Keeps only the rows that have chosen values in one column."""

from collections import Counter
from typing import Any, TypedDict

from rest_framework.exceptions import ValidationError

from apps.imports.limits import MAX_SAMPLE_LENGTH
from apps.imports.spreadsheets.table import Row, Table
from apps.imports.text import get_name_key

MAX_FILTER_OPTION_COUNT = 100


class RowFilter(TypedDict):
    column_index: int
    values: list[str]


def filter_rows(table: Table, row_filter: RowFilter | None) -> list[Row]:
    if row_filter is None:
        return table.rows
    column_index = row_filter["column_index"]
    if column_index >= len(table.headers):
        message = f"columnIndex {column_index} is out of range for {len(table.headers)} columns."
        raise ValidationError({"rowFilter": message})
    value_keys = set(map(get_name_key, row_filter["values"]))
    return [row for row in table.rows if get_name_key(row.cells[column_index]) in value_keys]


def list_filter_options(table: Table, column_index: int) -> list[dict[str, Any]]:
    """Return the values of a column with their row counts, or none if it holds free text."""
    row_counts = Counter(row.cells[column_index] for row in table.rows)
    if len(row_counts) > MAX_FILTER_OPTION_COUNT or max(map(len, row_counts)) > MAX_SAMPLE_LENGTH:
        return []
    options_by_key: dict[str, dict[str, Any]] = {}
    for value, row_count in row_counts.most_common():
        option = options_by_key.setdefault(get_name_key(value), {"value": value, "row_count": 0})
        option["row_count"] += row_count
    return list(options_by_key.values())
