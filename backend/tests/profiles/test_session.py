import re

import pytest
from rest_framework.authtoken.models import Token

from tests.client import read_error

pytestmark = pytest.mark.django_db


def start_session(client, language="de"):
    return client.post("/session/anonymous", {"language": language}, "application/json")


def test_session_token_opens_the_new_profile(client):
    session = start_session(client).json()

    profile = client.get("/me", headers={"Authorization": f"Bearer {session['token']}"}).json()

    assert profile["id"] == session["profileId"]
    assert (profile["language"], profile["aiUsesToday"]) == ("de", 0)


def test_token_is_40_lowercase_hex_digits(client):
    assert re.fullmatch("[0-9a-f]{40}", start_session(client).json()["token"])


def test_stored_key_does_not_authenticate(client):
    start_session(client)

    response = client.get("/me", headers={"Authorization": f"Bearer {Token.objects.get().key}"})

    assert read_error(response) == (401, "not_authenticated")


def test_unsupported_language_returns_400(client):
    assert read_error(start_session(client, language="fr")) == (400, "validation_error")


@pytest.mark.parametrize("path", ["/me", "/roles", "/sync", "/export", "/trash"])
def test_request_without_a_token_returns_401(client, path):
    assert read_error(client.get(path)) == (401, "not_authenticated")


def test_put_me_changes_only_the_language(api_client):
    api_client.put("/me", {"language": "es", "aiUsesToday": 7})

    profile = api_client.get("/me").json()
    assert (profile["language"], profile["aiUsesToday"]) == ("es", 0)
