import pytest


def list_bookmarks(document):
    return [bookmark.title for bookmark in document.outline]


def test_each_sheet_starts_a_page_and_numbers_its_own_pages(create_in_scenario, print_scenario):
    create_in_scenario("roles", name="Bram", playerText="A line\n" * 40)
    create_in_scenario("roles", name="Edda")

    footers = [text[-len("Bram Page 1") :] for text in print_scenario().page_texts]

    assert footers == ["Bram Page 1", "Bram Page 2", "Edda Page 1"]


def test_double_sided_adds_a_blank_page_to_sheets_with_an_odd_page_count(
    create_in_scenario, print_scenario
):
    create_in_scenario("roles", name="Bram")
    create_in_scenario("roles", name="Edda", playerText="A line\n" * 40)

    page_texts = print_scenario(doubleSided=True).page_texts

    assert [text == "" for text in page_texts] == [False, True, False, False]


def test_sheets_are_sorted_by_name(create_in_scenario, print_scenario):
    for name in ("Zofia", "Guard 10", "Łucja", "guard 2", "Édith"):
        create_in_scenario("roles", name=name)

    assert list_bookmarks(print_scenario()) == ["Édith", "guard 2", "Guard 10", "Łucja", "Zofia"]


def test_faction_id_selects_main_and_additional_members(create_in_scenario, print_scenario):
    clan = create_in_scenario("factions", name="River Clan")
    create_in_scenario("roles", name="Bram", factionId=clan["id"])
    create_in_scenario("roles", name="Edda", additionalFactionIds=[clan["id"]])
    create_in_scenario("roles", name="Oren")

    assert list_bookmarks(print_scenario(factionId=clan["id"])) == ["Bram", "Edda"]


def test_role_id_selects_one_role(create_in_scenario, print_scenario):
    create_in_scenario("roles", name="Bram")
    edda = create_in_scenario("roles", name="Edda")

    assert list_bookmarks(print_scenario(roleId=edda["id"])) == ["Edda"]


def test_plot_parts_are_sorted_by_plot_title(api_client, create_in_scenario, print_scenario):
    role = create_in_scenario("roles", name="Edda")
    for title in "QWERTY":
        plot = create_in_scenario("plots", title=title)
        api_client.create_record(
            "plotParts", plotId=plot["id"], roleId=role["id"], playerText=title
        )

    assert "E Q R T W Y" in print_scenario().text


def test_sheet_of_25000_characters_loses_no_word(create_in_scenario, print_scenario):
    create_in_scenario("roles", name="Edda", playerText="ford " * 5000)

    assert print_scenario().text.count("ford") == 5000


@pytest.mark.parametrize("document_type", ["playerSheets", "organizerSheets", "castList", "badges"])
@pytest.mark.parametrize("name", ["Żaneta Łęcka", "Анна Щербакова", "<b>Tom & Ann</b>"])
def test_role_name_is_printed_as_written(create_in_scenario, print_scenario, document_type, name):
    create_in_scenario("roles", name=name)

    assert name in print_scenario(documentType=document_type).text


@pytest.mark.parametrize(
    "field_name", ["playerName", "brief", "playerText", "goals", "secrets", "organizerNotes"]
)
def test_organizer_sheet_has_every_role_field(create_in_scenario, print_scenario, field_name):
    create_in_scenario("roles", name="Edda", **{field_name: "Field value"})

    assert "Field value" in print_scenario(documentType="organizerSheets").text


def test_organizer_sheet_has_incoming_relationships(create_in_scenario, print_scenario):
    edda = create_in_scenario("roles", name="Edda")
    oren = create_in_scenario("roles", name="Oren")
    create_in_scenario(
        "relationships",
        sourceRoleId=oren["id"],
        targetRoleId=edda["id"],
        organizerNotes="Old flame",
    )

    text = print_scenario(documentType="organizerSheets", roleId=edda["id"]).text

    assert "HOW OTHERS SEE THIS ROLE Oren Organizer only Old flame" in text


def test_plot_notes_continue_across_pages(api_client, create_in_scenario, print_scenario):
    role = create_in_scenario("roles", name="Edda")
    plot = create_in_scenario("plots", title="Granary fire", organizerNotes="smoke " * 2000)
    api_client.create_record("plotParts", plotId=plot["id"], roleId=role["id"])

    text = print_scenario(documentType="organizerSheets").text

    assert (text.count("Granary fire"), text.count("smoke")) == (1, 2000)


def test_cast_list_groups_roles_and_players_by_faction(create_in_scenario, print_scenario):
    clan = create_in_scenario("factions", name="River Clan")
    create_in_scenario("roles", name="Edda", playerName="Priya", factionId=clan["id"])
    create_in_scenario("roles", name="Bram")

    text = print_scenario(documentType="castList").text

    assert "River Clan Player Edda Priya Without a faction Player Bram" in text


@pytest.mark.parametrize(("role_count", "expected_text"), [(1, " 1 role "), (2, " 2 roles ")])
def test_cast_list_counts_its_roles(create_in_scenario, print_scenario, role_count, expected_text):
    for _ in range(role_count):
        create_in_scenario("roles", name="Guard")

    assert expected_text in print_scenario(documentType="castList").text


def test_page_holds_eight_badges(create_in_scenario, print_scenario):
    for number in range(9):
        create_in_scenario("roles", name=f"Guard {number}")

    page_texts = print_scenario(documentType="badges").page_texts

    assert [text.count("Guard") for text in page_texts] == [8, 1]


def test_query_count_does_not_grow_with_the_cast(
    api_client, create_in_scenario, print_scenario, django_assert_max_num_queries
):
    plot = create_in_scenario("plots", title="Granary fire")
    for number in range(10):
        role = create_in_scenario("roles", name=f"Guard {number}")
        api_client.create_record("plotParts", plotId=plot["id"], roleId=role["id"])

    with django_assert_max_num_queries(9):
        print_scenario(documentType="organizerSheets")
