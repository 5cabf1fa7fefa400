"""Lays flowables out on pages and returns the PDF. Nothing is written to disk."""

import threading
import time
from collections.abc import Callable, Iterable
from io import BytesIO

from reportlab.lib.pagesizes import A4, LETTER
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, Frame, Spacer

from apps.pdf.choices import PaperSize
from apps.pdf.labels import load_labels
from apps.pdf.limits import RENDER_TIMEOUT_SECONDS, DocumentTooLargeError, check_page_count
from apps.pdf.typesetting import styles
from apps.pdf.typesetting.artwork import draw_rule
from apps.pdf.typesetting.fonts import PROSE_FONT, load_text_fonts
from apps.pdf.typesetting.text import Box, draw_fitted_text

PAGE_SIZES: dict[str, tuple[float, float]] = {PaperSize.A4: A4, PaperSize.LETTER: LETTER}
SIDE_MARGIN = 66
TOP_MARGIN = 54
BOTTOM_MARGIN = 70
FOOTER_BOTTOM = 36
FOOTER_HEIGHT = 18
PAGE_NUMBER_WIDTH = 70
NO_PADDING = (0, 0, 0, 0)

# ReportLab embeds a font through one read position that all threads share.
SAVE_LOCK = threading.Lock()


class PdfDocument:
    """Draws content as it is added. ReportLab's own templates need all of it in memory at once."""

    def __init__(self, title: str, language: str, paper_size: str) -> None:
        load_text_fonts()
        self.title = title
        self.page_width, self.page_height = PAGE_SIZES[paper_size]
        self.text_width = self.page_width - 2 * SIDE_MARGIN
        self.labels = load_labels(language)
        self.page_number = 1
        self.deadline = time.monotonic() + RENDER_TIMEOUT_SECONDS
        self.canvas = Canvas(
            BytesIO(),
            pagesize=(self.page_width, self.page_height),
            initialFontName=PROSE_FONT,
            lang=language,
        )
        self.canvas.setTitle(title)
        self.canvas.setCreator("Plotlantern")
        self.canvas.setAuthor("")
        self.canvas.setSubject("")

    def restart_page_numbers(self) -> None:
        self.page_number = 1

    def add_bookmark(self, title: str) -> None:
        """List the next page in the PDF's outline."""
        key = f"page-{self.canvas.getPageNumber()}"
        self.canvas.bookmarkPage(key)
        self.canvas.addOutlineEntry(title, key)

    def add_pages(
        self, flowables: Iterable[Flowable], decorate_page: Callable[[], None] | None = None
    ) -> None:
        """Start a new page, and add as many as flowables need. decorate_page runs for each."""
        frame = self.create_frame()
        for flowable in flowables:
            remainder = self.draw_flowable(flowable, frame)
            while remainder:
                self.end_page(decorate_page)
                frame = self.create_frame()
                remainder = self.draw_flowable(remainder, frame)
        self.end_page(decorate_page)

    def add_pages_with_footer(self, flowables: Iterable[Flowable], footer_text: str) -> None:
        self.add_pages(flowables, lambda: self.draw_footer(footer_text))

    def create_frame(self) -> Frame:
        text_height = self.page_height - TOP_MARGIN - BOTTOM_MARGIN
        return Frame(SIDE_MARGIN, BOTTOM_MARGIN, self.text_width, text_height, *NO_PADDING)

    def draw_flowable(self, flowable: Flowable, frame: Frame) -> Flowable | None:
        """Draw as much of flowable as fits in frame, and return the part for the next page."""
        if frame.add(flowable, self.canvas, trySplit=True) or isinstance(flowable, Spacer):
            return None
        match frame.split(flowable, self.canvas):
            case [head, tail] if frame.add(head, self.canvas, trySplit=True):
                return tail
            case _:
                return flowable

    def draw_footer(self, text: str) -> None:
        box = Box(SIDE_MARGIN, FOOTER_BOTTOM, self.text_width, FOOTER_HEIGHT)
        draw_rule(self.canvas, box.left, box.left + box.width, box.bottom + box.height)
        text_box = box._replace(width=box.width - PAGE_NUMBER_WIDTH)
        draw_fitted_text(self.canvas, text, styles.CAPTION, text_box)
        page_text = self.labels["page"].format(number=self.page_number)
        draw_fitted_text(self.canvas, page_text, styles.RIGHT_CAPTION, box)

    def end_page(self, decorate_page: Callable[[], None] | None = None) -> None:
        check_page_count(self.canvas.getPageNumber())
        if time.monotonic() > self.deadline:
            raise DocumentTooLargeError(f"Rendering exceeded {RENDER_TIMEOUT_SECONDS} seconds.")
        if decorate_page:
            decorate_page()
        self.canvas.showPage()
        self.page_number += 1

    def convert_to_bytes(self) -> bytes:
        with SAVE_LOCK:
            return bytes(self.canvas.getpdfdata())
