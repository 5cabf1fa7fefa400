import pytest


@pytest.mark.parametrize(
    ("entity_type", "dependant_types"),
    [
        ("campaigns", set()),
        ("factions", set()),
        ("roles", {"relationships", "plotParts"}),
        ("libraryItems", {"links", "relationships"}),
        ("plots", {"plotParts"}),
        (
            "scenarios",
            {
                "factions",
                "roles",
                "links",
                "relationships",
                "plots",
                "plotParts",
                "scheduleEntries",
            },
        ),
    ],
)
def test_delete_removes_exactly_the_dependants(api_client, records, entity_type, dependant_types):
    api_client.delete_record(entity_type, records[entity_type])

    empty_types = {key for key, rows in api_client.export_records().items() if not rows}
    assert empty_types == {entity_type, *dependant_types}


def test_deleting_an_adventure_removes_its_links(api_client, records):
    adventure = records["adventures"]
    api_client.update_record(
        "links", records["links"], targetType="adventure", targetId=adventure["id"]
    )

    api_client.delete_record("adventures", adventure)

    assert api_client.list_records("links") == []


@pytest.mark.parametrize(
    ("deleted_type", "entity_type", "field_name", "expected_value"),
    [
        ("factions", "roles", "factionId", None),
        ("plots", "scheduleEntries", "plotId", None),
        ("campaigns", "adventures", "campaignId", None),
        ("adventures", "campaigns", "adventureOrder", []),
    ],
)
def test_delete_clears_an_optional_reference(
    api_client, records, deleted_type, entity_type, field_name, expected_value
):
    api_client.delete_record(deleted_type, records[deleted_type])

    assert api_client.read_record(entity_type, records[entity_type])[field_name] == expected_value


def test_deleting_a_faction_removes_it_from_additional_factions(api_client, records):
    faction = records["factions"]
    role = api_client.update_record(
        "roles", records["roles"], factionId=None, additionalFactionIds=[faction["id"]]
    )

    api_client.delete_record("factions", faction)

    assert api_client.read_record("roles", role)["additionalFactionIds"] == []
