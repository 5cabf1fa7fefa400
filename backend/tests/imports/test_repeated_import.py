def test_same_file_changes_nothing(api_client, import_table):
    content = 'Name,Faction,Notes,Props\nEdda,"River Clan, Abbey",Late,"Key\n\nMap"'
    import_table(content)
    roles = api_client.list_records("roles")
    assert import_table(content)["unchangedCount"] == 1
    assert api_client.list_records("roles") == roles


def test_changes_are_reported_by_field(import_table, create_role):
    create_role("Edda", goals="Win", secrets="Arson")
    assert import_table("Name,Goals,Secrets\nEdda,Flee,Arson")["changedFields"] == [
        {"fieldName": "goals", "recordCount": 1, "sampleNames": ["Edda"]}
    ]


def test_role_is_updated_by_name_in_any_case(import_table, create_role, list_values):
    create_role("Edda Thorne", goals="Win")
    import_table("Name,Goals\nedda  thorne,Flee")
    assert list_values("roles", "goals") == ["Flee"]


def test_empty_cells_erase_nothing(import_table):
    import_table("Name,Faction,Goal,Goal,Costume\nEdda,Abbey,Win,Flee,Cloak")
    assert import_table("Name,Faction,Goal,Goal,Costume\nEdda,,Win,,")["unchangedCount"] == 1


def test_changed_cell_replaces_only_its_section(import_table, create_role, list_values):
    create_role("Edda", organizerNotes="Late\n\n**Costume:** Cloak\n\nAsk Jo\n\n**Props:** Key")
    import_table("Name,Costume\nEdda,Armour")
    assert list_values("roles", "organizerNotes") == [
        "Late\n\n**Costume:** Armour\n\nAsk Jo\n\n**Props:** Key"
    ]


def test_paragraph_removed_from_player_text_is_removed(import_table, create_role, list_values):
    create_role("Edda", playerText="You lead.\n\n**Truth:** Oren did it.")
    import_table("Name,Player text\nEdda,You lead.")
    assert list_values("roles", "playerText") == ["You lead."]


def test_name_of_two_stored_roles_is_skipped(import_table, create_role):
    create_role("Guard")
    create_role("Guard")
    assert import_table("Name,Goals\nGuard,Win")["skippedRows"][0]["code"] == "ambiguous_name"


def test_deleted_role_is_not_updated(api_client, import_table, create_role):
    api_client.delete_record("roles", create_role("Edda"))
    assert import_table("Name,Goals\nEdda,Win")["createdCount"] == 1
