import pytest


@pytest.mark.parametrize(
    ("markdown", "expected_text"),
    [
        ("# Orders\n**Hold** the *ford*", "Orders Hold the ford"),
        ("- Salt\n  - Fine", "• Salt • Fine"),
        ("3. Row\n4. Ring", "3. Row 4. Ring"),
        ("> The lake\n>> lies flat", "The lake lies flat"),
        ("| d4 | Rumour |\n|--|--|\n| 1 | Wax |", "d4 Rumour 1 Wax"),
        ("```\n*literal*\n```", "*literal*"),
        ("~~Old~~ `code`\n\n---\nEnd", "Old code End"),
        ("[Map](https://example.org/map)", "Map (https://example.org/map)"),
        ("![A map](map.png)", "A map"),
    ],
)
def test_markdown_is_rendered(print_handout, markdown, expected_text):
    assert print_handout(markdown).text == f"Letter {expected_text}"


@pytest.mark.parametrize(
    "text",
    ['<img src="missing.png"/>', "</font><para>", "R&D &amp; co", "[Secret]: poison", "{0} %s"],
)
def test_other_markup_is_printed_as_text(print_handout, text):
    assert print_handout(text, title=text).text == f"{text} {text}"


def test_link_is_not_clickable(print_handout):
    assert print_handout("[Map](https://example.org/map)").pages[0].annotations is None


def test_single_line_break_is_kept(print_handout):
    page = print_handout("Dear Mara,\ncome home.").pages[0]

    assert page.extract_text().splitlines() == ["Letter", "Dear Mara,", "come home."]


def test_quote_ends_at_the_first_line_without_its_marker(print_handout):
    assert print_handout("> A bell\n> tolls\nA trap").get_fonts_by_text() == {
        "Letter": "Fraunces-SemiBold",
        "A bell": "Literata-Italic",
        "tolls": "Literata-Italic",
        "A trap": "Literata-Regular",
    }


def test_emphasis_selects_the_font(print_handout):
    assert print_handout("plain\n**bold**\n*italic*\n***both***").get_fonts_by_text() == {
        "Letter": "Fraunces-SemiBold",
        "plain": "Literata-Regular",
        "bold": "Literata-SemiBold",
        "italic": "Literata-Italic",
        "both": "Literata-SemiBoldItalic",
    }


@pytest.mark.parametrize(
    ("title", "expected_font"),
    [
        ("Письмо", "Literata-SemiBold"),
        ("✓", "Inter-Regular"),
        ("⚔", "NotoEmoji-Regular"),
        ("李明さん", "DroidSansFallback"),
    ],
)
def test_character_outside_the_title_font_uses_a_fallback(print_handout, title, expected_font):
    assert print_handout("", title=title).get_fonts_by_text() == {title: expected_font}


def test_emoji_and_unsupported_scripts_do_not_fail_the_document(print_handout):
    assert print_handout("🔥 👩🏽‍🚀 🇵🇱 مرحبا The end", title="🐉").text.endswith("The end")


def test_chinese_text_wraps_without_spaces(print_handout):
    lines = print_handout("河" * 50).pages[0].extract_text().split()

    assert lines == ["Letter", "河" * 25, "河" * 25]


def test_combining_accent_is_composed(print_handout):
    assert print_handout("Mu\u0308ller").text == "Letter Müller"


@pytest.mark.parametrize(
    "markdown",
    [
        pytest.param("> " + "ford " * 1500, id="quote"),
        pytest.param("- ford\n" * 1500, id="list"),
        pytest.param("# " + "ford " * 1500, id="heading"),
        pytest.param("**ford** ford " * 750, id="emphasis"),
        pytest.param(
            "|a" * 6 + "\n" + "|-" * 6 + "\n" + ("|" + "ford " * 375 + "\n") * 4, id="table"
        ),
    ],
)
def test_block_longer_than_a_page_loses_no_word(print_handout, markdown):
    assert print_handout(markdown).text.count("ford") == 1500


def test_table_rows_of_about_one_page_in_height_lose_no_word(print_handout):
    header = "|" + "|".join(["a" * 36] * 12) + "\n" + "|-" * 12 + "\n"
    rows = "".join("|" + "ford " * line_count + "\n" for line_count in range(55, 66))

    assert print_handout(header + rows).text.count("ford") == 660


def test_table_of_more_than_12_columns_is_printed_as_text(print_handout):
    assert "|a" * 13 in print_handout("|a" * 13 + "\n" + "|-" * 13).text


def test_handout_omits_tags_and_aliases(print_handout):
    assert print_handout("Come.", tags=["forgery"], aliases=["bait"]).text == "Letter Come."
