from threading import BoundedSemaphore

import pytest
from django.db import connection

from apps.pdf.limits import limit_concurrent_renders
from tests.client import read_error


@pytest.fixture(autouse=True)
def _allow_one_render_without_waiting(monkeypatch):
    monkeypatch.setattr("apps.pdf.limits.render_semaphore", BoundedSemaphore(1))
    monkeypatch.setattr("apps.pdf.limits.RENDER_WAIT_TIMEOUT_SECONDS", 0)


@pytest.mark.parametrize(
    ("route", "entity_type"),
    [("scenarios", "scenarios"), ("adventures", "adventures"), ("library-items", "libraryItems")],
)
def test_render_above_the_concurrency_limit_returns_429(api_client, records, route, entity_type):
    with limit_concurrent_renders():
        response = api_client.get(f"/{route}/{records[entity_type]['id']}/pdf")

    assert read_error(response) == (429, "renderer_busy")


def test_failed_render_releases_the_semaphore(request_scenario_pdf):
    request_scenario_pdf()

    assert read_error(request_scenario_pdf()) == (400, "no_roles_to_print")


@pytest.mark.django_db(transaction=True)
def test_database_connection_is_released_for_the_wait():
    connection.ensure_connection()

    with limit_concurrent_renders():
        assert connection.connection is None
