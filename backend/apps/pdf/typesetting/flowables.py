"""Page elements that several documents share."""

from reportlab.lib.colors import Color
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable

from apps.pdf.typesetting import styles
from apps.pdf.typesetting.artwork import draw_diamond, draw_rule
from apps.pdf.typesetting.fonts import LABEL_BOLD_FONT

LABEL_FONT_SIZE = 8.5
LABEL_TRACKING = 0.8
HEADING_REQUIRED_HEIGHT = 76
SECTION_REQUIRED_HEIGHT = 124


class FullWidthFlowable(Flowable):
    """A drawing that takes the width of the page. Subclasses set fixed_height."""

    fixed_height: float

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        self.width, self.height = available_width, self.fixed_height
        return self.width, self.height


class RequiredSpace(Flowable):
    """Moves what follows to the next page unless required_height is left on this one.

    Unlike ReportLab's CondPageBreak, it also works inside a Panel.
    """

    def __init__(self, required_height: float) -> None:
        super().__init__()
        self.required_height = required_height

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        return 0, 0 if available_height >= self.required_height else self.required_height

    def draw(self) -> None:
        """Draw nothing."""


class SectionLabel(FullWidthFlowable):
    """An uppercase label followed by a rule."""

    fixed_height = 18

    def __init__(self, label: str, colour: Color) -> None:
        super().__init__()
        self.label = label
        self.colour = colour
        self.spaceBefore = 16
        self.spaceAfter = 2

    def draw(self) -> None:
        label_width = draw_label(self.canv, self.label, self.colour, 0, 7)
        draw_rule(self.canv, label_width + 8, self.width, 10)


class Divider(FullWidthFlowable):
    """Three small diamonds between two texts."""

    fixed_height = 15

    def draw(self) -> None:
        self.canv.setFillColor(styles.RULE_COLOUR)
        for offset in (-12, 0, 12):
            draw_diamond(self.canv, self.width / 2 + offset, 12, 2.5)


def draw_label(canvas: Canvas, label: str, colour: Color, x: float, y: float) -> float:
    """Draw label in spaced capitals and return its width. Not for user text: no font fallback."""
    text = label.upper()
    canvas.setFont(LABEL_BOLD_FONT, LABEL_FONT_SIZE)
    canvas.setFillColor(styles.set_lightness(colour, 0.3))
    canvas.drawString(x, y, text, charSpace=LABEL_TRACKING)
    return canvas.stringWidth(text) + LABEL_TRACKING * len(text)


def build_section_label(label: str, colour: Color = styles.PRIMARY_COLOUR) -> list[Flowable]:
    return [RequiredSpace(SECTION_REQUIRED_HEIGHT), SectionLabel(label, colour)]
