"""An adventure: a cover with summary and contents, the scenes, then the linked library items."""

from collections.abc import Iterable, Iterator
from random import Random
from string import ascii_uppercase
from typing import NamedTuple

from reportlab.platypus import Flowable, HRFlowable

from apps.campaigns.models import Adventure
from apps.common.database import release_connection
from apps.library.models import LibraryItem, LibraryItemType
from apps.links.models import Link
from apps.pdf.cast import get_sort_key
from apps.pdf.documents.handout import add_handout
from apps.pdf.limits import check_character_count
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


def add_booklet(document: PdfDocument, adventure: Adventure) -> None:
    labels = document.labels
    items = load_linked_items(adventure)
    check_character_count(sum(len(item.body) for item in items))
    chapters = [*build_scenes(adventure, labels), *build_appendices(items, labels)]
    document.add_pages(build_front_matter(adventure, chapters, labels))
    release_connection()
    if chapters:
        document.add_pages_with_footer(build_body(chapters), adventure.title)
    for item in items:
        if item.type == LibraryItemType.HANDOUT:
            document.add_bookmark(item.title)
            add_handout(document, item)


def load_linked_items(adventure: Adventure) -> list[LibraryItem]:
    links = Link.objects.filter(adventure=adventure, deleted_at=None).select_related("item")
    return sorted((link.item for link in links), key=lambda item: get_sort_key(item.title))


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
    adventure: Adventure, chapters: list[Chapter], labels: dict[str, str]
) -> Iterator[Flowable]:
    yield Cover(adventure, adventure.campaign.title if adventure.campaign else labels["one_shot"])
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
