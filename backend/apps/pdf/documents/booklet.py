"""An adventure: a cover with summary and contents, the scenes, then the linked library items."""

from collections.abc import Iterable, Iterator
from random import Random
from string import ascii_uppercase
from typing import NamedTuple

from reportlab.platypus import Flowable, HRFlowable

from apps.campaigns.models import Adventure
from apps.library.models import LibraryItem, LibraryItemType
from apps.pdf.documents.handout import add_handout
from apps.pdf.limits import check_estimated_page_count
from apps.pdf.typesetting import artwork, styles
from apps.pdf.typesetting.contents import ChapterHeading, ContentsEntry
from apps.pdf.typesetting.document import PdfDocument
from apps.pdf.typesetting.flowables import (
    SECTION_REQUIRED_HEIGHT,
    FullWidthFlowable,
    RequiredSpace,
    build_section_label,
)
from apps.pdf.typesetting.markdown import build_markdown
from apps.pdf.typesetting.rows import build_side_heading_row
from apps.pdf.typesetting.text import Box, draw_fitted_text

APPENDIX_ITEM_TYPES = (LibraryItemType.NPC, LibraryItemType.LOCATION, LibraryItemType.READ_ALOUD)
CHAPTER_REQUIRED_HEIGHT = 190
COVER_PADDING = 28


class Chapter(NamedTuple):
    number: str
    title: str
    content: Iterable[Flowable]


class Cover(FullWidthFlowable):
    fixed_height = 390

    def __init__(self, adventure: Adventure, subtitle: str) -> None:
        super().__init__()
        self.adventure = adventure
        self.subtitle = subtitle
        self.spaceAfter = 20

    def draw(self) -> None:
        seed = str(self.adventure.id)
        colour = Random(seed).choice(styles.COVER_COLOURS)
        artwork.clip_to_rounded_rectangle(self.canv, self.width, self.height)
        artwork.draw_night_landscape(self.canv, self.width, self.height, colour, seed)
        title_box = Box(COVER_PADDING, 40, self.width - 2 * COVER_PADDING, 56)
        subtitle_box = title_box._replace(bottom=22, height=18)
        draw_fitted_text(self.canv, self.adventure.title, styles.COVER_TITLE, title_box)
        draw_fitted_text(self.canv, self.subtitle.upper(), styles.COVER_SUBTITLE, subtitle_box)


def add_booklet(
    document: PdfDocument, adventure: Adventure, subtitle: str, items: list[LibraryItem]
) -> None:
    labels = document.labels
    check_estimated_page_count(group_texts(adventure, items))
    chapters = [*build_scenes(adventure, labels), *build_appendices(items, labels)]
    document.add_pages(build_front_matter(adventure, subtitle, chapters, labels))
    if chapters:
        document.add_pages_with_footer(build_body(chapters), adventure.title)
    for item in items:
        if item.type == LibraryItemType.HANDOUT:
            document.add_bookmark(item.title)
            add_handout(document, item)


def group_texts(adventure: Adventure, items: list[LibraryItem]) -> list[list[str]]:
    """Return the texts of the cover, of the chapters, and of each handout."""
    chapter_texts = [scene["body"] for scene in adventure.scenes]
    handout_texts = []
    for item in items:
        if item.type == LibraryItemType.HANDOUT:
            handout_texts.append([item.body])
        else:
            chapter_texts += [item.title, item.body]
    return [[adventure.summary], chapter_texts, *handout_texts]


def build_scenes(adventure: Adventure, labels: dict[str, str]) -> Iterator[Chapter]:
    for number, scene in enumerate(adventure.scenes, start=1):
        title = scene["title"] or labels["scene"].format(number=number)
        yield Chapter(str(number), title, build_markdown(scene["body"]))


def build_appendices(items: list[LibraryItem], labels: dict[str, str]) -> Iterator[Chapter]:
    letters = iter(ascii_uppercase)
    for item_type in APPENDIX_ITEM_TYPES:
        if items_of_type := [item for item in items if item.type == item_type]:
            yield Chapter(next(letters), labels[item_type], build_items(items_of_type))


def build_items(items: list[LibraryItem]) -> Iterator[Flowable]:
    for item in items:
        yield RequiredSpace(SECTION_REQUIRED_HEIGHT)
        yield HRFlowable("100%", 0.5, color=styles.RULE_COLOUR, spaceAfter=8)
        yield build_side_heading_row(item.title, " · ".join(item.tags), build_markdown(item.body))


def build_front_matter(
    adventure: Adventure, subtitle: str, chapters: list[Chapter], labels: dict[str, str]
) -> Iterator[Flowable]:
    yield Cover(adventure, subtitle)
    yield from build_markdown(adventure.summary, styles.LARGE_PROSE)
    if chapters:
        yield from build_section_label(labels["contents"])
    for chapter in chapters:
        yield ContentsEntry(chapter.number, chapter.title)


def build_body(chapters: list[Chapter]) -> Iterator[Flowable]:
    for chapter in chapters:
        yield RequiredSpace(CHAPTER_REQUIRED_HEIGHT)
        yield ChapterHeading(chapter.number, chapter.title)
        yield from chapter.content
