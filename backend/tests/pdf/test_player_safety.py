import pytest

MARKER = "HIDDEN"


@pytest.fixture
def marked_role(api_client, scenario, create_in_scenario):
    """A role with MARKER in everything around it that its player must not see."""
    api_client.update_record("scenarios", scenario, premise=MARKER)
    clan = create_in_scenario(
        "factions", name="River Clan", description=MARKER, playerText="Wear blue."
    )
    cult = create_in_scenario(
        "factions", name=MARKER, description=MARKER, playerText=" \n", isSecret=True
    )
    role = create_in_scenario(
        "roles",
        name="Edda",
        playerText="You lead.",
        factionId=cult["id"],
        additionalFactionIds=[clan["id"]],
        brief=f"{MARKER}-brief",
        goals=f"{MARKER}-goals",
        secrets=f"{MARKER}-secrets",
        organizerNotes=MARKER,
    )
    plot = create_in_scenario("plots", title=MARKER, organizerNotes=MARKER)
    api_client.create_record(
        "plotParts", plotId=plot["id"], roleId=role["id"], playerText="You saw smoke."
    )
    create_in_scenario("scheduleEntries", title=MARKER, organizerNotes=MARKER, startOffsetMinutes=0)
    for npc_title, player_text in (("Mara", "Your aunt."), (MARKER, "")):
        npc = api_client.create_record("libraryItems", type="npc", title=npc_title, body=MARKER)
        create_in_scenario(
            "relationships",
            sourceRoleId=role["id"],
            targetNpcId=npc["id"],
            playerText=player_text,
            organizerNotes=MARKER,
        )
    deleted_role = create_in_scenario("roles", name=MARKER, playerText=MARKER)
    create_in_scenario(
        "relationships", sourceRoleId=role["id"], targetRoleId=deleted_role["id"], playerText=MARKER
    )
    api_client.delete_record("roles", deleted_role)
    return role


@pytest.mark.usefixtures("marked_role")
def test_player_sheet_holds_exactly_the_allowlist(print_scenario):
    assert print_scenario().text == (
        "R CHARACTER SHEET Edda River Clan WHO YOU ARE You lead. WHERE YOU BELONG River Clan "
        "Wear blue. WHAT YOU KNOW You saw smoke. WHO YOU KNOW Mara Your aunt. Edda Page 1"
    )


@pytest.mark.usefixtures("marked_role")
@pytest.mark.parametrize("document_type", ["playerSheets", "castList", "badges"])
def test_marker_is_absent_from_text_metadata_and_outline(print_scenario, document_type):
    document = print_scenario(documentType=document_type, includeFields="faction")

    assert MARKER not in f"{document.text} {document.metadata} {document.outline}"


@pytest.mark.usefixtures("marked_role")
@pytest.mark.parametrize(
    ("include_fields", "expected_words"),
    [
        ("brief", ["HIDDEN-brief"]),
        ("goals,secrets", ["HIDDEN-goals", "HIDDEN-secrets"]),
        (["secrets", "brief"], ["HIDDEN-brief", "HIDDEN-secrets"]),
    ],
)
def test_include_fields_adds_only_the_named_fields(print_scenario, include_fields, expected_words):
    words = print_scenario(includeFields=include_fields).text.split()

    assert [word for word in words if MARKER in word] == expected_words


@pytest.mark.usefixtures("marked_role")
def test_include_fields_refuses_organizer_notes(request_scenario_pdf):
    assert request_scenario_pdf(includeFields="organizerNotes").status_code == 400


def test_player_sheet_omits_incoming_relationships(marked_role, create_in_scenario, print_scenario):
    rival = create_in_scenario("roles", name="Oren")
    create_in_scenario(
        "relationships", sourceRoleId=rival["id"], targetRoleId=marked_role["id"], playerText=MARKER
    )

    assert MARKER not in print_scenario(roleId=marked_role["id"]).text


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
        == "CHARACTER SHEET Edda WHERE YOU BELONG Cult Secret faction Meet at dusk. Edda Page 1"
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
