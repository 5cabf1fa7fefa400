from functools import partial

import pytest

from tests.pdf.reader import read_pdf


@pytest.fixture
def scenario(api_client):
    return api_client.create_record("scenarios", title="Border Feud")


@pytest.fixture
def create_in_scenario(api_client, scenario):
    return partial(api_client.create_record, scenarioId=scenario["id"])


@pytest.fixture
def request_scenario_pdf(api_client, scenario):
    return lambda **query: api_client.get(f"/scenarios/{scenario['id']}/pdf", query)


@pytest.fixture
def print_scenario(request_scenario_pdf):
    return lambda **query: read_pdf(request_scenario_pdf(**query))


@pytest.fixture
def print_handout(api_client):
    def print_body(body, title="Letter", **values):
        item = api_client.create_record(
            "libraryItems", type="handout", title=title, body=body, **values
        )
        return read_pdf(api_client.get(f"/library-items/{item['id']}/pdf"))

    return print_body
