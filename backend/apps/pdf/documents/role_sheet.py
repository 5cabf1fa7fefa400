"""The layout that player sheets and organizer sheets share. It prints only what it is given."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain
from typing import NamedTuple

from reportlab.platypus import Flowable

from apps.pdf.cast import get_faction_colour
from apps.pdf.limits import check_estimated_page_count
from apps.pdf.typesetting import styles
from apps.pdf.typesetting.banner import Banner
from apps.pdf.typesetting.containers import Panel
from apps.pdf.typesetting.document import PdfDocument
from apps.pdf.typesetting.flowables import Divider, build_section_label
from apps.pdf.typesetting.markdown import build_markdown
from apps.pdf.typesetting.rows import build_side_heading_row
from apps.pdf.typesetting.text import build_paragraph
from apps.scenarios.models import Faction


class Entry(NamedTuple):
    heading: str = ""
    caption: str = ""
    text: str = ""
    organizer_text: str = ""


@dataclass(frozen=True)
class RoleSheet:
    label: str
    role_name: str
    subtitle: str
    footer_text: str
    banner_faction: Faction | None
    # The entries under each section label. Blank entries and empty sections are left out.
    sections: dict[str, list[Entry]]


def add_role_sheets(document: PdfDocument, sheets: list[RoleSheet], double_sided: bool) -> None:
    """With `double_sided`, a blank page keeps a role off the back of another role's sheet."""
    check_estimated_page_count(map(list_texts, sheets))
    for sheet in sheets:
        document.restart_page_numbers()
        document.add_bookmark(sheet.role_name)
        document.add_pages_with_footer(build_sheet(sheet, document.labels), sheet.footer_text)
        if double_sided and document.page_number % 2 == 0:
            document.end_page()


def list_texts(sheet: RoleSheet) -> list[str]:
    return [text for entry in chain(*sheet.sections.values()) for text in entry]


def build_sheet(sheet: RoleSheet, labels: dict[str, str]) -> Iterator[Flowable]:
    faction = sheet.banner_faction
    colour = get_faction_colour(faction)
    yield Banner(
        sheet.label, sheet.role_name, sheet.subtitle, colour, faction.name if faction else ""
    )
    for section_label, entries in sheet.sections.items():
        filled_entries = [entry for entry in entries if any(text.strip() for text in entry)]
        for index, entry in enumerate(filled_entries):
            if index == 0:
                yield from build_section_label(section_label, colour)
            elif not entry.heading:
                yield Divider()
            yield from build_entry(entry, labels)


def build_entry(entry: Entry, labels: dict[str, str]) -> list[Flowable]:
    content = build_markdown(entry.text)
    if notes := build_markdown(entry.organizer_text, styles.NOTE, is_in_panel=True):
        notes.insert(0, build_paragraph(labels["organizer_only"], styles.PANEL_LABEL))
        content.append(Panel(notes, styles.PRIMARY_COLOUR, styles.PRIMARY_CONTAINER_COLOUR))
    if entry.heading:
        return [build_side_heading_row(entry.heading, entry.caption, content)]
    return content
