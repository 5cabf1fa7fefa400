"""Finds the header and the data rows of a spreadsheet."""

import re
from collections.abc import Collection, Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, islice, zip_longest

from apps.imports.errors import EmptyFileError, LimitExceededError
from apps.imports.limits import MAX_COLUMN_COUNT, MAX_ROW_COUNT, MAX_SCANNED_CELL_COUNT
from apps.imports.spreadsheets.headers import get_header_key
from apps.imports.spreadsheets.readers import Sheet
from apps.imports.text import HTML_LINE_BREAK, collapse_whitespace, normalize_text

HEADER_SEARCH_ROW_COUNT = 10

# A table that is copied from a chat has these lines around it.
CODE_FENCE = re.compile(r"```\w*")

# The cast export puts this header on a column that continues the text of the previous one.
CONTINUATION_HEADER = "(…)"


@dataclass(frozen=True)
class Row:
    number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    """Each row has a cell for every header; a longer row has extra cells."""

    header_row_number: int
    headers: list[str]
    rows: list[Row]


def detect_sheet_index(sheets: Sequence[Sheet], known_header_keys: Collection[str]) -> int:
    """Return the index of the first sheet with the best header row."""

    def get_sheet_score(index: int) -> tuple[int, bool]:
        leading_rows = islice(sheets[index].read_rows(), HEADER_SEARCH_ROW_COUNT)
        scores = (score_header_row(cells, known_header_keys) for cells in leading_rows)
        return max(scores, default=(-1, False))

    return max(range(len(sheets)), key=get_sheet_score)


def read_table(sheet: Sheet, known_header_keys: Collection[str]) -> Table:
    rows = read_nonempty_rows(sheet)
    leading_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
    if not leading_rows:
        raise EmptyFileError("file has no rows")
    header_row = max(leading_rows, key=lambda row: score_header_row(row.cells, known_header_keys))
    data_rows = collect_data_rows(chain(leading_rows, rows), header_row)
    return Table(
        header_row_number=header_row.number,
        headers=list(map(collapse_whitespace, align_cells(header_row.cells, header_row.cells))),
        rows=[Row(row.number, align_cells(row.cells, header_row.cells)) for row in data_rows],
    )


def read_nonempty_rows(sheet: Sheet) -> Iterator[Row]:
    """Yield rows without their trailing empty cells, numbered as a spreadsheet shows them."""
    scanned_cell_count = 0
    for row_number, cells in enumerate(sheet.read_rows(), start=1):
        if any(islice(cells, MAX_COLUMN_COUNT, None)):
            raise LimitExceededError("too_many_columns", "column count", MAX_COLUMN_COUNT)
        scanned_cell_count += max(len(cells), 1)
        if scanned_cell_count > MAX_SCANNED_CELL_COUNT:
            raise LimitExceededError("too_many_rows", "row count with empty rows", MAX_ROW_COUNT)
        while cells and not cells[-1].strip():
            cells.pop()
        if cells and not CODE_FENCE.fullmatch(cells[0]):
            yield Row(row_number, cells)


def score_header_row(cells: list[str], known_header_keys: Collection[str]) -> tuple[int, bool]:
    """Rank a row by its known headers, then by having several cells, which a title lacks."""
    header_keys = {get_header_key(cell) for cell in cells[:MAX_COLUMN_COUNT] if cell}
    return len(header_keys.intersection(known_header_keys)), len(header_keys) > 1


def collect_data_rows(rows: Iterable[Row], header_row: Row) -> list[Row]:
    """Return the rows below `header_row`, without repetitions of it."""
    candidates = (
        row for row in rows if row.number > header_row.number and row.cells != header_row.cells
    )
    data_rows = list(islice(candidates, MAX_ROW_COUNT + 1))
    if len(data_rows) > MAX_ROW_COUNT:
        raise LimitExceededError("too_many_rows", "row count", MAX_ROW_COUNT)
    if not data_rows:
        raise EmptyFileError(f"file has no rows below the header in row {header_row.number}")
    return data_rows


def align_cells(cells: list[str], headers: list[str]) -> list[str]:
    """Pad `cells` to the length of `headers`, join continuation cells and normalize the text."""
    aligned_cells: list[str] = []
    for cell, header in zip_longest(cells, headers, fillvalue=""):
        if header == CONTINUATION_HEADER and aligned_cells:
            aligned_cells[-1] += cell
        else:
            aligned_cells.append(cell)
    return [normalize_cell(cell) for cell in aligned_cells]


def normalize_cell(cell: str) -> str:
    return HTML_LINE_BREAK.sub("\n", normalize_text(cell)).replace("\xa0", " ").strip()
