import pytest

from tests.client import list_invalid_fields, read_error


def post_file(client, content, **request_meta):
    return client.post("/import", content, content_type="application/json", **request_meta)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b'{"schemaVersion": 1, "roles": [', "export_truncated"),
        (b'{"name": "another app"}', "export_unrecognized"),
        (b"[1, 2]", "export_unrecognized"),
        (b'{"schemaVersion": 2}', "export_too_new"),
        (b'{"schemaVersion": 1, "roles": {}}', "validation_error"),
        (b'{"schemaVersion": 1, "roles": [null]}', "validation_error"),
        (b'{"schemaVersion": 1, "exportedAt": "9999-12-31T23:59:59.999Z"}', "validation_error"),
    ],
)
def test_unusable_file_gets_a_code_that_names_the_cause(api_client, content, expected_code):
    assert read_error(post_file(api_client, content)) == (400, expected_code)


def test_byte_order_mark_is_accepted(api_client):
    assert post_file(api_client, b'\xef\xbb\xbf{"schemaVersion": 1}').status_code == 200


def test_one_invalid_record_is_named_and_nothing_is_imported(api_client, other_client, records):
    document = {"schemaVersion": 1, **api_client.export_records()}
    document["plots"][0]["title"] = ""

    response = other_client.post("/import", document)

    assert list_invalid_fields(response) == ["plots.0.title"]
    assert other_client.list_records("scenarios") == []


def test_document_above_64_megabytes_is_refused_unread(api_client):
    response = post_file(api_client, b"{}", CONTENT_LENGTH=64 * 1024 * 1024 + 1)

    assert read_error(response) == (413, "payload_too_large")


def test_document_above_50_000_records_is_refused_before_validation(api_client):
    response = api_client.post("/import", {"schemaVersion": 1, "roles": [{}] * 50_001})

    assert read_error(response) == (400, "profile_limit_reached")
