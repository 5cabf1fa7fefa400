import pytest

from apps.imports.spreadsheets.mapping import map_columns
from apps.imports.spreadsheets.schemas import SCHEMAS


def propose_fields(entity_type, headers):
    return [column.field_name for column in map_columns(SCHEMAS[entity_type], headers, None)]


@pytest.mark.parametrize(
    "header", ["Player text", "PLAYER_TEXT", "playerText", "Rollen-Text", "Texto de la ficha"]
)
def test_header_is_recognized_in_any_language_case_and_separator(header):
    assert propose_fields("role", [header]) == ["playerText"]


def test_larpmanager_character_headers_are_recognized():
    headers = ["Name", "Presentation", "Text", "Faction"]
    assert propose_fields("role", headers) == ["name", "brief", "playerText", "faction"]


@pytest.mark.parametrize("text_header", ["text", "Player text"])
def test_relationship_text_is_proposed_for_the_organizer_notes(text_header):
    headers = ["source", "target", text_header]
    assert propose_fields("relationship", headers) == ["source", "target", "organizerNotes"]


def test_role_column_is_the_name_without_a_name_column():
    assert propose_fields("role", ["Role", "Player"]) == ["name", "playerName"]


@pytest.mark.parametrize("name_headers", [["Name"], ["first_name", "last_name"]])
def test_role_column_goes_into_the_notes_beside_a_name_column(name_headers):
    assert propose_fields("role", ["Role", *name_headers])[0] == "organizerNotes"


def test_name_parts_go_into_the_notes_beside_a_full_name():
    headers = ["Character name", "Last name"]
    assert propose_fields("role", headers) == ["name", "organizerNotes"]


def test_title_of_an_npc_goes_into_the_body_beside_a_name():
    assert propose_fields("npc", ["Title", "First name"]) == ["body", "firstName"]


def test_second_name_column_goes_into_the_notes():
    assert propose_fields("role", ["Name", "Name"]) == ["name", "organizerNotes"]
