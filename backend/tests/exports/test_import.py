from uuid import uuid4, uuid5

import pytest

from apps.scenarios.models import Role
from tests.sample_records import ENTITY_TYPES, create_sample_records, describe_content

FUTURE_TIMESTAMP = "2999-01-01T00:00:00.000Z"


def test_export_of_an_import_has_the_same_content_and_order(api_client, other_client, records):
    create_sample_records(api_client)
    backup = api_client.export_records()

    assert other_client.import_records(backup) == {"createdCount": 22}

    assert describe_content(other_client.export_records()) == describe_content(backup)
    assert api_client.export_records() == backup


def test_records_with_one_creation_time_keep_the_order_of_the_file(api_client):
    api_client.import_records({"scenarios": [{"id": uuid4(), "title": t} for t in "QWERTYUIOP"]})

    titles = [scenario["title"] for scenario in api_client.export_records()["scenarios"]]
    assert "".join(titles) == "QWERTYUIOP"


def test_record_gets_a_derived_id_and_the_timestamps_of_the_file(other_client, records):
    scenario = records["scenarios"]

    other_client.import_records({"scenarios": [scenario]})

    derived_id = str(uuid5(other_client.profile.id, scenario["id"]))
    assert other_client.list_records("scenarios") == [scenario | {"id": derived_id}]


def test_second_import_adds_nothing(api_client, other_client, records):
    other_client.import_records(api_client.export_records())

    assert other_client.import_records(api_client.export_records()) == {"skippedCount": 11}


def test_import_of_the_own_export_adds_nothing(api_client, records):
    assert api_client.import_records(api_client.export_records()) == {"skippedCount": 11}


def test_newer_record_overwrites_the_stored_one(api_client, records):
    role = records["roles"] | {"goals": "From the file", "updatedAt": FUTURE_TIMESTAMP}

    assert api_client.import_records({"roles": [role]}) == {"updatedCount": 1}

    assert api_client.list_records("roles") == [role]


def test_older_record_does_not_overwrite_the_stored_one(api_client, records):
    role = api_client.update_record("roles", records["roles"], goals="Written later")

    api_client.import_records({"roles": [records["roles"]]})

    assert api_client.list_records("roles") == [role]


def test_newer_record_cannot_move_to_another_scenario(api_client, records):
    scenario = api_client.create_record("scenarios", title="Other")
    plot = records["plots"] | {"scenarioId": scenario["id"], "updatedAt": FUTURE_TIMESTAMP}

    assert api_client.import_records({"plots": [plot]}) == {"skippedCount": 1}


@pytest.mark.parametrize("entity_type", ENTITY_TYPES)
def test_deleted_record_is_restored_with_its_references(api_client, records, entity_type):
    backup = api_client.export_records()
    api_client.delete_record(entity_type, records[entity_type])

    api_client.import_records(backup)

    assert describe_content(api_client.export_records()) == describe_content(backup)
    assert api_client.list_trash_titles() == []


def test_restored_record_keeps_text_that_is_newer_than_the_file(api_client, records):
    role = api_client.update_record("roles", records["roles"], goals="Written later")
    api_client.delete_record("roles", role)

    assert api_client.import_records({"roles": [records["roles"]]}) == {"updatedCount": 1}

    assert api_client.list_records("roles") == [role]


def test_newer_role_is_imported_although_its_faction_is_restored_first(api_client, records):
    api_client.delete_record("factions", records["factions"])
    Role.objects.update(updated_at="2001-01-01T00:00:00Z")
    role = records["roles"] | {"goals": "From the file", "updatedAt": "2002-01-01T00:00:00.000Z"}

    api_client.import_records({"factions": [records["factions"]], "roles": [role]})

    assert api_client.list_records("roles") == [role]


def test_purged_records_are_created_again(api_client, records):
    backup = api_client.export_records()
    api_client.delete_record("scenarios", records["scenarios"])
    api_client.delete("/trash")

    assert api_client.import_records(backup) == {"createdCount": 8, "skippedCount": 3}


@pytest.mark.parametrize(
    ("missing_type", "entity_type", "field_name", "expected_value"),
    [
        ("factions", "roles", "factionId", None),
        ("campaigns", "adventures", "kind", "oneshot"),
        ("adventures", "campaigns", "adventureOrder", []),
    ],
)
def test_unresolved_optional_reference_is_cleared(
    api_client, other_client, records, missing_type, entity_type, field_name, expected_value
):
    backup = api_client.export_records()
    del backup[missing_type]

    other_client.import_records(backup)

    assert other_client.list_records(entity_type)[0][field_name] == expected_value


def test_orphans_are_skipped(api_client, other_client, records):
    backup = api_client.export_records() | {"scenarios": []}

    assert other_client.import_records(backup) == {"createdCount": 3, "skippedCount": 7}


def test_duplicate_pair_is_skipped(api_client, other_client, records):
    backup = api_client.export_records()
    backup["links"].append(records["links"] | {"id": uuid4()})

    assert other_client.import_records(backup) == {"createdCount": 11, "skippedCount": 1}


def test_repeated_id_is_skipped(other_client, records):
    result = other_client.import_records({"scenarios": [records["scenarios"]] * 2})

    assert result == {"createdCount": 1, "skippedCount": 1}
