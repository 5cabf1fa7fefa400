import re

import pytest
from rest_framework.serializers import CharField

from apps.library.serializers import TagListField
from apps.records.references import get_record_models
from apps.sync.record_types import RECORD_SERIALIZERS

MARKER = "HIDDEN"


def build_marked_values(entity_type):
    """Return a marker for each text field of the serializer, so that a new field is covered too."""
    values = {}
    for name, field in RECORD_SERIALIZERS[get_record_models()[entity_type]]().fields.items():
        if isinstance(field, TagListField):
            values[name] = [f"{MARKER}-{name}"]
        elif isinstance(field, CharField) and name != "colour":
            values[name] = f"{MARKER}-{name}"
    return values


def find_markers(document):
    return re.findall(rf"{MARKER}[-\w]*", f"{document.text} {document.metadata} {document.outline}")


@pytest.fixture
def scenario(api_client):
    values = build_marked_values("scenarios") | {"title": "Border Feud"}
    return api_client.create_record("scenarios", **values)


@pytest.fixture
def create_marked(create_in_scenario):
    """Create a record with a marker in every text field that `values` does not set."""

    def create(entity_type, **values):
        return create_in_scenario(entity_type, **build_marked_values(entity_type) | values)

    return create


@pytest.fixture
def marked_role(api_client, scenario, create_marked):
    """A role with a marker in everything around it that its player must not see."""
    clan = create_marked("factions", name="River Clan", playerText="Wear blue.")
    cult = create_marked("factions", playerText=" \n", isSecret=True)
    create_marked("factions")
    role = create_marked(
        "roles",
        name="Edda",
        playerText="You lead.",
        factionId=cult["id"],
        additionalFactionIds=[clan["id"]],
    )
    plot = create_marked("plots")
    create_marked("plotParts", plotId=plot["id"], roleId=role["id"], playerText="You saw smoke.")
    create_marked("scheduleEntries", plotId=plot["id"], startOffsetMinutes=0)
    for npc_title, text in (("Mara", "Your aunt."), (MARKER, "")):
        npc_id = create_marked("libraryItems", type="npc", title=npc_title)["id"]
        create_marked("links", itemId=npc_id, targetType="scenario", targetId=scenario["id"])
        create_marked("relationships", sourceRoleId=role["id"], targetNpcId=npc_id, playerText=text)
    deleted_role = create_marked("roles")
    create_marked("relationships", sourceRoleId=role["id"], targetRoleId=deleted_role["id"])
    api_client.delete_record("roles", deleted_role)
    return role


@pytest.mark.usefixtures("marked_role")
def test_player_sheet_holds_exactly_the_allowlist(print_scenario):
    assert print_scenario().text == (
        "R PLAYER SHEET Edda River Clan WHO YOU ARE You lead. WHERE YOU BELONG River Clan "
        "Wear blue. WHAT YOU KNOW You saw smoke. WHO YOU KNOW Mara Your aunt. Edda Page 1"
    )


@pytest.mark.usefixtures("marked_role")
@pytest.mark.parametrize(
    ("document_type", "expected_markers"),
    [("playerSheets", []), ("badges", []), ("castList", ["HIDDEN-playerName"])],
)
def test_document_for_players_has_no_organizer_field(
    print_scenario, document_type, expected_markers
):
    document = print_scenario(documentType=document_type, includeFields="faction")

    assert find_markers(document) == expected_markers


@pytest.mark.usefixtures("marked_role")
@pytest.mark.parametrize(
    ("include_fields", "expected_markers"),
    [
        ("brief", ["HIDDEN-brief"]),
        ("goals,secrets", ["HIDDEN-goals", "HIDDEN-secrets"]),
        (["secrets", "brief"], ["HIDDEN-brief", "HIDDEN-secrets"]),
    ],
)
def test_include_fields_adds_only_the_named_fields(
    print_scenario, include_fields, expected_markers
):
    assert find_markers(print_scenario(includeFields=include_fields)) == expected_markers


@pytest.mark.usefixtures("marked_role")
def test_include_fields_refuses_organizer_notes(request_scenario_pdf):
    assert request_scenario_pdf(includeFields="organizerNotes").status_code == 400


def test_player_sheet_has_only_the_name_of_a_related_role(
    api_client, marked_role, create_marked, print_scenario
):
    role_id, rival_id = marked_role["id"], create_marked("roles", name="Oren")["id"]
    [plot] = api_client.list_records("plots")
    create_marked("plotParts", plotId=plot["id"], roleId=rival_id)
    create_marked("relationships", sourceRoleId=rival_id, targetRoleId=role_id)
    create_marked("relationships", sourceRoleId=role_id, targetRoleId=rival_id, playerText="A foe.")

    assert find_markers(print_scenario(roleId=role_id)) == []


@pytest.mark.usefixtures("marked_role")
@pytest.mark.parametrize(
    ("entity_type", "deleted_text"),
    [
        ("factions", "River Clan"),
        ("plots", "You saw smoke."),
        ("plotParts", "You saw smoke."),
        ("libraryItems", "Mara"),
        ("relationships", "Your aunt."),
    ],
)
def test_deleted_records_leave_the_sheet(api_client, print_scenario, entity_type, deleted_text):
    for record in api_client.list_records(entity_type):
        api_client.delete_record(entity_type, record)

    assert deleted_text not in print_scenario().text


def test_secret_faction_with_player_text_is_printed_below_the_banner(
    create_in_scenario, print_scenario
):
    cult = create_in_scenario("factions", name="Cult", playerText="Meet at dusk.", isSecret=True)
    create_in_scenario("roles", name="Edda", factionId=cult["id"])

    assert (
        print_scenario().text
        == "PLAYER SHEET Edda WHERE YOU BELONG Cult Secret faction Meet at dusk. Edda Page 1"
    )


@pytest.mark.parametrize(
    ("document_type", "player_text"),
    [("playerSheets", ""), ("badges", "Meet at dusk."), ("castList", "Meet at dusk.")],
)
def test_secret_faction_changes_no_colour_or_shape(
    api_client, create_in_scenario, print_scenario, document_type, player_text
):
    cult = create_in_scenario("factions", name="Cult", playerText=player_text, isSecret=True)
    role = create_in_scenario("roles", name="Edda")
    before = print_scenario(documentType=document_type, includeFields="faction")

    api_client.update_record("roles", role, factionId=cult["id"])

    after = print_scenario(documentType=document_type, includeFields="faction")
    assert after.get_drawing_commands() == before.get_drawing_commands()


@pytest.mark.usefixtures("marked_role")
@pytest.mark.parametrize(
    ("include_fields", "expected_text"),
    [("", "Border Feud Edda"), ("faction", "Border Feud Edda River Clan")],
)
def test_badge_shows_the_faction_only_on_request(print_scenario, include_fields, expected_text):
    assert print_scenario(documentType="badges", includeFields=include_fields).text == expected_text
