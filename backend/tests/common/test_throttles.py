import pytest
from rest_framework.test import APIClient

from apps.common.throttles import FixedWindowThrottle
from config.settings.base import build_cache_settings
from tests.client import read_error


@pytest.fixture(autouse=True)
def _limit_every_scope_to_one_request(settings, monkeypatch, db):
    settings.RATE_LIMITS = dict.fromkeys(settings.RATE_LIMITS, "1/minute")
    monkeypatch.setattr(FixedWindowThrottle, "timer", lambda self: 45.0)


def start_session(**request_meta):
    return APIClient().post("/session/anonymous", {"language": "en"}, "json", **request_meta)


def test_request_above_the_limit_returns_429_until_the_window_ends(api_client):
    api_client.get("/me")

    response = api_client.get("/me")

    assert read_error(response) == (429, "throttled")
    assert response.headers["Retry-After"] == "15"


def test_limit_resets_in_the_next_window(api_client, monkeypatch):
    api_client.get("/me")
    monkeypatch.setattr(FixedWindowThrottle, "timer", lambda self: 60.0)

    assert api_client.get("/me").status_code == 200


def test_each_profile_has_its_own_limit(api_client, other_client):
    api_client.get("/me")

    assert other_client.get("/me").status_code == 200


@pytest.mark.parametrize(
    ("path", "body"),
    [("/feedback", {"text": "Hello", "appVersion": "1.0"}), ("/import", {"schemaVersion": 1})],
)
def test_route_has_a_limit_of_its_own(api_client, settings, path, body):
    settings.RATE_LIMITS["requests"] = "100/minute"
    api_client.post(path, body)

    assert read_error(api_client.post(path, body)) == (429, "throttled")


def test_each_address_has_its_own_limit_on_new_profiles():
    start_session(REMOTE_ADDR="192.0.2.1")

    assert start_session(REMOTE_ADDR="192.0.2.1").status_code == 429
    assert start_session(REMOTE_ADDR="192.0.2.2").status_code == 201


def test_forwarded_for_is_ignored_without_a_trusted_proxy():
    start_session(HTTP_X_FORWARDED_FOR="192.0.2.1")

    assert start_session(HTTP_X_FORWARDED_FOR="192.0.2.2").status_code == 429


def test_only_the_forwarded_for_entry_of_the_trusted_proxy_counts(settings):
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": 1}
    start_session(HTTP_X_FORWARDED_FOR="192.0.2.1")

    assert start_session(HTTP_X_FORWARDED_FOR="192.0.2.99, 192.0.2.1").status_code == 429
    assert start_session(HTTP_X_FORWARDED_FOR="192.0.2.2").status_code == 201


def test_limits_fail_open_without_redis(api_client, settings, closed_port):
    settings.CACHES = {"default": build_cache_settings(f"redis://127.0.0.1:{closed_port}")}
    api_client.get("/me")

    assert api_client.get("/me").status_code == 200
