import pytest

from tests.client import build_path, read_error


@pytest.fixture(autouse=True)
def _lower_limits(monkeypatch):
    monkeypatch.setattr("apps.records.revisions.MAX_PROFILE_RECORD_COUNT", 2)
    monkeypatch.setattr("apps.records.revisions.MAX_PROFILE_TEXT_BYTES", 100)


@pytest.fixture
def scenario(api_client):
    """A scenario that uses 65 of the 100 bytes."""
    return api_client.create_record("scenarios", title="A", premise="x" * 60)


def post_scenario(client, premise=""):
    return client.post("/scenarios", {"title": "B", "premise": premise})


def test_record_past_the_count_limit_is_refused(api_client, scenario):
    assert post_scenario(api_client).status_code == 201
    assert read_error(post_scenario(api_client)) == (400, "profile_limit_reached")


@pytest.mark.parametrize("premise", ["x" * 96, "ü" * 48, "\x01" * 16])
def test_text_counts_with_its_size_in_an_export(api_client, scenario, premise):
    response = api_client.put(build_path("scenarios", scenario), scenario | {"premise": premise})

    assert read_error(response) == (400, "profile_limit_reached")


def test_shortening_a_text_frees_its_bytes(api_client, scenario):
    api_client.update_record("scenarios", scenario, premise="")

    assert post_scenario(api_client, "x" * 60).status_code == 201


def test_deleted_record_counts_until_it_is_purged(api_client, scenario):
    api_client.delete_record("scenarios", scenario)
    assert post_scenario(api_client, "x" * 60).status_code == 400

    api_client.delete("/trash")

    assert post_scenario(api_client, "x" * 60).status_code == 201
