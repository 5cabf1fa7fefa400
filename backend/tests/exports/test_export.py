import json

import jsonschema
import pytest
from django.core.management import call_command

from tests.client import read_body


@pytest.fixture
def export_schema(settings):
    return json.loads((settings.BASE_DIR.parent / "docs" / "export.schema.json").read_bytes())


def test_export_has_each_record_as_its_own_route_returns_it(api_client, records):
    assert api_client.export_records() == {key: [record] for key, record in records.items()}


def test_export_validates_against_the_published_schema(api_client, records, export_schema):
    document = read_body(api_client.get("/export"), 200)

    assert list(jsonschema.Draft202012Validator(export_schema).iter_errors(document)) == []


def test_published_schema_equals_the_output_of_print_export_schema(export_schema, capsys):
    call_command("print_export_schema")

    assert json.loads(capsys.readouterr().out) == export_schema
