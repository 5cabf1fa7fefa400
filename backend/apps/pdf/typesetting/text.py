"""Paragraphs of plain text, such as names and titles."""

import math
from typing import NamedTuple

from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Paragraph

from apps.pdf.typesetting.fonts import convert_to_markup

SHRINK_FACTOR = 0.9
MIN_FONT_SIZE = 6


class Box(NamedTuple):
    left: float
    bottom: float
    width: float
    height: float


def build_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    return Paragraph(convert_to_markup(text, style.fontName), style)


def build_fitted_paragraph(
    text: str, style: ParagraphStyle, width: float, height: float = math.inf
) -> Paragraph:
    """Shrink `text`, down to `MIN_FONT_SIZE`, until it fits without a split word."""
    paragraph = build_paragraph(text, style)
    is_fitting = paragraph.minWidth() <= width and paragraph.wrap(width, height)[1] <= height
    font_size = style.fontSize * SHRINK_FACTOR
    if is_fitting or font_size < MIN_FONT_SIZE:
        return paragraph
    smaller_style = style.clone(
        style.name, fontSize=font_size, leading=style.leading * SHRINK_FACTOR
    )
    return build_fitted_paragraph(text, smaller_style, width, height)


def draw_fitted_text(canvas: Canvas, text: str, style: ParagraphStyle, box: Box) -> None:
    """Draw `text` centred vertically in `box`."""
    paragraph = build_fitted_paragraph(text, style, box.width, box.height)
    _, height = paragraph.wrap(box.width, box.height)
    paragraph.drawOn(canvas, box.left, box.bottom + (box.height - height) / 2)
