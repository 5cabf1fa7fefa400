"""Name badges in the size of a bank card, eight to a page, with dashed cut lines."""

from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas

from apps.pdf.cast import CastMember, get_faction_colour
from apps.pdf.typesetting import artwork, styles
from apps.pdf.typesetting.document import PdfDocument
from apps.pdf.typesetting.text import Box, draw_fitted_text
from apps.scenarios.models import Faction

COLUMN_COUNT = 2
ROW_COUNT = 4
BADGES_PER_PAGE = COLUMN_COUNT * ROW_COUNT
CELL_WIDTH = 86 * mm
CELL_HEIGHT = 54 * mm
CUT_LINE_OVERHANG = 8 * mm

# The white margin inside the cut lines allows for an inexact cut.
CUT_MARGIN = 2.5 * mm
BADGE_WIDTH = CELL_WIDTH - 2 * CUT_MARGIN
BADGE_HEIGHT = CELL_HEIGHT - 2 * CUT_MARGIN
FACTION_BAND_HEIGHT = 24
TITLE_BOX = Box(12, 112, BADGE_WIDTH - 24, 20)
NAME_BOX = TITLE_BOX._replace(bottom=46, height=66)
FACTION_BOX = TITLE_BOX._replace(bottom=0, height=FACTION_BAND_HEIGHT)


def add_badges(
    document: PdfDocument, cast: list[CastMember], scenario_title: str, *, shows_faction: bool
) -> None:
    canvas = document.canvas
    grid_width, grid_height = COLUMN_COUNT * CELL_WIDTH, ROW_COUNT * CELL_HEIGHT
    for first_index in range(0, len(cast), BADGES_PER_PAGE):
        canvas.translate(
            (document.page_width - grid_width) / 2, (document.page_height - grid_height) / 2
        )
        for index, member in enumerate(cast[first_index : first_index + BADGES_PER_PAGE]):
            row, column = divmod(index, COLUMN_COUNT)
            faction = member.main_public_faction if shows_faction else None
            canvas.saveState()
            canvas.translate(column * CELL_WIDTH, grid_height - (row + 1) * CELL_HEIGHT)
            draw_badge(canvas, member.role.name, faction, scenario_title)
            canvas.restoreState()
        draw_cut_lines(canvas, grid_width, grid_height)
        document.end_page()


def draw_badge(canvas: Canvas, role_name: str, faction: Faction | None, title: str) -> None:
    colour = get_faction_colour(faction)
    canvas.translate(CUT_MARGIN, CUT_MARGIN)
    artwork.clip_to_rounded_rectangle(canvas, BADGE_WIDTH, BADGE_HEIGHT)
    artwork.draw_day_landscape(canvas, BADGE_WIDTH, BADGE_HEIGHT, colour, role_name)
    draw_fitted_text(canvas, title, styles.CENTERED_CAPTION, TITLE_BOX)
    draw_fitted_text(canvas, role_name, styles.CENTERED_TITLE, NAME_BOX)
    if faction:
        canvas.setFillColor(styles.set_lightness(colour, 0.3))
        canvas.rect(0, 0, BADGE_WIDTH, FACTION_BAND_HEIGHT, stroke=0, fill=1)
        draw_fitted_text(canvas, faction.name, styles.BADGE_FACTION, FACTION_BOX)


def draw_cut_lines(canvas: Canvas, grid_width: float, grid_height: float) -> None:
    canvas.setStrokeColor(styles.SUBTLE_TEXT_COLOUR)
    canvas.setLineWidth(0.3)
    canvas.setDash(3, 3)
    for column in range(COLUMN_COUNT + 1):
        x = column * CELL_WIDTH
        canvas.line(x, -CUT_LINE_OVERHANG, x, grid_height + CUT_LINE_OVERHANG)
    for row in range(ROW_COUNT + 1):
        y = row * CELL_HEIGHT
        canvas.line(-CUT_LINE_OVERHANG, y, grid_width + CUT_LINE_OVERHANG, y)
