from django.apps import apps

from tests.client import read_error
from tests.imports.uploads import post_notes
from tests.sample_records import create_sample_records


def count_rows_by_table():
    return {
        model._meta.db_table: model._default_manager.count()
        for model in apps.get_models()
        if model._meta.app_label not in ("auth", "contenttypes")
    }


def test_delete_me_leaves_no_row_in_any_table(api_client, records):
    api_client.delete_record("scenarios", api_client.create_record("scenarios", title="Purged"))
    api_client.delete("/trash")
    api_client.delete_record("factions", records["factions"])
    post_notes(api_client, {"Mara.md": "Text"})
    api_client.post("/feedback", {"text": "Hello", "appVersion": "1.0"})
    api_client.post(
        "/ai/draft", {"kind": "npc", "prompt": "A ferry keeper", "tone": "dark", "language": "en"}
    )
    assert 0 not in count_rows_by_table().values()

    assert api_client.delete("/me").status_code == 200

    assert set(count_rows_by_table().values()) == {0}


def test_delete_me_keeps_the_records_of_other_profiles(api_client, other_client, records):
    create_sample_records(other_client)

    other_client.delete("/me")

    assert api_client.export_records() == {key: [record] for key, record in records.items()}


def test_retry_of_delete_me_returns_200(api_client):
    api_client.delete("/me")

    assert api_client.delete("/me").status_code == 200


def test_token_of_a_deleted_profile_returns_401(api_client):
    api_client.delete("/me")

    assert read_error(api_client.get("/me")) == (401, "not_authenticated")


def test_delete_me_without_a_token_returns_401(client):
    assert read_error(client.delete("/me")) == (401, "not_authenticated")
