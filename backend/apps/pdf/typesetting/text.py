"""Paragraphs of plain text, such as names and titles."""

from typing import NamedTuple

from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Paragraph

from apps.pdf.typesetting.fonts import convert_to_markup

FONT_SCALES = (1, 0.9, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3)


class Box(NamedTuple):
    left: float
    bottom: float
    width: float
    height: float


def build_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    return Paragraph(convert_to_markup(text, style.fontName), style)


def draw_fitted_text(canvas: Canvas, text: str, style: ParagraphStyle, box: Box) -> None:
    """Draw text centred vertically in box, at the largest scale that fits without a split word."""
    for scale in FONT_SCALES:
        scaled_style = style.clone(
            style.name, fontSize=style.fontSize * scale, leading=style.leading * scale
        )
        paragraph = build_paragraph(text, scaled_style)
        longest_word_width = paragraph.minWidth()
        _, height = paragraph.wrap(box.width, box.height)
        if longest_word_width <= box.width and height <= box.height:
            break
    paragraph.drawOn(canvas, box.left, box.bottom + (box.height - height) / 2)
