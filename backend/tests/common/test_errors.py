import pytest
from django.db import OperationalError, connection

from tests.client import read_error


def post_json(client, body):
    return client.post("/scenarios", body, content_type="application/json")


def test_validation_error_names_each_field_by_its_path(api_client):
    response = api_client.post("/adventures", {"scenes": [{}, {"title": "x" * 121}]})

    assert response.status_code == 400
    assert response.json() == {
        "code": "validation_error",
        "message": "title: This field is required.",
        "fieldErrors": {
            "title": ["This field is required."],
            "scenes.1.title": ["Ensure this field has no more than 120 characters."],
        },
    }


@pytest.mark.parametrize("path", ["/unknown", "/roles/", "/roles/not-a-uuid"])
def test_unknown_path_returns_the_error_format(api_client, path):
    assert read_error(api_client.get(path)) == (404, "not_found")


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b'{"title": ', id="truncated"),
        pytest.param(b"[]", id="list"),
        pytest.param(b"null", id="null"),
        pytest.param(b'{"title": "\xff"}', id="invalid UTF-8"),
        pytest.param(b'{"title": "\\ud800"}', id="lone surrogate"),
        pytest.param(b'{"title": "a", "premise": "\\u0000"}', id="NUL"),
        pytest.param(b"[" * 100_000, id="deep nesting"),
    ],
)
def test_malformed_body_returns_400(api_client, body):
    assert read_error(post_json(api_client, body)) == (400, "validation_error")


def test_body_above_5_megabytes_returns_413(api_client):
    response = post_json(api_client, b" " * (5 * 1024 * 1024 + 1))

    assert read_error(response) == (413, "payload_too_large")


def test_body_of_too_many_values_returns_413(api_client):
    response = api_client.post("/scenarios", {"title": "Feud", "unknown": [[]] * 200_000})

    assert read_error(response) == (413, "payload_too_large")


def test_brackets_and_commas_inside_text_are_not_counted_as_values(api_client):
    scenes = [{"body": '[{,"\\' * 10_000}] * 9

    assert api_client.post("/adventures", {"title": "Code", "scenes": scenes}).status_code == 201


def test_health_needs_no_token(client, db):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_returns_503_without_postgresql(client, monkeypatch):
    def refuse_connection():
        raise OperationalError

    monkeypatch.setattr(connection, "cursor", refuse_connection)

    assert read_error(client.get("/health")) == (503, "database_unavailable")
