import pytest

from tests.client import list_invalid_fields
from tests.sample_records import create_sample_records


@pytest.fixture
def roles(api_client, records):
    """Edda of the River Clan, and the unassigned Finn."""
    finn = api_client.create_record("roles", scenarioId=records["scenarios"]["id"], name="Finn")
    return [records["roles"], finn]


def post_selection(client, action, roles, **values):
    return client.post(f"/roles/{action}", {"roleIds": [role["id"] for role in roles], **values})


def list_faction_ids(client):
    return [role["factionId"] for role in client.list_records("roles")]


def test_bulk_move_sets_the_faction_of_every_role(api_client, records, roles):
    faction_id = records["factions"]["id"]

    post_selection(api_client, "bulk-move", roles, factionId=faction_id)

    assert list_faction_ids(api_client) == [faction_id, faction_id]


def test_bulk_move_to_null_unassigns(api_client, roles):
    post_selection(api_client, "bulk-move", roles, factionId=None)

    assert list_faction_ids(api_client) == [None, None]


def test_bulk_move_to_a_faction_of_another_scenario_is_refused(api_client, roles):
    faction = create_sample_records(api_client)["factions"]

    response = post_selection(api_client, "bulk-move", roles, factionId=faction["id"])

    assert list_invalid_fields(response) == ["factionId"]


@pytest.mark.parametrize("action", ["bulk-move", "bulk-delete"])
def test_roles_of_another_profile_are_refused(other_client, roles, action):
    response = post_selection(other_client, action, roles, factionId=None)

    assert list_invalid_fields(response) == ["roleIds"]


def test_bulk_delete_gives_each_role_a_trash_entry(api_client, roles):
    post_selection(api_client, "bulk-delete", roles)

    assert sorted(api_client.list_trash_titles()) == ["Edda", "Finn"]


def test_one_role_of_a_bulk_delete_returns_with_its_dependants(api_client, records, roles):
    post_selection(api_client, "bulk-delete", roles)

    api_client.restore_record(records["roles"])

    assert api_client.export_records() == {key: [record] for key, record in records.items()}
