from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from django.db import connection

from apps.profiles.models import Profile
from tests.client import list_invalid_fields, read_error
from tests.sync.device import Device, export_records_by_id


@pytest.fixture
def device(api_client):
    return Device(api_client)


@pytest.fixture
def synced_device(device, records):
    device.sync_all_pages()
    return device


def omit_empty(collections):
    return {entity_type: values for entity_type, values in collections.items() if values}


def import_five_scenarios(client):
    scenarios = [{"id": uuid4(), "title": "A", "premise": "x" * 100} for _ in range(5)]
    client.import_records({"scenarios": scenarios})


def test_first_sync_returns_each_record_as_its_own_route_does(device, records):
    assert device.sync_page()["records"] == {key: [record] for key, record in records.items()}


def test_page_has_the_current_profile(api_client, synced_device):
    api_client.put("/me", {"language": "es"})

    assert synced_device.sync_page()["profile"]["language"] == "es"


def test_sync_without_a_change_is_one_empty_page(synced_device):
    [page] = synced_device.sync_all_pages()

    assert (omit_empty(page["records"]), omit_empty(page["deletedIds"])) == ({}, {})


def test_sync_without_a_change_reads_only_the_token_and_the_epoch(
    synced_device, django_assert_num_queries
):
    with django_assert_num_queries(2):
        synced_device.sync_page()


def test_sync_returns_only_the_changed_record(api_client, synced_device, records):
    role = api_client.update_record("roles", records["roles"], goals="Win the vote")

    assert omit_empty(synced_device.sync_page()["records"]) == {"roles": [role]}


def test_sync_returns_the_side_effects_of_a_delete(api_client, synced_device, records):
    api_client.delete_record("plots", records["plots"])

    page = synced_device.sync_page()

    assert omit_empty(page["deletedIds"]) == {
        "plots": [records["plots"]["id"]],
        "plotParts": [records["plotParts"]["id"]],
    }
    assert page["records"]["scheduleEntries"][0]["plotId"] is None


def test_sync_returns_the_id_of_a_purged_record(api_client, synced_device, records):
    api_client.delete_record("links", records["links"])
    api_client.delete("/trash")

    assert synced_device.sync_page()["deletedIds"]["links"] == [records["links"]["id"]]


def test_record_created_with_a_purged_id_is_not_reported_as_deleted(api_client, device, records):
    api_client.delete_record("links", records["links"])
    api_client.delete("/trash")

    api_client.create_record("links", **records["links"])

    assert device.sync_page()["deletedIds"]["links"] == []


@pytest.mark.parametrize(("limit_name", "limit"), [("PAGE_ROW_COUNT", 2), ("PAGE_TEXT_BYTES", 200)])
def test_page_limit_splits_one_revision(api_client, device, monkeypatch, limit_name, limit):
    monkeypatch.setattr(f"apps.sync.services.{limit_name}", limit)
    import_five_scenarios(api_client)

    pages = device.sync_all_pages()

    assert [len(page["records"]["scenarios"]) for page in pages] == [2, 2, 1]
    assert device.records == export_records_by_id(api_client)


def test_deleted_id_counts_towards_the_page_limit(api_client, device, monkeypatch):
    monkeypatch.setattr("apps.sync.services.PAGE_ROW_COUNT", 2)
    api_client.delete_record("scenarios", api_client.create_record("scenarios", title="Deleted"))
    import_five_scenarios(api_client)

    pages = device.sync_all_pages()

    assert [len(page["records"]["scenarios"]) for page in pages] == [1, 2, 2, 0]


def test_record_that_changes_after_its_page_is_sent_again(api_client, device, monkeypatch):
    monkeypatch.setattr("apps.sync.services.PAGE_ROW_COUNT", 2)
    import_five_scenarios(api_client)
    scenario = device.sync_page()["records"]["scenarios"][0]

    api_client.update_record("scenarios", scenario, title="Changed")
    device.sync_all_pages()

    assert device.records["scenarios"][scenario["id"]]["title"] == "Changed"


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("path", ["/sync", "/export"])
def test_response_ignores_a_commit_between_its_queries(api_client, records, path):
    def delete_role():
        api_client.delete(f"/roles/{records['roles']['id']}")
        connection.close()

    def delete_role_before_reading_it(execute, sql, *arguments):
        if "scenarios_role" in sql:
            with ThreadPoolExecutor() as executor:
                executor.submit(delete_role).result()
        return execute(sql, *arguments)

    with connection.execute_wrapper(delete_role_before_reading_it):
        body = api_client.get(path).getvalue()

    assert api_client.list_records("roles") == []
    assert b"Edda" in body


def test_cursor_ahead_of_the_server_returns_410(api_client, synced_device):
    Profile.objects.update(revision=1)

    assert read_error(api_client.get("/sync", synced_device.query)) == (410, "cursor_expired")


def test_cursor_of_an_earlier_epoch_returns_410(api_client, synced_device, settings):
    settings.SYNC_EPOCH += 1

    assert read_error(api_client.get("/sync", synced_device.query)) == (410, "cursor_expired")


def test_cursor_from_before_the_tables_were_recreated_returns_410(api_client, synced_device):
    with connection.cursor() as cursor:
        cursor.execute("ALTER TABLE profiles_profile RENAME TO dumped_profiles")
        cursor.execute("CREATE TABLE profiles_profile AS TABLE dumped_profiles")

    assert read_error(api_client.get("/sync", synced_device.query)) == (410, "cursor_expired")


@pytest.mark.parametrize("cursor", ["abc", "1.2.3", "1.0.0.0.0.not-a-uuid", "\0"])
def test_malformed_cursor_returns_400(api_client, cursor):
    assert list_invalid_fields(api_client.get("/sync", {"cursor": cursor})) == ["cursor"]
