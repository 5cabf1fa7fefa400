from reportlab.platypus import Flowable

from apps.pdf.typesetting import styles
from apps.pdf.typesetting.artwork import draw_rule
from apps.pdf.typesetting.containers import Container, Row
from apps.pdf.typesetting.text import build_fitted_paragraph, build_paragraph

SIDE_HEADING_COLUMN_WEIGHTS = (1, 3)
# The width of the heading column on A4, the narrower paper size.
SIDE_HEADING_WIDTH = 112


class PaddedCell(Container):
    vertical_padding = 4


class RuledRow(Row):
    """A table row with a rule below it."""

    cell_class = PaddedCell

    def draw(self) -> None:
        super().draw()
        draw_rule(self.canv, 0, self.width, 0)


class SideHeadingRow(Row):
    """Content with its heading in a narrow column on the left."""

    def getSpaceAfter(self) -> float:  # noqa: N802
        return styles.PROSE.spaceAfter


def build_side_heading_row(heading: str, caption: str, content: list[Flowable]) -> Flowable:
    heading_cell: list[Flowable] = [
        build_fitted_paragraph(heading, styles.SIDE_HEADING, SIDE_HEADING_WIDTH),
        build_paragraph(caption, styles.CAPTION),
    ]
    return SideHeadingRow([heading_cell, content], SIDE_HEADING_COLUMN_WEIGHTS)
