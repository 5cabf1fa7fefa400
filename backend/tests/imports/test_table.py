import datetime
import zipfile

import pytest

from apps.common.errors import ApiError
from apps.imports.spreadsheets.readers import list_sheets
from apps.imports.spreadsheets.table import read_table
from tests.imports.uploads import build_workbook, build_zip


def read_cells(content):
    [sheet] = list_sheets(content.encode() if isinstance(content, str) else content)
    table = read_table(sheet, {"name", "goals"})
    return [table.headers, *(row.cells for row in table.rows)]


def read_error(content):
    with pytest.raises(ApiError) as error_info:
        read_cells(content)
    return {"code": error_info.value.code, **error_info.value.extra_fields}


CLEAN_TEXT = "Name,Goals\nBegoña Weiß,Pay 40 €\nOren,Win\n"
SAVED_FORMS = {
    "semicolons": CLEAN_TEXT.replace(",", ";"),
    "tabs": CLEAN_TEXT.replace(",", "\t"),
    "spaces around cells": CLEAN_TEXT.replace(",", " , "),
    "no-break spaces": CLEAN_TEXT.replace(" ", "\xa0"),
    "CRLF": CLEAN_TEXT.replace("\n", "\r\n"),
    "CR": CLEAN_TEXT.replace("\n", "\r"),
    "trailing delimiters": CLEAN_TEXT.replace("\n", ",\n"),
    "empty rows": CLEAN_TEXT.replace("\n", "\n,\n\n"),
    "decomposed accents": CLEAN_TEXT.replace("ñ", "n\u0303"),
    "NUL": CLEAN_TEXT.replace("Win", "Win\0"),
    "repeated header row": CLEAN_TEXT.replace("Oren", "Name,Goals\nOren"),
    "title rows": f"Cast list,\nExported,Monday\n\n{CLEAN_TEXT}",
    "code fence": f"```csv\n{CLEAN_TEXT}```\n",
    "byte order mark": CLEAN_TEXT.encode("utf-8-sig"),
    "UTF-16": CLEAN_TEXT.encode("utf-16"),
    "Windows-1252": CLEAN_TEXT.encode("cp1252"),
    "xlsx": build_workbook(line.split(",") for line in CLEAN_TEXT.splitlines()),
}


@pytest.mark.parametrize("content", SAVED_FORMS.values(), ids=SAVED_FORMS)
def test_saved_form_reads_like_the_clean_file(content):
    assert read_cells(content) == [["Name", "Goals"], ["Begoña Weiß", "Pay 40 €"], ["Oren", "Win"]]


@pytest.mark.parametrize(
    ("cell", "encoding"), [("✓ ✓ ✗", "utf-8"), ("✓ ✓ ✗", "utf-8-sig"), ("„ß“ – …", "cp1252")]
)
def test_symbols_do_not_change_the_detected_encoding(cell, encoding):
    assert read_cells(f"Name,Goals\nZoë,{cell}".encode(encoding))[1] == ["Zoë", cell]


@pytest.mark.parametrize("cell", ['"Win\r\nFlee"', "Win<br>Flee", "Win<BR />Flee"])
def test_cell_keeps_its_line_break(cell):
    assert read_cells(f"Name,Goals\nOren,{cell}")[1] == ["Oren", "Win\nFlee"]


def test_single_column_is_read():
    assert read_cells("Name\nEdda Thorne\nOren") == [["Name"], ["Edda Thorne"], ["Oren"]]


def test_short_row_is_padded():
    assert read_cells("Name,Goals\nEdda,Win\nOren")[2] == ["Oren", ""]


def test_row_numbers_count_empty_rows_but_not_line_breaks_in_cells():
    [sheet] = list_sheets(b'Cast\nName,Goals\nEdda,"Win\nFlee"\n\nOren,Win')
    table = read_table(sheet, {"name"})
    assert [row.number for row in table.rows] == [3, 5]


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [(True, "TRUE"), (42, "42"), (0.1 + 0.2, "0.3"), (datetime.date(2027, 5, 1), "2027-05-01")],
)
def test_typed_workbook_cell_reads_as_text(value, expected_text):
    assert read_cells(build_workbook([["Name"], [value]]))[1] == [expected_text]


def test_5000_rows_are_accepted():
    assert len(read_cells("Name\n" + "Oren\n" * 5000)) == 5001


def test_5001_rows_are_refused_with_the_limit():
    assert read_error("Name\n" + "Oren\n" * 5001) == {"code": "too_many_rows", "limit": 5000}


def test_201_columns_are_refused_with_the_limit():
    assert read_error("a," * 201) == {"code": "too_many_columns", "limit": 200}


def test_workbook_that_expands_past_the_limit_is_refused():
    content = build_zip({"xl/sharedStrings.xml": bytes(101 * 1024 * 1024)})
    assert read_error(content) == {"code": "archive_too_large", "limit": 100}


def test_unclosed_quote_is_refused_with_its_row_number():
    content = 'Name,Goals\nEdda,"Win\nOren,Flee'
    assert read_error(content) == {"code": "invalid_quoting", "rowNumber": 2}


@pytest.mark.parametrize("content", ["", " \n,,\n", "Name,Goals\n"])
def test_file_without_data_rows_is_refused(content):
    assert read_error(content) == {"code": "empty_file"}


UNREADABLE_FILES = {
    "binary": bytes(range(256)) * 8,
    "truncated workbook": build_workbook([["Name"], ["Oren"]])[:-50],
    "other zip archive": build_zip({"content.xml": "<document/>"}),
    "bzip2": build_zip({"xl/workbook.xml": ""}, zipfile.ZIP_BZIP2),
}


@pytest.mark.parametrize("content", UNREADABLE_FILES.values(), ids=UNREADABLE_FILES)
def test_unreadable_file_is_refused(content):
    assert read_error(content) == {"code": "unreadable_file"}
