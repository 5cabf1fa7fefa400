from uuid import uuid4

import pytest

from tests.client import build_path, list_invalid_fields, read_error
from tests.sample_records import create_sample_records


@pytest.fixture
def put_sample(api_client, records):
    def put(entity_type, **changes):
        record = records[entity_type]
        return api_client.put(build_path(entity_type, record), record | changes)

    return put


@pytest.mark.parametrize(
    ("entity_type", "field_name", "target_type"),
    [
        ("factions", "scenarioId", "scenarios"),
        ("roles", "factionId", "factions"),
        ("relationships", "sourceRoleId", "roles"),
        ("plotParts", "roleId", "roles"),
        ("scheduleEntries", "plotId", "plots"),
    ],
)
def test_reference_into_another_scenario_is_refused(
    api_client, put_sample, entity_type, field_name, target_type
):
    target = create_sample_records(api_client)[target_type]

    response = put_sample(entity_type, **{field_name: target["id"]})

    assert list_invalid_fields(response) == [field_name]


def test_reference_to_a_deleted_record_is_refused(api_client, records):
    api_client.delete_record("factions", records["factions"])

    response = api_client.post("/roles", records["roles"] | {"id": uuid4()})

    assert list_invalid_fields(response) == ["factionId"]


def test_main_faction_is_not_also_an_additional_faction(put_sample, records):
    response = put_sample("roles", additionalFactionIds=[records["factions"]["id"]])

    assert response.json()["additionalFactionIds"] == []


@pytest.mark.parametrize("entity_type", ["links", "relationships", "plotParts"])
def test_pair_is_unique_among_live_records(api_client, records, entity_type):
    duplicate = records[entity_type] | {"id": uuid4()}
    assert api_client.post(build_path(entity_type), duplicate).status_code == 400

    api_client.delete_record(entity_type, records[entity_type])

    assert api_client.post(build_path(entity_type), duplicate).status_code == 201


@pytest.mark.parametrize("changes", [{"targetNpcId": None}, {"targetRoleId": uuid4()}])
def test_relationship_needs_exactly_one_target(put_sample, changes):
    assert put_sample("relationships", **changes).json()["fieldErrors"] == {
        "targetRoleId": ["Exactly one of targetRoleId and targetNpcId must be set."]
    }


def test_relationship_of_a_role_to_itself_is_refused(put_sample, records):
    response = put_sample("relationships", targetNpcId=None, targetRoleId=records["roles"]["id"])

    assert list_invalid_fields(response) == ["targetRoleId"]


def test_relationship_to_a_location_is_refused(api_client, put_sample):
    location = api_client.create_record("libraryItems", type="location", title="The Old Mill")

    response = put_sample("relationships", targetNpcId=location["id"])

    assert list_invalid_fields(response) == ["targetNpcId"]


def test_relationship_stays_editable_after_its_npc_changed_type(put_sample):
    put_sample("libraryItems", type="handout")

    assert put_sample("relationships", playerText="Still here").status_code == 200


class TestRoleLimit:
    @pytest.fixture(autouse=True)
    def _lower_limit(self, monkeypatch):
        monkeypatch.setattr("apps.scenarios.services.MAX_ROLES_PER_SCENARIO", 1)

    def test_post_past_the_limit_stores_nothing(self, api_client, records):
        response = api_client.post("/roles", records["roles"] | {"id": uuid4()})

        assert read_error(response) == (400, "role_limit_reached")
        assert api_client.list_records("roles") == [records["roles"]]

    def test_import_past_the_limit_is_refused(self, api_client, records):
        document = {"schemaVersion": 1, "roles": [records["roles"] | {"id": uuid4()}]}

        assert read_error(api_client.post("/import", document)) == (400, "role_limit_reached")

    def test_restore_past_the_limit_is_refused(self, api_client, records):
        api_client.delete_record("roles", records["roles"])
        api_client.create_record("roles", scenarioId=records["scenarios"]["id"], name="Finn")

        response = api_client.post(f"/trash/{records['roles']['id']}/restore")

        assert read_error(response) == (400, "role_limit_reached")
