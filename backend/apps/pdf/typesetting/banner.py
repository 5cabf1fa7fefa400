from textwrap import shorten

from reportlab.lib.colors import Color

from apps.pdf.typesetting import artwork, styles
from apps.pdf.typesetting.flowables import FullWidthFlowable, draw_label
from apps.pdf.typesetting.text import Box, draw_fitted_text

MAX_SUBTITLE_LENGTH = 220
PADDING = 20
SHIELD_WIDTH = 55
SHIELD_HEIGHT = 66


class Banner(FullWidthFlowable):
    """The head of a sheet: a label, title and subtitle on a landscape, and a faction's shield."""

    fixed_height = 136

    def __init__(
        self,
        label: str,
        title: str,
        subtitle: str,
        colour: Color = styles.NO_FACTION_COLOUR,
        faction_name: str = "",
    ) -> None:
        super().__init__()
        self.label = label
        self.title = title
        self.subtitle = shorten(subtitle, MAX_SUBTITLE_LENGTH, placeholder=" …")
        self.colour = colour
        self.faction_name = faction_name
        self.spaceAfter = 8

    def draw(self) -> None:
        artwork.clip_to_rounded_rectangle(self.canv, self.width, self.height)
        artwork.draw_day_landscape(self.canv, self.width, self.height, self.colour, self.title)
        shield_left = self.width - PADDING - SHIELD_WIDTH
        if self.faction_name:
            shield_box = Box(shield_left, 50, SHIELD_WIDTH, SHIELD_HEIGHT)
            artwork.draw_shield(self.canv, shield_box, self.colour, self.faction_name)
        text_width = shield_left - 2 * PADDING
        draw_label(self.canv, self.label, self.colour, PADDING, 110)
        draw_fitted_text(self.canv, self.title, styles.TITLE, Box(PADDING, 66, text_width, 42))
        draw_fitted_text(
            self.canv, self.subtitle, styles.ROW_TEXT, Box(PADDING, 46, text_width, 20)
        )
