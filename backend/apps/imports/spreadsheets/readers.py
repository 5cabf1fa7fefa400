"""Reads the rows of a CSV, TSV or xlsx file as text, one row at a time."""

import csv
import datetime
import io
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial
from typing import Any
from xml.etree.ElementTree import ParseError

import clevercsv
import openpyxl
from openpyxl.utils.escape import unescape

from apps.imports.archives import ARCHIVE_ERRORS, open_archive
from apps.imports.errors import InvalidQuotingError, UnreadableFileError
from apps.imports.limits import MAX_UPLOAD_BYTES
from apps.imports.text import decode_text

ZIP_SIGNATURE = b"PK\x03\x04"
DELIMITERS = [",", ";", "\t"]
DIALECT_SAMPLE_LENGTH = 20_000

# openpyxl has no exception type for a corrupt workbook.
WORKBOOK_ERRORS = (*ARCHIVE_ERRORS, ParseError, LookupError, OSError, TypeError)

# An over-long cell skips its row; with the default limit it would fail the whole file.
csv.field_size_limit(MAX_UPLOAD_BYTES)


@dataclass(frozen=True)
class Sheet:
    name: str
    read_rows: Callable[[], Iterator[list[str]]]


def list_sheets(content: bytes) -> list[Sheet]:
    """Return the visible worksheets of a workbook, or one unnamed sheet for a text file."""
    if not content.startswith(ZIP_SIGNATURE):
        return [Sheet("", partial(read_delimited_rows, decode_text(content)))]
    with translate_workbook_errors(), open_archive(content):
        # With `data_only`, a formula gives its stored result.
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    worksheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    if not worksheets:
        raise UnreadableFileError("workbook has no visible worksheet")
    return [Sheet(sheet.title, partial(read_worksheet_rows, sheet)) for sheet in worksheets]


def read_delimited_rows(text: str) -> Iterator[list[str]]:
    dialect = clevercsv.Detector().detect(text[:DIALECT_SAMPLE_LENGTH], delimiters=DELIMITERS)
    if dialect is None:
        raise UnreadableFileError(f"file has no consistent delimiter among {DELIMITERS}")
    # The dialect of a single column has an empty delimiter, which csv.reader rejects.
    delimiter = dialect.delimiter or "\t"
    # Without `strict`, an unclosed quote turns the rest of the file into one cell.
    reader = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 1
    try:
        for cells in reader:
            yield cells
            row_number += 1
    except csv.Error as error:
        raise InvalidQuotingError(row_number) from error


def read_worksheet_rows(worksheet: Any) -> Iterator[list[str]]:
    # Some programs store wrong dimensions, which would hide rows and columns.
    worksheet.reset_dimensions()
    with translate_workbook_errors():
        for values in worksheet.iter_rows(values_only=True):
            yield [format_cell_value(value) for value in values]


@contextmanager
def translate_workbook_errors() -> Iterator[None]:
    try:
        yield
    except WORKBOOK_ERRORS as error:
        raise UnreadableFileError(f"file is not a valid xlsx workbook: {error}") from error


def format_cell_value(value: object) -> str:
    match value:
        case None:
            return ""
        case bool():
            return str(value).upper()
        case float():
            return f"{value:.15g}"
        case datetime.datetime(hour=0, minute=0, second=0):
            return value.date().isoformat()
        case _:
            return unescape(str(value))
