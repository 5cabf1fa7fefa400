"""A table of contents in one pass.

An entry refers to its page number by the name of a PDF form, which the target defines later.
"""

from apps.pdf.typesetting import styles
from apps.pdf.typesetting.artwork import draw_rule
from apps.pdf.typesetting.flowables import FullWidthFlowable
from apps.pdf.typesetting.text import Box, draw_fitted_text

ENTRY_HEIGHT = 21
NUMBER_BOX = Box(0, 0, 26, ENTRY_HEIGHT)
TILE_BOX = Box(0, 5, 30, 30)


class ContentsEntry(FullWidthFlowable):
    fixed_height = ENTRY_HEIGHT

    def __init__(self, number: str, title: str) -> None:
        super().__init__()
        self.number = number
        self.title = title

    def draw(self) -> None:
        title_box = Box(NUMBER_BOX.width, 0, self.width - 2 * NUMBER_BOX.width, self.height)
        draw_fitted_text(self.canv, self.number, styles.CONTENTS_NUMBER, NUMBER_BOX)
        draw_fitted_text(self.canv, self.title, styles.ROW_TEXT, title_box)
        draw_rule(self.canv, 0, self.width, 0)
        self.canv.linkRect(
            "", get_target_name(self.number), (0, 0, self.width, self.height), relative=1
        )
        self.canv.translate(self.width - NUMBER_BOX.width, 0)
        self.canv.doForm(get_target_name(self.number))


class ChapterHeading(FullWidthFlowable):
    """A number in a red tile and a title. It is the target of the ContentsEntry with its number."""

    fixed_height = 40

    def __init__(self, number: str, title: str) -> None:
        super().__init__()
        self.number = number
        self.title = title
        self.spaceBefore = 16
        self.spaceAfter = 8

    def draw(self) -> None:
        self.canv.setFillColor(styles.PRIMARY_COLOUR)
        self.canv.roundRect(*TILE_BOX, radius=7, stroke=0, fill=1)
        draw_fitted_text(self.canv, self.number, styles.CHAPTER_NUMBER, TILE_BOX)
        title_box = Box(40, 0, self.width - 40, self.height)
        draw_fitted_text(self.canv, self.title, styles.HEADING, title_box)
        self.define_target()

    def define_target(self) -> None:
        target_name = get_target_name(self.number)
        self.canv.bookmarkHorizontal(target_name, 0, self.height)
        self.canv.addOutlineEntry(self.title, target_name)
        page_number = str(self.canv.getPageNumber())
        self.canv.beginForm(target_name)
        draw_fitted_text(self.canv, page_number, styles.RIGHT_CAPTION, NUMBER_BOX)
        self.canv.endForm()


def get_target_name(chapter_number: str) -> str:
    return f"chapter{chapter_number}"
