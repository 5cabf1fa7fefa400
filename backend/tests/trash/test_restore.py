from itertools import permutations
from unittest.mock import ANY
from uuid import uuid4

import pytest

from tests.client import read_error
from tests.sample_records import ENTITY_TYPES, describe_content


def post_restore(client, record):
    return client.post(f"/trash/{record['id']}/restore")


def test_trash_lists_deleted_records_newest_first_without_dependants(api_client, records):
    relationship, scenario = records["relationships"], records["scenarios"]
    api_client.delete_record("relationships", relationship)
    api_client.delete_record("scenarios", scenario)

    assert api_client.get("/trash").json()["results"] == [
        {"id": scenario["id"], "entityType": "scenarios", "title": "Border Feud", "deletedAt": ANY},
        {
            "id": relationship["id"],
            "entityType": "relationships",
            "title": "Edda → Mara",
            "deletedAt": ANY,
        },
    ]


@pytest.mark.parametrize("entity_type", ENTITY_TYPES)
def test_restore_undoes_the_delete(api_client, records, entity_type):
    original_content = describe_content(api_client.export_records())
    api_client.delete_record(entity_type, records[entity_type])

    api_client.restore_record(records[entity_type])

    assert describe_content(api_client.export_records()) == original_content
    assert api_client.list_trash_titles() == []


def test_role_that_joined_another_faction_stays_there(api_client, records):
    api_client.delete_record("factions", records["factions"])
    faction = api_client.create_record(
        "factions", scenarioId=records["scenarios"]["id"], name="Hill"
    )
    role = api_client.update_record("roles", records["roles"], factionId=faction["id"])

    api_client.restore_record(records["factions"])

    assert api_client.read_record("roles", role) == role


def test_role_is_unassigned_until_its_faction_is_restored_too(api_client, records):
    role, faction = records["roles"], records["factions"]
    api_client.delete_record("roles", role)
    api_client.delete_record("factions", faction)

    api_client.restore_record(role)
    assert api_client.read_record("roles", role)["factionId"] is None

    api_client.restore_record(faction)
    assert api_client.read_record("roles", role)["factionId"] == faction["id"]


@pytest.mark.parametrize(("first_type", "last_type"), [("roles", "plots"), ("plots", "roles")])
def test_dependant_returns_with_its_last_deleted_parent(api_client, records, first_type, last_type):
    api_client.delete_record("roles", records["roles"])
    api_client.delete_record("plots", records["plots"])

    api_client.restore_record(records[first_type])
    assert api_client.list_records("plotParts") == []

    api_client.restore_record(records[last_type])
    assert api_client.list_records("plotParts") == [records["plotParts"]]


@pytest.mark.parametrize("restore_order", ["".join(titles) for titles in permutations("ABD")])
def test_adventures_return_to_their_index_in_any_restore_order(api_client, restore_order):
    adventures = {title: api_client.create_record("adventures", title=title) for title in "ABCD"}
    adventure_ids = [adventure["id"] for adventure in adventures.values()]
    campaign = api_client.create_record("campaigns", title="Crown", adventureOrder=adventure_ids)
    for title in "ADB":
        api_client.delete_record("adventures", adventures[title])

    for title in restore_order:
        api_client.restore_record(adventures[title])

    assert api_client.read_record("campaigns", campaign)["adventureOrder"] == adventure_ids


def test_record_deleted_before_its_parent_stays_in_the_trash(api_client, records):
    api_client.delete_record("roles", records["roles"])
    api_client.delete_record("scenarios", records["scenarios"])

    api_client.restore_record(records["scenarios"])

    assert api_client.list_records("roles") == []
    assert api_client.list_trash_titles() == ["Edda"]


def test_restore_below_a_deleted_parent_returns_409(api_client, records):
    api_client.delete_record("roles", records["roles"])
    api_client.delete_record("scenarios", records["scenarios"])

    assert read_error(post_restore(api_client, records["roles"])) == (409, "parent_deleted")


def test_restore_of_a_pair_that_exists_again_returns_409(api_client, records):
    api_client.delete_record("plotParts", records["plotParts"])
    api_client.create_record("plotParts", **records["plotParts"] | {"id": uuid4()})

    assert read_error(post_restore(api_client, records["plotParts"])) == (409, "duplicate_record")


def test_dependant_whose_pair_exists_again_does_not_return(api_client, records):
    adventure = records["adventures"]
    link = api_client.update_record(
        "links", records["links"], targetType="adventure", targetId=adventure["id"]
    )
    api_client.delete_record("campaigns", records["campaigns"], deleteAdventures="true")
    api_client.import_records({"adventures": [adventure]})
    new_link = api_client.create_record("links", **link | {"id": uuid4()})

    api_client.restore_record(records["campaigns"])

    assert api_client.list_records("links") == [new_link]


def test_another_profile_cannot_restore(api_client, other_client, records):
    api_client.delete_record("roles", records["roles"])

    assert read_error(post_restore(other_client, records["roles"])) == (404, "not_found")
