from uuid import uuid4

import pytest

from tests.client import build_path, read_error
from tests.sample_records import ENTITY_TYPES, REFERENCES, create_sample_records


def set_reference(record, field_name, target):
    value = [target["id"]] if isinstance(record[field_name], list) else target["id"]
    cleared_target = {"targetNpcId": None} if field_name == "targetRoleId" else {}
    return record | cleared_target | {field_name: value}


@pytest.mark.parametrize("entity_type", ENTITY_TYPES)
def test_record_routes_hide_the_record_from_another_profile(other_client, records, entity_type):
    record = records[entity_type]
    path = build_path(entity_type, record)

    assert other_client.list_records(entity_type) == []
    assert read_error(other_client.get(path)) == (404, "not_found")
    assert read_error(other_client.put(path, record)) == (404, "not_found")
    assert read_error(other_client.delete(path)) == (404, "not_found")


@pytest.mark.parametrize(("entity_type", "field_name", "target_type"), REFERENCES)
def test_reference_to_a_record_of_another_profile_returns_400(
    api_client, other_client, records, entity_type, field_name, target_type
):
    foreign_target = create_sample_records(other_client)[target_type]
    body = set_reference(records[entity_type], field_name, foreign_target)

    assert api_client.put(build_path(entity_type, body), body).status_code == 400
    assert api_client.post(build_path(entity_type), body | {"id": uuid4()}).status_code == 400


def test_post_with_the_id_of_another_profile_reveals_nothing(other_client, records):
    response = other_client.post("/scenarios", {"id": records["scenarios"]["id"], "title": "Mine"})

    assert response.json() == {
        "code": "validation_error",
        "message": "id: id is already in use.",
        "fieldErrors": {"id": ["id is already in use."]},
    }


def test_request_cannot_set_the_owner(api_client, other_client):
    api_client.create_record("scenarios", title="Planted", ownerId=other_client.profile.id)

    assert other_client.list_records("scenarios") == []


@pytest.mark.parametrize("path", ["/sync", "/export", "/trash"])
def test_bulk_read_holds_no_id_of_another_profile(api_client, other_client, records, path):
    api_client.delete_record("plots", records["plots"])
    api_client.delete("/trash")
    api_client.delete_record("factions", records["factions"])

    body = other_client.get(path).getvalue().decode()

    assert [key for key, record in records.items() if record["id"] in body] == []
