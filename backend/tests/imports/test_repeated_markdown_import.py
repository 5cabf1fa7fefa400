import pytest


@pytest.fixture
def edited_item(api_client, import_vault):
    import_vault({"NPCs/Mara.md": "Old"})
    [item] = api_client.list_records("libraryItems")
    return api_client.update_record("libraryItems", item, body="Edited")


def test_same_vault_changes_nothing(import_vault):
    vault = {"Quests/Ford.md": "[[Guard]]", "NPCs/Guard.md": "Tall", "NPCs/Mill/Guard.md": "Short"}
    import_vault(vault)
    assert import_vault(vault)["unchangedCount"] == 3


def test_changed_note_updates_its_item(import_vault, list_values):
    import_vault({"NPCs/Mara.md": "Old"})
    import_vault({"Vault/NPCs/Mara.md": "New"})
    assert list_values("libraryItems", "body") == ["New"]


def test_changed_note_updates_its_adventure(import_vault, list_values):
    import_vault({"Quests/Ford.md": "Old"})
    import_vault({"Quests/Ford.md": "New"})
    assert list_values("adventures", "scenes") == [[{"title": "Ford", "body": "New"}]]


@pytest.mark.parametrize("note_text", ["Old", "New"])
def test_edited_item_keeps_its_text(edited_item, import_vault, list_values, note_text):
    import_vault({"NPCs/Mara.md": note_text})
    assert list_values("libraryItems", "body") == ["Edited"]


def test_changed_note_of_an_edited_item_is_reported(edited_item, import_vault):
    [skipped_file] = import_vault({"NPCs/Mara.md": "New"})["skippedFiles"]
    assert skipped_file["code"] == "edited_in_app"


def test_replace_edits_overwrites_an_edited_item(edited_item, import_vault, list_values):
    import_vault({"NPCs/Mara.md": "New"}, replaceEdits=True)
    assert list_values("libraryItems", "body") == ["New"]


def test_adventure_written_in_the_app_keeps_its_text(api_client, import_vault, list_values):
    api_client.create_record("adventures", title="Ford", summary="Mine")
    import_vault({"Quests/Ford.md": "Text"})
    assert list_values("adventures", "summary") == ["Mine"]


def test_dry_run_does_not_mark_a_note_as_imported(import_vault, list_values):
    import_vault({"NPCs/Mara.md": "Old"})
    import_vault({"NPCs/Mara.md": "New"}, dryRun=True)
    import_vault({"NPCs/Mara.md": "New"})
    assert list_values("libraryItems", "body") == ["New"]
