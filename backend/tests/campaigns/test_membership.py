import pytest


@pytest.fixture
def adventures(api_client):
    return {title: api_client.create_record("adventures", title=title) for title in "ABC"}


@pytest.fixture
def campaign(api_client, adventures):
    order = [adventures["B"]["id"], adventures["A"]["id"]]
    return api_client.create_record("campaigns", title="Crown", adventureOrder=order)


def list_ordered_titles(client, campaign):
    titles = {
        adventure["id"]: adventure["title"] for adventure in client.list_records("adventures")
    }
    order = client.read_record("campaigns", campaign)["adventureOrder"]
    return [titles[adventure_id] for adventure_id in order]


def read_membership(client, adventure):
    adventure = client.read_record("adventures", adventure)
    return adventure["campaignId"], adventure["kind"]


def test_adventure_order_links_its_adventures(api_client, campaign, adventures):
    assert read_membership(api_client, adventures["A"]) == (campaign["id"], "campaignPart")


def test_adventure_order_unlinks_an_omitted_adventure(api_client, campaign, adventures):
    api_client.update_record("campaigns", campaign, adventureOrder=[adventures["B"]["id"]])

    assert read_membership(api_client, adventures["A"]) == (None, "oneshot")


def test_adventure_order_takes_an_adventure_from_another_campaign(api_client, campaign, adventures):
    api_client.create_record("campaigns", title="Salt", adventureOrder=[adventures["B"]["id"]])

    assert list_ordered_titles(api_client, campaign) == ["A"]


def test_adventure_order_keeps_a_repeated_id_once(api_client, campaign):
    api_client.update_record("campaigns", campaign, adventureOrder=campaign["adventureOrder"] * 2)

    assert list_ordered_titles(api_client, campaign) == ["B", "A"]


def test_reordering_changes_only_the_campaign(api_client, campaign):
    stored_adventures = api_client.list_records("adventures")

    api_client.update_record("campaigns", campaign, adventureOrder=campaign["adventureOrder"][::-1])

    assert list_ordered_titles(api_client, campaign) == ["A", "B"]
    assert api_client.list_records("adventures") == stored_adventures


def test_campaign_id_appends_the_adventure(api_client, campaign):
    api_client.create_record("adventures", title="D", campaignId=campaign["id"])

    assert list_ordered_titles(api_client, campaign) == ["B", "A", "D"]


def test_campaign_id_moves_the_adventure(api_client, campaign, adventures):
    other_campaign = api_client.create_record("campaigns", title="Salt")

    api_client.update_record("adventures", adventures["B"], campaignId=other_campaign["id"])

    assert list_ordered_titles(api_client, campaign) == ["A"]
    assert list_ordered_titles(api_client, other_campaign) == ["B"]


def test_kind_follows_campaign_id_instead_of_the_request(api_client, campaign, adventures):
    adventure = api_client.update_record(
        "adventures", adventures["A"], campaignId=None, kind="campaignPart"
    )

    assert adventure["kind"] == "oneshot"


def test_deleting_a_campaign_unlinks_its_adventures(api_client, campaign, adventures):
    api_client.delete_record("campaigns", campaign)

    assert read_membership(api_client, adventures["A"]) == (None, "oneshot")


def test_delete_adventures_deletes_only_those_of_the_campaign(api_client, campaign, adventures):
    api_client.delete_record("campaigns", campaign, deleteAdventures="true")

    assert api_client.list_records("adventures") == [adventures["C"]]


@pytest.mark.parametrize("delete_adventures", ["true", "false"])
def test_restored_campaign_has_its_adventures_in_order(api_client, campaign, delete_adventures):
    api_client.delete_record("campaigns", campaign, deleteAdventures=delete_adventures)

    api_client.restore_record(campaign)

    assert list_ordered_titles(api_client, campaign) == ["B", "A"]


def test_restored_adventure_returns_to_its_index(api_client, campaign, adventures):
    api_client.delete_record("adventures", adventures["B"])

    api_client.restore_record(adventures["B"])

    assert list_ordered_titles(api_client, campaign) == ["B", "A"]


def test_restored_campaign_leaves_an_adventure_that_joined_another(
    api_client, campaign, adventures
):
    api_client.delete_record("campaigns", campaign)
    api_client.create_record("campaigns", title="Salt", adventureOrder=[adventures["B"]["id"]])

    api_client.restore_record(campaign)

    assert list_ordered_titles(api_client, campaign) == ["A"]
