from tests.client import read_body, read_error
from tests.sample_records import describe_content

COPY_ID = "00000000-0000-4000-8000-000000000001"


def post_duplicate(client, records, title="Second run"):
    path = f"/scenarios/{records['scenarios']['id']}/duplicate"
    return client.post(path, {"id": COPY_ID, "title": title})


def test_duplicate_returns_the_copy(api_client, records):
    scenario = read_body(post_duplicate(api_client, records), 201)

    assert (scenario["id"], scenario["title"], scenario["playerCount"]) == (
        COPY_ID,
        "Second run",
        16,
    )


def test_copy_is_complete_without_the_original(api_client, records):
    api_client.update_record("roles", records["roles"], playerName="")
    original_content = describe_content(api_client.export_records())

    post_duplicate(api_client, records, title="Border Feud")
    api_client.delete_record("scenarios", records["scenarios"])

    assert describe_content(api_client.export_records()) == original_content


def test_copied_records_keep_their_order_of_creation(api_client, records):
    scenario_id = records["scenarios"]["id"]
    later_plot = api_client.create_record("plots", scenarioId=scenario_id, title="Arson")
    first_plot = api_client.update_record("plots", records["plots"], organizerNotes="Edited last")

    post_duplicate(api_client, records)

    copies = api_client.export_records()["plots"][2:]
    assert [(plot["title"], plot["createdAt"]) for plot in copies] == [
        ("The Vote", first_plot["createdAt"]),
        ("Arson", later_plot["createdAt"]),
    ]


def test_copy_of_the_scenario_is_newly_created(api_client, records):
    scenario = read_body(post_duplicate(api_client, records), 201)

    assert scenario["createdAt"] == scenario["updatedAt"] != records["scenarios"]["createdAt"]


def test_only_the_original_keeps_its_player_names(api_client, records):
    post_duplicate(api_client, records)

    assert api_client.list_records("roles", scenarioId=COPY_ID)[0]["playerName"] == ""
    assert api_client.read_record("roles", records["roles"])["playerName"] == "Kim"


def test_deleted_records_are_not_copied(api_client, records):
    api_client.delete_record("roles", records["roles"])

    read_body(post_duplicate(api_client, records), 201)

    assert api_client.list_records("roles") == []


def test_retry_returns_409_with_the_copy(api_client, records):
    scenario = post_duplicate(api_client, records).json()

    assert read_body(post_duplicate(api_client, records), 409)["currentRecord"] == scenario


def test_scenario_of_another_profile_returns_404(other_client, records):
    assert read_error(post_duplicate(other_client, records)) == (404, "not_found")
