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

# Literata comes first because it stands in for Fraunces, which has no Cyrillic or Greek.
FALLBACK_FONTS = (PROSE_BOLD_FONT, LABEL_FONT, EMOJI_FONT)

# Control characters, soft hyphens, joiners, direction marks, variation selectors and skin tones.
NON_PRINTING_CHARACTERS = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff"
    "\U0001f3fb-\U0001f3ff]"
)


@cache
def load_fonts() -> dict[str, frozenset[str]]:
    """Register the fonts with ReportLab once, and return the characters that each one covers."""
    characters_by_font = {}
    for font_path in FONT_DIRECTORY.glob("*.ttf"):
        font = TTFont(font_path.stem, font_path)
        pdfmetrics.registerFont(font)
        characters_by_font[font_path.stem] = frozenset(map(chr, font.face.charToGlyph))
    return characters_by_font


def select_font(character: str, preferred_font: str) -> str:
    characters_by_font = load_fonts()
    for font_name in (preferred_font, *FALLBACK_FONTS):
        if character in characters_by_font[font_name]:
            return font_name
    return preferred_font


def convert_to_markup(text: str, font_name: str) -> str:
    return "".join(convert_to_fragments(text, font_name))


def convert_to_fragments(text: str, font_name: str) -> list[str]:
    """Return `text` as escaped markup, with one fragment for each run of the same font.

    All user text must pass through here, because ReportLab's own tags can load files and URLs.
    """
    text = NON_PRINTING_CHARACTERS.sub("", unicodedata.normalize("NFC", text))
    if load_fonts()[font_name].issuperset(text):
        return [build_font_tag(text, font_name)]
    runs = groupby(text, key=lambda character: select_font(character, font_name))
    return [build_font_tag("".join(run), run_font) for run_font, run in runs]


def build_font_tag(text: str, font_name: str) -> str:
    return f'<font name="{font_name}">{escape(text, quote=False)}</font>'
