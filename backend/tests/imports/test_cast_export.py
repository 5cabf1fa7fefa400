import io

import openpyxl
import pytest


@pytest.fixture
def export_cast(api_client, scenario):
    return lambda: api_client.get(f"/scenarios/{scenario['id']}/spreadsheet").content


def test_formula_is_exported_as_text(create_role, export_cast):
    create_role("=Win the vote")
    cell = openpyxl.load_workbook(io.BytesIO(export_cast())).active["A2"]
    assert (cell.value, cell.data_type, cell.number_format) == ("=Win the vote", "s", "@")


@pytest.mark.parametrize(
    "text", ["=Win the vote", "007", "#N/A", " Win\r\n", "a<br>b", "_x0041_", "a\x07b\uffff"]
)
def test_importing_the_export_changes_nothing(create_role, export_cast, import_table, text):
    create_role("Edda", goals=text, organizerNotes=text)
    assert import_table(export_cast())["unchangedCount"] == 1


@pytest.mark.parametrize("name", ["Smith, Jones; Sons", "None"])
def test_faction_name_survives_export_and_import(
    api_client, scenario, create_role, export_cast, import_table, name
):
    faction = api_client.create_record("factions", scenarioId=scenario["id"], name=name)
    create_role("Edda", additionalFactionIds=[faction["id"]])
    assert import_table(export_cast())["unchangedCount"] == 1


@pytest.mark.parametrize("text", ["word " * 9_000 + "end", "🎲" * 40_000], ids=["words", "emoji"])
def test_text_past_the_excel_cell_limit_is_restored(
    api_client, create_role, export_cast, import_table, list_values, text
):
    role = create_role("Edda", playerText=text)
    content = export_cast()
    api_client.delete_record("roles", role)
    import_table(content)
    assert list_values("roles", "playerText") == [text]


@pytest.mark.parametrize("language", ["en", "de", "es"])
def test_exported_headers_map_to_their_fields(
    api_client, create_role, export_cast, import_table, language
):
    api_client.put("/me", {"language": language})
    create_role("Edda")
    assert [column["fieldName"] for column in import_table(export_cast())["columns"]] == [
        "name",
        "faction",
        "playerName",
        "brief",
        "goals",
        "secrets",
        "playerText",
        "organizerNotes",
    ]


def test_empty_cast_exports_only_the_header_row(export_cast):
    assert openpyxl.load_workbook(io.BytesIO(export_cast())).active.dimensions == "A1:H1"


def test_cast_of_another_profile_is_not_found(other_client, scenario):
    assert other_client.get(f"/scenarios/{scenario['id']}/spreadsheet").status_code == 404
