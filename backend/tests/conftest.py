import socket

import pytest
from django.core.cache import cache

from apps.records.revisions import begin_revision
from tests.client import ProfileClient
from tests.sample_records import create_sample_records


@pytest.fixture(autouse=True)
def _reset_rate_limits():
    cache.clear()


@pytest.fixture
def api_client(db):
    return ProfileClient()


@pytest.fixture
def other_client(db):
    """A client of a second profile."""
    return ProfileClient()


@pytest.fixture
def profile(api_client):
    return api_client.profile


@pytest.fixture
def records(api_client):
    """One record of every type, by entity type."""
    return create_sample_records(api_client)


@pytest.fixture
def closed_port():
    """A loopback port that is reserved and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def create_record(profile):
    """Store a model instance for `profile`, as in `create_record(Scenario, title="Feud")`."""

    def create(model, owner=profile, **values):
        record = model(**values)
        with begin_revision(owner) as revision:
            revision.save_records([record])
        return record

    return create
