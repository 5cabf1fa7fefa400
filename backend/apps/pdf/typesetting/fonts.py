"""The embedded fonts, and the conversion of plain text to ReportLab's paragraph markup."""

import re
import unicodedata
from functools import cache
from html import escape
from itertools import groupby
from pathlib import Path

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

FONT_DIRECTORY = Path(__file__).parent.parent / "fonts"

TITLE_FONT = "Fraunces-SemiBold"
PROSE_FONT = "Literata-Regular"
PROSE_BOLD_FONT = "Literata-SemiBold"
PROSE_ITALIC_FONT = "Literata-Italic"
PROSE_BOLD_ITALIC_FONT = "Literata-SemiBoldItalic"
LABEL_FONT = "Inter-Regular"
LABEL_BOLD_FONT = "Inter-SemiBold"
EMOJI_FONT = "NotoEmoji-Regular"
CJK_FONT = "DroidSansFallback"

TEXT_FONTS = (
    TITLE_FONT,
    PROSE_FONT,
    PROSE_BOLD_FONT,
    PROSE_ITALIC_FONT,
    PROSE_BOLD_ITALIC_FONT,
    LABEL_FONT,
    LABEL_BOLD_FONT,
)
# Literata comes first because it replaces Fraunces, which has no Cyrillic or Greek.
FALLBACK_FONTS = (PROSE_BOLD_FONT, LABEL_FONT, EMOJI_FONT, CJK_FONT)

# Control characters, soft hyphens, joiners, direction marks, variation selectors and skin tones.
NON_PRINTING_CHARACTERS = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff"
    "\U0001f3fb-\U0001f3ff]"
)


@cache
def load_font(font_name: str) -> frozenset[str]:
    """Register the font with ReportLab once, and return the characters that it covers."""
    font = TTFont(font_name, FONT_DIRECTORY / f"{font_name}.ttf")
    pdfmetrics.registerFont(font)
    return frozenset(map(chr, font.face.charToGlyph))


def load_text_fonts() -> None:
    """Load the fonts that styles name. The larger fallback fonts load on first use."""
    for font_name in TEXT_FONTS:
        load_font(font_name)


def select_font(character: str, preferred_font: str) -> str:
    for font_name in (preferred_font, *FALLBACK_FONTS):
        if character in load_font(font_name):
            return font_name
    return preferred_font


def convert_to_markup(text: str, font_name: str) -> str:
    return "".join(convert_to_fragments(text, font_name))


def convert_to_fragments(text: str, font_name: str) -> list[str]:
    """Return `text` as escaped markup, with one fragment for each run of the same font.

    All user text must pass through here, because ReportLab's own tags can load files and URLs.
    """
    text = NON_PRINTING_CHARACTERS.sub("", unicodedata.normalize("NFC", text))
    if load_font(font_name).issuperset(text):
        return [build_font_tag(text, font_name)]
    runs = groupby(text, key=lambda character: select_font(character, font_name))
    return [build_font_tag("".join(run), run_font) for run_font, run in runs]


def build_font_tag(text: str, font_name: str) -> str:
    return f'<font name="{font_name}">{escape(text, quote=False)}</font>'
