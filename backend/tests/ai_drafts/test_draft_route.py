import json
from threading import Semaphore
from unittest.mock import Mock

import pytest

from apps.ai_drafts import services
from apps.ai_drafts.models import AiRequest
from tests.ai_drafts.helpers import (
    assert_failed_without_counting,
    get_use_count,
    list_request_statuses,
    post_draft,
)
from tests.client import list_invalid_fields
from tests.fakes import FakeDraftGenerator


def test_completion_is_returned_as_a_draft_without_unknown_keys(api_client, model_server):
    model_server.set_completion('{"title": " Osric ", "body": "Whispers.", "tags": [], "age": 60}')

    assert post_draft(api_client).json() == {
        "status": "done",
        "draft": {"title": "Osric", "body": "Whispers.", "tags": []},
    }


@pytest.mark.parametrize(
    ("kind", "language", "expected_title"),
    [
        ("adventure", "en", "The Lantern in the Marsh"),
        ("adventure", "de", "Die Laterne im Moor"),
        ("adventure", "es", "El farol del pantano"),
        ("npc", "en", "Osric Tamm, bell-founder"),
        ("npc", "de", "Osric Tamm, Glockengießer"),
        ("npc", "es", "Osric Tamm, fundidor de campanas"),
        ("location", "en", "The Sunken Chapel"),
        ("location", "de", "Die versunkene Kapelle"),
        ("location", "es", "La capilla hundida"),
    ],
)
def test_draft_has_the_requested_kind_and_language(api_client, kind, language, expected_title):
    response = post_draft(api_client, kind=kind, language=language)

    assert response.json()["draft"]["title"] == expected_title


def test_done_draft_is_counted(api_client):
    post_draft(api_client)

    assert (get_use_count(api_client), list_request_statuses()) == (1, ["done"])


def test_draft_is_not_saved_as_a_record(api_client):
    post_draft(api_client)

    assert api_client.list_records("libraryItems") == []


@pytest.mark.parametrize("marker", ["[fail]", "[invalid]"])
def test_generator_failure_is_not_counted(api_client, marker):
    assert_failed_without_counting(api_client, post_draft(api_client, prompt=f"A smith {marker}"))


def test_unexpected_error_is_logged_without_its_message(api_client, monkeypatch, caplog):
    monkeypatch.setattr(FakeDraftGenerator, "generate", Mock(side_effect=KeyError("User text")))

    post_draft(api_client)

    log_text = " ".join(caplog.messages)
    assert "KeyError" in log_text
    assert "User text" not in log_text


def test_draft_that_completes_after_the_deadline_is_not_counted(api_client, settings):
    settings.DRAFT_TIMEOUT_SECONDS = 0.1

    assert_failed_without_counting(api_client, post_draft(api_client, prompt="A smith [delay:0.2]"))


def test_rate_limit_of_the_provider_is_a_failed_draft(api_client, model_server):
    model_server.set_response(429, "{}")

    assert_failed_without_counting(api_client, post_draft(api_client))


@pytest.mark.parametrize(
    ("kind", "output"),
    [
        ("npc", None),
        ("npc", ["Osric"]),
        ("npc", {"title": "Osric", "body": " "}),
        ("npc", {"title": "O" * 121, "body": "Whispers."}),
        ("npc", {"title": "Osric", "body": "Whis\0pers."}),
        ("npc", {"title": "Osric", "body": "Whispers.", "tags": ["t" * 41]}),
        ("adventure", {"title": "Bells", "summary": "A hook.", "scenes": []}),
        ("adventure", {"title": "Bells", "summary": "A hook.", "scenes": [{"title": "Ferry"}]}),
    ],
)
def test_output_outside_the_schema_is_a_failed_draft(api_client, model_server, kind, output):
    model_server.set_completion(json.dumps(output))

    assert_failed_without_counting(api_client, post_draft(api_client, kind=kind))


def test_draft_fails_when_too_many_requests_are_waiting(api_client, monkeypatch):
    monkeypatch.setattr(services, "waiting_request_semaphore", Semaphore(0))

    assert_failed_without_counting(api_client, post_draft(api_client))


def test_failed_draft_no_longer_counts_as_waiting(api_client, monkeypatch):
    monkeypatch.setattr(services, "waiting_request_semaphore", Semaphore(1))
    post_draft(api_client, prompt="A smith [fail]")

    assert post_draft(api_client).json()["status"] == "done"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("prompt", "x" * 9),
        ("prompt", "x" * 1001),
        ("prompt", "A nervous\0smith"),
        ("kind", "handout"),
        ("tone", "grim"),
        ("language", "fr"),
    ],
)
def test_invalid_parameter_returns_400(api_client, field_name, value):
    response = post_draft(api_client, **{field_name: value})

    assert list_invalid_fields(response) == [field_name]


def test_request_without_a_token_returns_401(client):
    assert post_draft(client).status_code == 401


def test_deleting_the_profile_deletes_its_prompts(api_client):
    post_draft(api_client)

    api_client.delete("/me")

    assert AiRequest.objects.count() == 0
