import json

from inflection import dasherize, underscore
from rest_framework.test import APIClient

from apps.profiles.services import create_profile
from apps.profiles.tokens import generate_token
from tests.sample_records import ENTITY_TYPES


def build_path(entity_type, record=None):
    """Return `/plot-parts` for `plotParts`, or the path of `record` below it."""
    collection_path = f"/{dasherize(underscore(entity_type))}"
    return f"{collection_path}/{record['id']}" if record else collection_path


class ProfileClient(APIClient):
    """An API client signed in to a new profile. Its record methods assert success."""

    default_format = "json"

    def __init__(self):
        super().__init__()
        self.token = generate_token()
        self.profile = create_profile("en", self.token)
        self.credentials(HTTP_AUTHORIZATION=f"Bearer {self.token}")

    def create_record(self, entity_type, **values):
        return read_body(self.post(build_path(entity_type), values), 201)

    def read_record(self, entity_type, record):
        return read_body(self.get(build_path(entity_type, record)), 200)

    def list_records(self, entity_type, **filters):
        return read_body(self.get(build_path(entity_type), filters), 200)["results"]

    def update_record(self, entity_type, record, **changes):
        values = self.read_record(entity_type, record) | changes
        return read_body(self.put(build_path(entity_type, record), values), 200)

    def delete_record(self, entity_type, record, **query):
        read_body(self.delete(build_path(entity_type, record), query_params=query), 204)

    def restore_record(self, record):
        read_body(self.post(f"/trash/{record['id']}/restore"), 204)

    def list_trash_titles(self):
        return [entry["title"] for entry in read_body(self.get("/trash"), 200)["results"]]

    def export_records(self):
        document = read_body(self.get("/export"), 200)
        return {entity_type: document[entity_type] for entity_type in ENTITY_TYPES}

    def import_records(self, collections):
        """Return the counts of the result that are not zero."""
        counts = read_body(self.post("/import", {"schemaVersion": 1, **collections}), 200)
        return {name: count for name, count in counts.items() if count}


def read_body(response, expected_status):
    content = response.getvalue()
    assert response.status_code == expected_status, content
    return json.loads(content) if content else None


def read_error(response):
    return response.status_code, response.json()["code"]


def list_invalid_fields(response):
    return list(read_body(response, 400)["fieldErrors"])
