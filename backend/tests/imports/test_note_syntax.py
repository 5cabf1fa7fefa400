import pytest

from apps.imports.notes.block_syntax import convert_markdown
from apps.imports.notes.inline_syntax import ConversionLog
from apps.imports.notes.scenes import split_scenes

CONVERSIONS = {
    "link": ("See [[Old Mill]].", "See Old Mill."),
    "labelled link": ("[[Places/Old Mill#Cellar|the mill]]", "the mill"),
    "link with a path": ("[[Places/Old Mill]]", "Old Mill"),
    "link in a table": ("a | b\n-|-\n[[Mill\\|mill]] | c", "a | b\n-|-\nmill | c"),
    "Markdown link to a note": ("[the mill](Old%20Mill.md)", "the mill"),
    "embeds": ("Text\n![[map.png]]\n![Map](map.png)", "Text"),
    "callout": ("> [!note]- Arrival\n> Fog rises.", "> **Arrival**\n>\n> Fog rises."),
    "callout without a title": ("> [!quote]\n> Fog rises.", "> Fog rises."),
    "callout without a body": ("> [!warning] Trapped", "> **Trapped**"),
    "query": ("Text\n\n```dataview\nLIST\n```", "Text"),
    "callout around an unclosed query": ("> [!info] Kin\n> ```dataview\n> LIST\n\nText", "Text"),
    "heading above a query": ("## Kin\n```dataviewjs\nx\n```\n## Goals\nWin", "## Goals\n\nWin"),
    "table of input fields": ("a | b\n---|---\n**Age** | `INPUT[text:age]`\n\nText", "Text"),
    "comment": ("Come at dusk.%% It is\na trap. %%", "Come at dusk."),
    "HTML": ('<span style="color: red"><b>Elves</b></span><br>20%', "**Elves**\n20%"),
    "highlight": ("A ==clue==", "A **clue**"),
    "dice": ("Roll `dice: 2d6`", "Roll 2d6"),
    "block identifier": ("A clue ^a1b2c3", "A clue"),
}


@pytest.mark.parametrize(("source", "expected"), CONVERSIONS.values(), ids=CONVERSIONS)
def test_obsidian_syntax_becomes_plain_markdown(source, expected):
    assert convert_markdown(source, ConversionLog()) == expected


@pytest.mark.parametrize(
    "markdown",
    [
        "# WANTED\n\n# 500 gold",
        "```\n[[not a link]]\n\n> text\n```",
        "- One\n\n  Second paragraph\n  - Two",
        "[Rules](https://example.com/rules.md)",
        "Roll <10 or 2^3",
    ],
)
def test_plain_markdown_is_unchanged(markdown):
    assert convert_markdown(markdown, ConversionLog()) == markdown


def test_deeply_nested_quote_keeps_its_text():
    assert convert_markdown(">" * 5000 + " Echo", ConversionLog()).endswith("> Echo")


def test_scenes_split_at_the_highest_repeated_heading_level():
    markdown = "# Part one\nIntro\n## **Ford**\nFog\n### Clue\nA key\n### Foe\nA rat\n## Mill\nDust"
    assert split_scenes("Low Water", markdown) == (
        "# Part one\n\nIntro",
        [
            {"title": "Ford", "body": "Fog\n\n### Clue\n\nA key\n\n### Foe\n\nA rat"},
            {"title": "Mill", "body": "Dust"},
        ],
    )


@pytest.mark.parametrize("markdown", ["## Ford\n\nFog", "```\n# a\n# b\n```", "> # a\n> # b"])
def test_note_without_repeated_top_level_headings_is_one_scene(markdown):
    assert split_scenes("Low Water", markdown) == ("", [{"title": "Low Water", "body": markdown}])
