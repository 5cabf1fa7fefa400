from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
from django.db import connection
from rest_framework.test import APIClient

from tests.client import build_path, list_invalid_fields, read_error


@pytest.fixture
def scenario(api_client):
    return api_client.create_record("scenarios", title="Border Feud")


def test_put_with_stale_updated_at_returns_409_with_the_stored_record(api_client, scenario):
    stored_scenario = api_client.update_record("scenarios", scenario, title="Changed elsewhere")

    response = api_client.put(build_path("scenarios", scenario), scenario)

    assert read_error(response) == (409, "conflict")
    assert response.json()["currentRecord"] == stored_scenario


def test_conflict_is_reported_before_an_invalid_reference(api_client, records):
    api_client.delete_record("factions", records["factions"])

    response = api_client.put(build_path("roles", records["roles"]), records["roles"])

    assert read_error(response) == (409, "conflict")


def test_put_without_updated_at_returns_400(api_client, scenario):
    response = api_client.put(build_path("scenarios", scenario), {"title": "Blind write"})

    assert list_invalid_fields(response) == ["updatedAt"]


def test_retry_of_a_post_returns_409_with_the_first_result(api_client, records):
    response = api_client.post("/links", records["links"])

    assert read_error(response) == (409, "conflict")
    assert response.json()["currentRecord"] == records["links"]


def test_put_to_a_deleted_record_returns_404(api_client, scenario):
    api_client.delete_record("scenarios", scenario)

    assert api_client.put(build_path("scenarios", scenario), scenario).status_code == 404


def test_updated_at_advances_by_a_millisecond_while_the_clock_stands_still(api_client, monkeypatch):
    now = datetime(2026, 3, 1, 18, 30, 0, 123_456, UTC)
    monkeypatch.setattr("django.utils.timezone.now", lambda: now)
    scenario = api_client.create_record("scenarios", title="Border Feud")

    scenario = api_client.update_record("scenarios", scenario)

    assert scenario["createdAt"] == "2026-03-01T18:30:00.123Z"
    assert scenario["updatedAt"] == "2026-03-01T18:30:00.124Z"


@pytest.mark.django_db(transaction=True)
def test_exactly_one_of_8_concurrent_puts_succeeds(api_client, scenario):
    def send_put(index):
        client = APIClient(headers={"Authorization": f"Bearer {api_client.token}"})
        response = client.put(build_path("scenarios", scenario), scenario, format="json")
        connection.close()
        return response.status_code

    with ThreadPoolExecutor(8) as executor:
        status_codes = sorted(executor.map(send_put, range(8)))

    assert status_codes == [200, 409, 409, 409, 409, 409, 409, 409]
