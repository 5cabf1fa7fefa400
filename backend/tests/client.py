from inflection import dasherize, underscore
from rest_framework.test import APIClient

from apps.profiles.services import create_profile
from apps.profiles.tokens import generate_token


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


def read_body(response, expected_status):
    assert response.status_code == expected_status, response.content
    return response.json() if response.content else None
