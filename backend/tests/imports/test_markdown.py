import pytest

from tests.imports.uploads import build_zip, post_notes


def test_each_uploaded_file_is_titled_by_its_decoded_name(api_client, list_values):
    post_notes(api_client, {"Der%20M%C3%BCller.md": "Text", "Letter.TXT": "Text"})
    assert list_values("libraryItems", "title") == ["Der Müller", "Letter"]


@pytest.mark.parametrize("encoding", ["utf-8", "cp850"])
def test_entry_name_without_the_utf8_flag_is_decoded(api_client, list_values, encoding):
    name = "Müller".encode(encoding)
    placeholder = "X" * len(name)
    content = build_zip({f"{placeholder}.md": "Text"}).replace(placeholder.encode(), name)
    post_notes(api_client, {"vault.zip": content})
    assert list_values("libraryItems", "title") == ["Müller"]


@pytest.mark.parametrize(
    ("path", "front_matter", "expected_type"),
    [
        ("04 NPCs/Port City/Mara.md", "", "npc"),
        ("Wichtige Orte/Mühle.md", "", "location"),
        ("Aventuras/Vado.md", "", "adventure"),
        ("Vorlesetexte/Nebel.md", "", "readAloud"),
        ("Quests/Ford/Mara.md", "tags: [pnj]", "npc"),
        ("World/Mill.md", "tags: ['#Location/POI']", "location"),
        ("NPCs/Mara.md", "tags: [tavern]", "npc"),
        ("NPCs/Note.md", "type: handout", "handout"),
        ("Lore/Calendar.md", "", "handout"),
    ],
)
def test_type_is_proposed(import_vault, path, front_matter, expected_type):
    [directory] = import_vault({path: f"---\n{front_matter}\n---\nText"})["directories"]
    assert directory["recordTypes"] == [expected_type]


def test_note_without_a_hint_follows_its_directory(import_vault, list_values):
    import_vault({"Folk/Mara.md": "---\ntags: npc\n---\nText", "Folk/Oren.md": "Text"})
    assert list_values("libraryItems", "type") == ["npc", "npc"]


def test_type_mapping_replaces_the_proposal(import_vault, list_values):
    import_vault({"NPCs/Mill.md": "Text"}, typeMapping={"NPCs": "location"})
    assert list_values("libraryItems", "type") == ["location"]


def test_directory_mapped_to_null_is_left_out(import_vault, list_values):
    import_vault({"Templates/NPC.md": "Text", "Mara.md": "Text"}, typeMapping={"Templates": None})
    assert list_values("libraryItems", "title") == ["Mara"]


def test_front_matter_gives_tags_and_aliases(api_client, import_vault):
    import_vault(
        {"Mara.md": "---\ntags: ['#ally', Ally]\naliases:\n  - Voss, the Elder\n---\nText"}
    )
    [item] = api_client.list_records("libraryItems")
    assert (item["tags"], item["aliases"]) == (["ally"], ["Voss, the Elder"])


def test_other_properties_follow_the_text_as_written(import_vault, list_values):
    import_vault({"Mara.md": "---\nalive: no\nhome: ['[[Mill]]', 007]\nart: a.png\n---\nText"})
    assert list_values("libraryItems", "body") == [
        "Text\n\n---\n\n- **Alive:** no\n- **Home:** Mill, 007"
    ]


def test_property_name_is_split_into_words(import_vault, list_values):
    import_vault({"Mara.md": "---\nparty1relation_type: Ally\n---"})
    assert list_values("libraryItems", "body") == ["- **Party 1 relation type:** Ally"]


def test_over_long_alias_stays_in_the_text(import_vault, list_values):
    import_vault({"Mara.md": f"---\naliases: {'a' * 41}\n---"})
    assert list_values("libraryItems", "body") == [f"- **Aliases:** {'a' * 41}"]


