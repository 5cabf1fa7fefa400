"""The colours and text styles of all documents. Sizes are in points."""

import colorsys
from functools import cache
from typing import Any

from reportlab.lib.colors import Color, HexColor, white
from reportlab.lib.enums import TA_CENTER, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle

from apps.pdf.typesetting import fonts

TEXT_COLOUR = HexColor("#221A18")
SUBTLE_TEXT_COLOUR = HexColor("#564B46")
RULE_COLOUR = HexColor("#C9BDAC")
PRIMARY_COLOUR = HexColor("#9C2723")
PRIMARY_CONTAINER_COLOUR = HexColor("#FAEFEC")
HIGHLIGHT_COLOUR = HexColor("#7A5410")
HIGHLIGHT_CONTAINER_COLOUR = HexColor("#FAF3E1")
NO_FACTION_COLOUR = HexColor("#B79B7E")
MOON_COLOUR = HexColor("#FFE9BF")
COVER_COLOURS = tuple(
    map(HexColor, ("#40BF6A", "#40BFB5", "#408ABF", "#5540BF", "#9540BF", "#BF4095", "#BF4055"))
)
MAX_SATURATION = 0.42


def set_lightness(colour: Color, lightness: float) -> Color:
    """Return the hue of colour at a fixed lightness, so that any colour also prints in grey."""
    hue, _, saturation = colorsys.rgb_to_hls(colour.red, colour.green, colour.blue)
    return Color(*colorsys.hls_to_rgb(hue, lightness, min(saturation, MAX_SATURATION)))


@cache
def create_style(
    font_name: str, font_size: float, leading: float, **attributes: Any
) -> ParagraphStyle:
    return ParagraphStyle("base", textColor=TEXT_COLOUR, allowWidows=0).clone(
        font_name, fontName=font_name, fontSize=font_size, leading=leading, **attributes
    )


COVER_TITLE = create_style(fonts.TITLE_FONT, 36, 41, textColor=white)
COVER_SUBTITLE = create_style(fonts.LABEL_BOLD_FONT, 9.5, 13, textColor=MOON_COLOUR)
TITLE = create_style(fonts.TITLE_FONT, 30, 35)
CENTERED_TITLE = create_style(fonts.TITLE_FONT, 26, 31, alignment=TA_CENTER)
HEADING = create_style(fonts.TITLE_FONT, 17, 22)
SUBHEADING = create_style(fonts.TITLE_FONT, 13, 17, spaceBefore=6, spaceAfter=3)
SIDE_HEADING = create_style(fonts.TITLE_FONT, 11, 14.5, spaceAfter=1)
MINOR_HEADING = create_style(fonts.PROSE_BOLD_FONT, 11, 16, spaceBefore=4, spaceAfter=2)

PROSE = create_style(
    fonts.PROSE_FONT,
    11,
    16.5,
    spaceAfter=8,
    bulletFontName=fonts.PROSE_BOLD_FONT,
    bulletFontSize=11,
)
NOTE = PROSE.clone("note", fontSize=9.5, bulletFontSize=9.5, leading=14, spaceAfter=6)
LARGE_PROSE = PROSE.clone("large", fontSize=12.5, bulletFontSize=12.5, leading=20, spaceAfter=10)
DISPLAY_PROSE = PROSE.clone("display", fontSize=18, bulletFontSize=14, leading=29, spaceAfter=16)

CAPTION = create_style(fonts.LABEL_FONT, 8.5, 12, textColor=SUBTLE_TEXT_COLOUR, spaceAfter=4)
CENTERED_CAPTION = CAPTION.clone("centered", alignment=TA_CENTER)
RIGHT_CAPTION = CAPTION.clone("right", alignment=TA_RIGHT)
PANEL_LABEL = create_style(fonts.LABEL_BOLD_FONT, 7.5, 10, textColor=PRIMARY_COLOUR, spaceAfter=2)
ROW_TITLE = create_style(fonts.LABEL_BOLD_FONT, 10, 14)
ROW_TEXT = create_style(fonts.LABEL_FONT, 10, 14)
CONTENTS_NUMBER = create_style(fonts.TITLE_FONT, 11, 15, textColor=PRIMARY_COLOUR)
CHAPTER_NUMBER = create_style(fonts.TITLE_FONT, 15, 20, textColor=white, alignment=TA_CENTER)
BADGE_FACTION = create_style(fonts.LABEL_BOLD_FONT, 11, 14, textColor=white, alignment=TA_CENTER)
