from tests.imports.uploads import post_spreadsheet


def test_unknown_column_goes_into_the_body(import_table, list_values):
    import_table("Name,Description,Voice\nMiller,Grinds corn,Hoarse", "npc")
    assert list_values("libraryItems", "body") == ["Grinds corn\n\n**Voice:** Hoarse"]


def test_item_is_linked_to_the_scenario_once(import_table, scenario, list_values):
    import_table("Name\nOld Mill", "location")
    import_table("Name\nOld Mill", "location")
    assert list_values("links", "targetId") == [scenario["id"]]


def test_item_imported_outside_a_scenario_has_no_link(api_client, list_values):
    post_spreadsheet(api_client, "Name\nOld Mill", entityType="location")
    assert list_values("libraryItems", "type") == ["location"]
    assert list_values("links", "id") == []


def test_tags_are_added_to_the_stored_ones(api_client, import_table, list_values):
    api_client.create_record("libraryItems", type="npc", title="Miller", tags=["Village"])
    import_table('Name,Tags\nMiller,"village, ally"', "npc")
    assert list_values("libraryItems", "tags") == [["Village", "ally"]]


def test_item_of_another_type_is_not_updated(api_client, import_table):
    api_client.create_record("libraryItems", type="location", title="Raven")
    assert import_table("Name\nRaven", "npc")["createdCount"] == 1
