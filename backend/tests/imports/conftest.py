import pytest

from tests.imports.uploads import build_zip, post_notes, post_spreadsheet


@pytest.fixture
def scenario(api_client):
    return api_client.create_record("scenarios", title="Border Feud")


@pytest.fixture
def create_role(api_client, scenario):
    return lambda name, **values: api_client.create_record(
        "roles", scenarioId=scenario["id"], name=name, **values
    )


@pytest.fixture
def import_table(api_client, scenario):
    """Import a spreadsheet into `scenario`, and return the response body."""
    return lambda content, entity_type="role", **options: post_spreadsheet(
        api_client, content, entityType=entity_type, scenarioId=scenario["id"], **options
    ).json()


@pytest.fixture
def import_vault(api_client):
    """Import a zip archive of the given files, and return the response body."""
    return lambda contents_by_path, **options: post_notes(
        api_client, {"vault.zip": build_zip(contents_by_path)}, **options
    ).json()


@pytest.fixture
def list_values(api_client):
    """Return one field of every record of a type, sorted."""
    return lambda entity_type, field_name: sorted(
        record[field_name] for record in api_client.list_records(entity_type)
    )
