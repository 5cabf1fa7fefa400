from unittest.mock import ANY

import pytest

from tests.client import build_path, list_invalid_fields

SCENE_OF_50_000 = {"title": "", "body": "x" * 50_000}

# Entity type, field, the value at the limit, a value past it.
LIMITS = [
    ("scenarios", "title", "🐉" * 120, "🐉" * 121),
    ("scenarios", "title", "x", "  "),
    ("scenarios", "premise", "🐉" * 50_000, "x" * 50_001),
    ("scenarios", "playerCount", 2_000, 2_001),
    ("scenarios", "playerCount", 0, -1),
    ("factions", "colour", "#a1B2c3", "red"),
    ("roles", "name", "x" * 80, "x" * 81),
    ("roles", "playerName", "x" * 80, "x" * 81),
    ("libraryItems", "tags", ["x"] * 20, ["x"] * 21),
    ("libraryItems", "aliases", ["x" * 40], ["x" * 41]),
    ("adventures", "scenes", [{"title": "", "body": ""}] * 200, [{}] * 201),
    ("adventures", "scenes", [SCENE_OF_50_000] * 10, [SCENE_OF_50_000] * 10 + [{"body": "x"}]),
    ("scheduleEntries", "startOffsetMinutes", 2**31 - 1, 2**31),
]


@pytest.mark.parametrize(
    ("entity_type", "field_name", "valid_value", "invalid_value"),
    LIMITS,
    ids=[f"{entity_type}.{field_name}" for entity_type, field_name, *_ in LIMITS],
)
def test_field_accepts_values_up_to_its_limit(
    api_client, records, entity_type, field_name, valid_value, invalid_value
):
    record = records[entity_type]
    path = build_path(entity_type, record)

    assert api_client.put(path, record | {field_name: invalid_value}).status_code == 400
    assert (
        api_client.put(path, record | {field_name: valid_value}).json()[field_name] == valid_value
    )


def test_optional_fields_default_to_empty_values(api_client):
    assert api_client.create_record("libraryItems", type="npc", title="Mara") == {
        "id": ANY,
        "type": "npc",
        "title": "Mara",
        "body": "",
        "tags": [],
        "aliases": [],
        "aiGenerated": False,
        "createdAt": ANY,
        "updatedAt": ANY,
    }


def test_title_is_trimmed_and_text_is_stored_as_sent(api_client):
    api_client.create_record("scenarios", title=" Feud ", premise="  indented\r\n")

    [scenario] = api_client.list_records("scenarios")
    assert (scenario["title"], scenario["premise"]) == ("Feud", "  indented\r\n")


def test_put_keeps_an_omitted_field(api_client):
    scenario = api_client.create_record("scenarios", title="Feud", premise="Two clans")
    del scenario["premise"]

    response = api_client.put(build_path("scenarios", scenario), scenario)

    assert response.json()["premise"] == "Two clans"


def test_put_ignores_the_id_in_the_body(api_client):
    first = api_client.create_record("scenarios", title="First")
    second = api_client.create_record("scenarios", title="Second")

    api_client.update_record("scenarios", first, id=second["id"])

    assert api_client.read_record("scenarios", second)["title"] == "Second"


def test_nul_in_a_scene_returns_400(api_client):
    response = api_client.post("/adventures", {"title": "Low Water", "scenes": [{"body": "\0"}]})

    assert list_invalid_fields(response) == ["scenes.0.body"]
