import pytest

from tests.imports.uploads import build_workbook, post_spreadsheet


@pytest.mark.parametrize(
    "content",
    ["last_name,first_name\nRuiz,Ana", "Nombre,Apellidos\nAna,Ruiz", "Name,Vorname\nRuiz,Ana"],
)
def test_first_and_last_name_are_joined(import_table, list_values, content):
    import_table(content)
    assert list_values("roles", "name") == ["Ana Ruiz"]


def test_unknown_columns_follow_the_notes_under_their_headers(import_table, list_values):
    import_table("Name,Costume,Notes,Props\nEdda,Cloak,Late,Key<br>Map")
    assert list_values("roles", "organizerNotes") == [
        "Late\n\n**Costume:** Cloak\n\n**Props:**\nKey\nMap"
    ]


def test_columns_with_the_same_header_are_both_kept(import_table, list_values):
    import_table("Name,Goal,Goal\nEdda,Win,Flee")
    assert list_values("roles", "goals") == ["Win\n\n**Goal:** Flee"]


def test_factions_match_without_case_and_outer_spaces(import_table, list_values):
    import_table("Name,Faction\nEdda,River Clan\nBram,river clan \n")
    assert list_values("factions", "name") == ["River Clan"]


def test_first_faction_of_a_cell_is_the_main_one(api_client, import_table):
    import_table('Name,Faction\nEdda,"River Clan, Abbey"')
    ids = {faction["name"]: faction["id"] for faction in api_client.list_records("factions")}
    [role] = api_client.list_records("roles")
    assert (role["factionId"], role["additionalFactionIds"]) == (ids["River Clan"], [ids["Abbey"]])


@pytest.mark.parametrize("cell", ["None", "-", "keine"])
def test_placeholder_gives_no_faction(import_table, list_values, cell):
    import_table(f"Name,Faction\nEdda,{cell}")
    assert list_values("roles", "factionId") == [None]


def test_new_factions_get_different_colours(import_table, list_values):
    import_table("Name,Faction\nEdda,River Clan\nOren,Hill Clan")
    assert list_values("factions", "colour") == ["#58A6D6", "#7DB86B"]


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        (",Abbey,Win", "missing_name"),
        ("EDDA,Abbey,Win", "duplicate_name"),
        ("Oren,Abbey,Win,Flee", "extra_cells"),
        ("Total,,42", "total_row"),
        ("Summe: 42 Rollen,,", "total_row"),
        ("TOTAL personajes:,42,€120", "total_row"),
        pytest.param(f"{'O' * 81},Abbey,Win", "too_long", id="long name"),
        pytest.param(f"Oren,{'A' * 81},Win", "too_long", id="long faction"),
        pytest.param(f"Oren,Abbey,{'Win ' * 50_000}", "too_long", id="long text"),
    ],
)
def test_invalid_row_is_reported_by_number(import_table, row, expected_code):
    [skipped_row] = import_table(f"Name,Faction,Goals\nEdda,,Win\n{row}")["skippedRows"]
    assert (skipped_row["rowNumber"], skipped_row["code"]) == (3, expected_code)


def test_skipped_row_creates_no_faction(import_table, list_values):
    import_table(f"Name,Faction\n{'O' * 81},Abbey")
    assert list_values("factions", "name") == []


def test_column_mapping_replaces_the_proposal(api_client, import_table):
    import_table("Who,Wish,Shoes\nEdda,Win,38", columnMapping=["name", "goals", None])
    [role] = api_client.list_records("roles")
    assert (role["name"], role["goals"], role["organizerNotes"]) == ("Edda", "Win", "")


def test_row_filter_keeps_rows_with_the_chosen_values(import_table, list_values):
    content = "Name,Cast\nEdda,yes\nOren,no\nBram,YES\nWren,"
    import_table(content, rowFilter={"columnIndex": 1, "values": ["yes", ""]})
    assert list_values("roles", "name") == ["Bram", "Edda", "Wren"]


def test_sheet_with_known_headers_is_read(import_table, list_values):
    import_table(build_workbook([["Read me"], ["Ask Jo"]], [["Name"], ["Edda"]]))
    assert list_values("roles", "name") == ["Edda"]


def test_sheet_index_selects_the_sheet(import_table, list_values):
    import_table(build_workbook([["Name"], ["Edda"]], [["Name"], ["Oren"]]), sheetIndex=1)
    assert list_values("roles", "name") == ["Oren"]


def test_preview_describes_each_column(import_table):
    assert import_table("Name,Cast\nEdda,yes\nOren,no\nBram,YES", dryRun=True)["columns"][1] == {
        "header": "Cast",
        "sampleValue": "yes",
        "fieldName": "organizerNotes",
        "isUnknown": True,
        "filterOptions": [{"value": "yes", "rowCount": 2}, {"value": "no", "rowCount": 1}],
    }


def test_preview_names_a_required_field_without_a_column(import_table):
    assert import_table("Who,Wish\nEdda,Win", dryRun=True)["missingFieldNames"] == ["name"]


def test_dry_run_counts_records_without_saving_them(import_table, list_values):
    assert import_table("Name,Faction\nEdda,Abbey", dryRun=True)["createdCount"] == 1
    assert list_values("roles", "name") + list_values("factions", "name") == []


def test_import_past_the_role_limit_saves_nothing(import_table, list_values, monkeypatch):
    monkeypatch.setattr("apps.scenarios.services.MAX_ROLES_PER_SCENARIO", 1)
    assert import_table("Name,Faction\nEdda,Abbey\nOren,Abbey")["code"] == "role_limit_reached"
    assert list_values("roles", "name") + list_values("factions", "name") == []


@pytest.mark.parametrize(
    ("option_name", "value"),
    [
        ("columnMapping", "[not json"),
        ("columnMapping", ["name", "goals"]),
        ("columnMapping", ["ownerId"]),
        ("rowFilter", {"columnIndex": 1, "values": []}),
        ("rowFilter", [1]),
        ("sheetIndex", 1),
    ],
)
def test_invalid_option_is_a_field_error(import_table, option_name, value):
    assert list(import_table("Name\nEdda", **{option_name: value})["fieldErrors"])[0].startswith(
        option_name
    )


def test_scenario_of_another_profile_is_refused(other_client, scenario):
    response = post_spreadsheet(
        other_client, "Name\nEdda", entityType="role", scenarioId=scenario["id"]
    )
    assert list(response.json()["fieldErrors"]) == ["scenarioId"]


def test_roles_without_a_scenario_are_refused(api_client):
    response = post_spreadsheet(api_client, "Name\nEdda", entityType="role")
    assert list(response.json()["fieldErrors"]) == ["scenarioId"]


def test_upload_past_20_megabytes_is_refused(import_table):
    assert import_table(bytes(21 * 1024 * 1024))["code"] == "payload_too_large"


@pytest.mark.parametrize("row", ["Total Eclipse,42", "Total,Count the votes"])
def test_row_that_only_resembles_a_total_is_imported(import_table, row):
    assert import_table(f"Name,Goals\n{row}")["createdCount"] == 1
