from typing import Any
from uuid import UUID

from rest_framework.exceptions import ValidationError

from apps.imports.errors import SkipCode, SkippedEntryError
from apps.imports.limits import MAX_SAMPLE_LENGTH
from apps.imports.plan import begin_import
from apps.imports.spreadsheets.importers.base import ImportScope, RowImporter
from apps.imports.spreadsheets.importers.library_items import LibraryItemImporter
from apps.imports.spreadsheets.importers.plots import PlotImporter
from apps.imports.spreadsheets.importers.relationships import RelationshipImporter
from apps.imports.spreadsheets.importers.roles import RoleImporter
from apps.imports.spreadsheets.mapped_row import MappedRow
from apps.imports.spreadsheets.mapping import (
    Column,
    ColumnMapping,
    list_missing_fields,
    map_columns,
)
from apps.imports.spreadsheets.readers import Sheet, list_sheets
from apps.imports.spreadsheets.row_filter import RowFilter, filter_rows, list_filter_options
from apps.imports.spreadsheets.schemas import SCHEMAS
from apps.imports.spreadsheets.table import Row, Table, detect_sheet_index, read_table
from apps.imports.spreadsheets.total_rows import is_total_row
from apps.profiles.models import Profile
from apps.scenarios.models import Scenario
from apps.scenarios.services import check_role_limit

SCENARIO_IMPORTERS: dict[str, type[RowImporter]] = {
    "role": RoleImporter,
    "relationship": RelationshipImporter,
    "plot": PlotImporter,
}


def import_spreadsheet(
    profile: Profile,
    content: bytes,
    *,
    entity_type: str,
    scenario_id: UUID | None = None,
    sheet_index: int | None = None,
    column_mapping: ColumnMapping | None = None,
    row_filter: RowFilter | None = None,
    dry_run: bool = False,
) -> dict[str, Any]:
    """Import `content`, and return the values of `SpreadsheetReportSerializer`."""
    schema = SCHEMAS[entity_type]
    sheets = list_sheets(content)
    if sheet_index is None:
        sheet_index = detect_sheet_index(sheets, schema.known_header_keys)
    table = read_table(get_sheet(sheets, sheet_index), schema.known_header_keys)
    columns = map_columns(schema, table.headers, column_mapping)
    rows = filter_rows(table, row_filter)
    with begin_import(profile, dry_run=dry_run) as revision:
        importer = create_importer(ImportScope(profile, entity_type, scenario_id))
        skipped_rows = import_rows(importer, rows, columns, schema.notes_field)
        summary = importer.plan.apply_changes(revision)
        check_role_limit(profile)
    return summary | {
        "sheet_names": [sheet.name for sheet in sheets],
        "sheet_index": sheet_index,
        "columns": describe_columns(table, columns, rows),
        "field_names": list(schema.headers_by_field),
        "missing_field_names": list_missing_fields(
            schema, [column.field_name for column in columns]
        ),
        "header_row_number": table.header_row_number,
        "row_count": len(table.rows),
        "filtered_row_count": len(rows),
        "faction_count": importer.count_factions(),
        "skipped_rows": skipped_rows,
    }


def get_sheet(sheets: list[Sheet], sheet_index: int) -> Sheet:
    if sheet_index >= len(sheets):
        message = f"sheetIndex {sheet_index} is out of range for {len(sheets)} sheets."
        raise ValidationError({"sheetIndex": message})
    return sheets[sheet_index]


def create_importer(scope: ImportScope) -> RowImporter:
    needs_scenario = scope.scenario_id is not None or scope.entity_type in SCENARIO_IMPORTERS
    scenario_ids = Scenario.objects.filter_live(scope.profile).values_list("id", flat=True)
    if needs_scenario and scope.scenario_id not in scenario_ids:
        raise ValidationError({"scenarioId": f"scenarioId {scope.scenario_id} does not exist."})
    return SCENARIO_IMPORTERS.get(scope.entity_type, LibraryItemImporter)(scope)


def import_rows(
    importer: RowImporter, rows: list[Row], columns: list[Column], notes_field: str
) -> list[dict[str, Any]]:
    """Pass each row to `importer`, and return the skipped ones with their reasons."""
    skipped_rows = []
    for row in rows:
        try:
            if is_total_row(row.cells):
                raise SkippedEntryError(SkipCode.TOTAL_ROW)
            if len(row.cells) > len(columns):
                raise SkippedEntryError(SkipCode.EXTRA_CELLS)
            importer.import_row(MappedRow(columns, row.cells, notes_field))
        except SkippedEntryError as error:
            skipped_rows.append({"row_number": row.number, **error.details})
    return skipped_rows


def describe_columns(table: Table, columns: list[Column], rows: list[Row]) -> list[dict[str, Any]]:
    return [
        {
            "header": column.header[:MAX_SAMPLE_LENGTH],
            "sample_value": find_sample_value(rows, index),
            "field_name": column.field_name,
            "is_unknown": column.is_unknown,
            "filter_options": list_filter_options(table, index),
        }
        for index, column in enumerate(columns)
    ]


def find_sample_value(rows: list[Row], column_index: int) -> str:
    cells = (row.cells[column_index] for row in rows)
    return next(filter(None, cells), "")[:MAX_SAMPLE_LENGTH]
