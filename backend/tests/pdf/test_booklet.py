import pytest

from tests.pdf.reader import read_pdf


@pytest.fixture
def adventure(api_client):
    scenes = [{"title": "The ferry", "body": "A line\n" * 40}, {"title": "", "body": "It rains."}]
    return api_client.create_record(
        "adventures", title="Bells", summary="The abbey rings.", scenes=scenes
    )


@pytest.fixture
def create_linked_item(api_client, adventure):
    def create(**values):
        item = api_client.create_record("libraryItems", **values)
        api_client.create_record(
            "links", itemId=item["id"], targetType="adventure", targetId=adventure["id"]
        )
        return item

    return create


@pytest.fixture
def print_booklet(api_client, adventure):
    return lambda: read_pdf(api_client.get(f"/adventures/{adventure['id']}/pdf"))


def test_cover_lists_the_scenes_with_their_page_numbers(print_booklet):
    assert print_booklet().page_texts[0].endswith("CONTENTS 1 The ferry 2 2 Scene 2 3")


def test_cover_names_the_campaign(api_client, adventure, print_booklet):
    api_client.create_record("campaigns", title="The Crown", adventureOrder=[adventure["id"]])

    assert print_booklet().text.startswith("Bells THE CROWN")


def test_adventure_without_scenes_is_only_a_cover(api_client, adventure, print_booklet):
    api_client.update_record("adventures", adventure, scenes=[])

    assert print_booklet().page_texts == ["Bells ONE-SHOT ADVENTURE The abbey rings."]


def test_linked_items_follow_the_scenes_by_type(create_linked_item, print_booklet):
    create_linked_item(type="location", title="Mill", body="Damp.")
    create_linked_item(type="npc", title="Mara", body="Rows.")

    assert "It rains. A NPCs Mara Rows. B Locations Mill Damp." in print_booklet().text


def test_linked_handout_has_a_page_of_its_own(create_linked_item, print_booklet):
    create_linked_item(type="handout", title="Ledger", body="One crossing.")

    assert print_booklet().page_texts[-1] == "Ledger One crossing."


def test_deleted_item_is_left_out(api_client, create_linked_item, print_booklet):
    api_client.delete_record("libraryItems", create_linked_item(type="npc", title="Mara"))

    assert "Mara" not in print_booklet().text
