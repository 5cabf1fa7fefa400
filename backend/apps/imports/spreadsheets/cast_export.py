"""Writes the cast of a scenario as an xlsx workbook that the role import reads back."""

import io
import re
from itertools import zip_longest

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Alignment, Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.worksheet.worksheet import Worksheet

from apps.imports.spreadsheets.importers.roles import ROLE_TEXT_ATTRIBUTES, list_faction_names
from apps.imports.spreadsheets.table import CONTINUATION_HEADER
from apps.imports.text import collapse_whitespace, normalize_text
from apps.profiles.models import Profile
from apps.scenarios.models import Faction, Role, Scenario

# The name, the factions, then ROLE_TEXT_ATTRIBUTES.
HEADERS_BY_LANGUAGE = {
    "en": "Name,Faction,Player,Brief,Goals,Secrets,Player text,Organizer notes",
    "de": "Name,Fraktion,Gespielt von,Kurzbeschreibung,Ziele,Geheimnisse,Rollentext,Orga-Notizen",
    "es": "Nombre,Facción,Intérprete,Resumen,Objetivos,Secretos,Texto de la ficha,Notas",
}
COLUMN_WIDTH = 36
CELL_ALIGNMENT = Alignment(vertical="top", wrap_text=True)

# Excel counts UTF-16 code units, and openpyxl truncates longer text without an error.
EXCEL_CELL_LENGTH = 32_767
# Excel reads _x0041_ as an escaped character, unless its underscore is escaped in turn.
ESCAPE_SEQUENCE_START = re.compile(r"_(?=x[0-9A-Fa-f]{4}_)")


def build_cast_workbook(profile: Profile, scenario: Scenario) -> bytes:
    headers = HEADERS_BY_LANGUAGE[profile.language].split(",")
    rows = read_cast_rows(profile, scenario)
    columns = [
        column
        for header, *texts in zip(headers, *rows, strict=True)
        for column in split_column(header, texts)
    ]

    workbook = Workbook()
    worksheet = workbook.worksheets[0]
    for texts in zip(*columns, strict=True):
        worksheet.append([create_text_cell(worksheet, text) for text in texts])
    for header_cell in worksheet[1]:
        header_cell.font = Font(bold=True)
    worksheet.sheet_format.defaultColWidth = COLUMN_WIDTH
    worksheet.freeze_panes = "B2"

    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def read_cast_rows(profile: Profile, scenario: Scenario) -> list[list[str]]:
    factions = Faction.objects.filter_live(profile).filter(scenario=scenario)
    faction_names_by_id = {faction.id: collapse_whitespace(faction.name) for faction in factions}
    return [
        [
            role.name,
            "\n".join(list_faction_names(role, faction_names_by_id)),
            *(getattr(role, name) for name in ROLE_TEXT_ATTRIBUTES),
        ]
        for role in Role.objects.filter_live(profile).filter(scenario=scenario).order_by("name")
    ]


def split_column(header: str, texts: list[str]) -> list[tuple[str, ...]]:
    """Return the column, followed by continuation columns for text past Excel's cell limit."""
    first_column, *other_columns = zip_longest([header], *map(split_text, texts), fillvalue="")
    return [first_column, *((CONTINUATION_HEADER, *column[1:]) for column in other_columns)]


def split_text(text: str) -> list[str]:
    text = ESCAPE_SEQUENCE_START.sub("_x005F_", normalize_text(text))
    has_surrogate_pairs = max(text, default="") > "\uffff"
    length = EXCEL_CELL_LENGTH // 2 if has_surrogate_pairs else EXCEL_CELL_LENGTH
    return [text[start : start + length] for start in range(0, len(text), length)]


def create_text_cell(worksheet: Worksheet, text: str) -> Cell:
    cell = WriteOnlyCell(worksheet, text)
    # openpyxl types a value such as "=Win the vote" as a formula.
    cell.data_type = "s"
    cell.number_format = FORMAT_TEXT
    cell.alignment = CELL_ALIGNMENT
    return cell
