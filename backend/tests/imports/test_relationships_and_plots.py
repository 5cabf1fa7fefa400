import pytest


@pytest.fixture(autouse=True)
def character_ids(api_client, create_role):
    return {
        "Edda": create_role("Edda")["id"],
        "Oren": create_role("Oren")["id"],
        "Miller": api_client.create_record("libraryItems", type="npc", title="Miller")["id"],
        "Widow": api_client.create_record("libraryItems", type="npc", title="Widow")["id"],
    }


def test_repeated_pair_merges_its_text(import_table, list_values):
    import_table("from,to,text\nEdda,Oren,Rivals\nEdda,Oren,Kin\nEdda,Oren,Kin", "relationship")
    assert list_values("relationships", "organizerNotes") == ["**text:**\nRivals\n\nKin"]


def test_each_direction_is_its_own_relationship(import_table):
    assert import_table("from,to\nEdda,Oren\nOren,Edda", "relationship")["createdCount"] == 2


def test_mapped_relationship_text_reaches_the_player(import_table, list_values):
    mapping = ["source", "target", "playerText"]
    import_table("from,to,text\nEdda,Oren,Rivals", "relationship", columnMapping=mapping)
    assert list_values("relationships", "playerText") == ["Rivals"]


def test_npc_to_role_row_is_reversed(api_client, import_table, character_ids):
    import_table("from,to\nMiller,Edda", "relationship")
    [relationship] = api_client.list_records("relationships")
    assert relationship["sourceRoleId"] == character_ids["Edda"]
    assert relationship["targetNpcId"] == character_ids["Miller"]


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        ("Miller,Widow", "npc_pair"),
        ("Edda,edda", "self_relationship"),
        ("Edda,Nobody", "unresolved_name"),
        ("Edda,", "missing_name"),
    ],
)
def test_invalid_pair_is_skipped(import_table, row, expected_code):
    [skipped_row] = import_table(f"from,to\n{row}", "relationship")["skippedRows"]
    assert skipped_row["code"] == expected_code


def test_second_relationship_import_adds_no_text(import_table):
    content = "from,to,text\nEdda,Miller,Debt\nMiller,Edda,Fear"
    import_table(content, "relationship")
    assert import_table(content, "relationship")["unchangedCount"] == 1


def test_plot_gets_a_part_for_each_role(import_table, list_values, character_ids):
    import_table('Title,Roles\nThe vote,"Edda, Miller"', "plot")
    assert list_values("plotParts", "roleId") == [character_ids["Edda"]]


def test_npcs_of_a_plot_stay_in_its_notes(import_table, list_values):
    import_table('Title,Roles,Notes\nThe vote,"Edda, Miller, Widow",At dusk', "plot")
    assert list_values("plots", "organizerNotes") == ["At dusk\n\n**NPCs:** Miller, Widow"]


def test_plot_with_an_unresolved_name_is_skipped_with_that_name(import_table):
    [skipped_row] = import_table('Title,Roles\nThe vote,"Edda, Orin"', "plot")["skippedRows"]
    assert (skipped_row["code"], skipped_row["name"]) == ("unresolved_name", "Orin")


def test_second_plot_import_adds_only_the_new_role(import_table):
    import_table('Title,Roles\nThe vote,"Edda, Miller"', "plot")
    assert import_table('Title,Roles\nThe vote,"Edda, Miller, Oren"', "plot")["changedFields"] == [
        {"fieldName": "roles", "recordCount": 1, "sampleNames": ["The vote"]}
    ]
