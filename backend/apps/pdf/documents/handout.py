"""A prop for players: the title and body in a ruled border, without tags or a footer."""

from itertools import product

from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Spacer

from apps.library.models import LibraryItem
from apps.pdf.typesetting import styles
from apps.pdf.typesetting.artwork import draw_diamond
from apps.pdf.typesetting.document import PdfDocument
from apps.pdf.typesetting.flowables import FullWidthFlowable
from apps.pdf.typesetting.markdown import build_markdown
from apps.pdf.typesetting.text import build_paragraph

OUTER_BORDER_INSET = 28
INNER_BORDER_INSET = 34
MAX_DISPLAY_TEXT_LENGTH = 450
MAX_DISPLAY_LINE_COUNT = 8


class Ornament(FullWidthFlowable):
    fixed_height = 52

    def draw(self) -> None:
        x, y = self.width / 2, self.height * 0.62
        self.canv.setFillColor(styles.HIGHLIGHT_COLOUR)
        self.canv.rect(x - 70, y - 0.25, 140, 0.5, stroke=0, fill=1)
        for offset, radius in ((-12, 2.5), (0, 5), (12, 2.5)):
            draw_diamond(self.canv, x + offset, y, radius)


def add_handout(document: PdfDocument, item: LibraryItem) -> None:
    heading = [Spacer(0, 36), build_paragraph(item.title, styles.CENTERED_TITLE), Ornament()]
    body = build_markdown(item.body, select_body_style(item.body))
    document.add_pages([*heading, *body], lambda: draw_border(document))


def select_body_style(body: str) -> ParagraphStyle:
    """Set a short text in larger type, so that it fills more of its page."""
    is_short = len(body) <= MAX_DISPLAY_TEXT_LENGTH and body.count("\n") < MAX_DISPLAY_LINE_COUNT
    return styles.DISPLAY_PROSE if is_short else styles.LARGE_PROSE


def draw_border(document: PdfDocument) -> None:
    canvas, width, height = document.canvas, document.page_width, document.page_height
    canvas.setStrokeColor(styles.HIGHLIGHT_COLOUR)
    canvas.setFillColor(styles.HIGHLIGHT_COLOUR)
    for inset, line_width in ((OUTER_BORDER_INSET, 1.2), (INNER_BORDER_INSET, 0.4)):
        canvas.setLineWidth(line_width)
        canvas.rect(inset, inset, width - 2 * inset, height - 2 * inset)
    corner_xs = (INNER_BORDER_INSET, width - INNER_BORDER_INSET)
    corner_ys = (INNER_BORDER_INSET, height - INNER_BORDER_INSET)
    for x, y in product(corner_xs, corner_ys):
        draw_diamond(canvas, x, y, 4)
