from base64 import b64encode
from uuid import uuid4

import pytest

from apps.common.pagination import CursorPagination
from tests.client import read_error


def test_next_leads_to_the_remaining_records(api_client, monkeypatch):
    monkeypatch.setattr(CursorPagination, "page_size", 2)
    for title in "ABC":
        api_client.create_record("scenarios", title=title)

    first_page = api_client.get("/scenarios").json()
    last_page = api_client.get(first_page["next"]).json()

    titles = [scenario["title"] for scenario in first_page["results"] + last_page["results"]]
    assert sorted(titles) == ["A", "B", "C"]
    assert last_page["next"] is None


@pytest.mark.parametrize(
    ("entity_type", "field_name", "other_value"),
    [
        ("roles", "scenarioId", uuid4()),
        ("adventures", "campaignId", uuid4()),
        ("links", "targetId", uuid4()),
        ("links", "targetType", "adventure"),
        ("libraryItems", "type", "handout"),
    ],
)
def test_filter_keeps_only_matching_records(
    api_client, records, entity_type, field_name, other_value
):
    record = records[entity_type]

    assert api_client.list_records(entity_type, **{field_name: record[field_name]}) == [record]
    assert api_client.list_records(entity_type, **{field_name: other_value}) == []


@pytest.mark.parametrize(
    ("path", "query"),
    [
        ("/roles", {"scenarioId": "not-a-uuid"}),
        ("/library-items", {"type": "\0"}),
        ("/roles", {"cursor": "é"}),
        ("/roles", {"cursor": b64encode(b"p=not-a-uuid")}),
        ("/trash", {"cursor": b64encode(b"p=not-a-number")}),
    ],
)
def test_malformed_query_parameter_returns_400(api_client, path, query):
    assert read_error(api_client.get(path, query)) == (400, "validation_error")
