"""Requests generated from openapi.yaml, both valid and invalid."""

import pytest
import schemathesis
from django.conf import settings as django_settings
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.wsgi import application
from tests.client import build_path
from tests.sample_records import REFERENCES

schema = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml")
schema.app = application
OPERATIONS = [result.ok() for result in schema.get_all_operations()]


@pytest.fixture(autouse=True)
def _keep_the_test_transaction_open(records):
    """Runs after `records`, whose test client reconnects these signals after each request."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def point_at_records(case, records):
    """Replace random ids with existing ones, so that the request gets past the lookups."""
    for entity_type, record in records.items():
        if not case.path.startswith(build_path(entity_type)):
            continue
        if "{id}" in case.path:
            case.path_parameters = {"id": record["id"]}
        for source_type, field_name, _ in REFERENCES:
            if source_type == entity_type and isinstance(case.body, dict):
                case.body[field_name] = record[field_name]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@given(data=st.data())
@settings(max_examples=6, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_response_is_within_the_schema(operation, api_client, records, data):
    case = data.draw(st.one_of(operation.as_strategy(mode) for mode in GenerationMode))
    point_at_records(case, records)

    case.call_and_validate(
        headers={"Authorization": f"Bearer {api_client.token}", "Host": "testserver"},
        checks=[
            not_a_server_error,
            status_code_conformance,
            content_type_conformance,
            response_schema_conformance,
        ],
    )