def test_heading_that_repeats_the_title_is_removed(import_vault, list_values):
    import_vault({"Mara.md": "# Mara\nText"})
    assert list_values("libraryItems", "body") == ["Text"]


@pytest.mark.parametrize("link", ["[[mara|her]]", "[[NPCs/Mara#Past]]", "[[Ferrywoman]]"])
def test_link_in_an_adventure_links_the_item(import_vault, list_values, link):
    import_vault(
        {
            "Adventures/Ford.md": f"{link} meets [[Nobody]] and {link}.",
            "NPCs/Mara.md": "---\naliases: Ferrywoman\n---\nText",
        }
    )
    [item_id] = list_values("libraryItems", "id")
    assert list_values("links", "itemId") == [item_id]


def test_repeated_file_name_gets_its_directory_name(import_vault, list_values):
    import_vault({"NPCs/Ford/Guard.md": "Tall", "NPCs/Mill/Guard.md": "Short"})
    assert list_values("libraryItems", "title") == ["Guard", "Guard (Mill)"]


def test_hidden_directories_are_not_reported(import_vault):
    report = import_vault({".trash/Old.md": "Text", "__MACOSX/Mara.md": "Text", "Mara.md": "Text"})
    assert (report["createdCount"], report["skippedFiles"]) == (1, [])


@pytest.mark.parametrize(
    ("path", "content", "expected_code"),
    [
        ("map.png", "PNG", "attachment"),
        ("Map.md", "---\nexcalidraw-plugin: parsed\n---\nText", "attachment"),
        ("Empty.md", "---\ntags: npc\n---\n![[map.png]]", "empty_note"),
        ("Broken.md", "---\na: b: c\n---\nText", "invalid_front_matter"),
        ("Rules.md", "---\nText between rules\n---\nText", "invalid_front_matter"),
        ("Alias.md", "---\na: &a [x, x]\nb: [*a, *a]\n---\nText", "invalid_front_matter"),
        pytest.param("Deep.md", f"---\na: {'[' * 2000}\n---", "invalid_front_matter", id="nested"),
        pytest.param("Long.md", "word " * 10_001, "too_long", id="long"),
        pytest.param("Binary.md", bytes(range(256)) * 8, "unreadable_note", id="binary"),
    ],
)
def test_unusable_file_is_reported(import_vault, path, content, expected_code):
    [skipped_file] = import_vault({"Mara.md": "Text", path: content})["skippedFiles"]
    assert (skipped_file["path"], skipped_file["code"]) == (path, expected_code)


def test_attachments_are_reported_last(import_vault):
    report = import_vault({"Art.png": "PNG", "Blank.md": ""})
    assert [file["path"] for file in report["skippedFiles"]] == ["Blank.md", "Art.png"]


def test_report_counts_what_is_left_out(import_vault):
    report = import_vault({"Mara.md": "Text ![[a.png]] ![[b.png]]\n```dataview\nLIST\n```"})
    assert (report["omittedEmbedCount"], report["omittedQueryCount"]) == (2, 1)


def test_dry_run_counts_notes_without_saving_them(import_vault, list_values):
    assert import_vault({"Mara.md": "Text"}, dryRun=True)["createdCount"] == 1
    assert list_values("libraryItems", "title") == []


def test_5001_notes_are_refused_with_the_limit(import_vault):
    error = import_vault({f"{index}.md": "Text" for index in range(5001)})
    assert (error["code"], error["limit"]) == ("too_many_notes", 5000)


def test_archive_without_notes_is_refused(import_vault):
    assert import_vault({"map.png": "PNG"})["code"] == "empty_file"


def test_corrupt_archive_is_refused(api_client):
    assert post_notes(api_client, {"vault.zip": "Text"}).json()["code"] == "unreadable_file"


def test_inline_tag_proposes_the_type(import_vault, list_values):
    import_vault({"Mara.md": "A ferrywoman. #npc"})
    assert list_values("libraryItems", "type") == ["npc"]
