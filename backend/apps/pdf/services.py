"""Each function loads its records, releases the database connection, then typesets."""

from collections.abc import Collection
from uuid import UUID

from apps.campaigns.models import Adventure
from apps.common.database import release_connection
from apps.common.errors import ApiError
from apps.library.models import LibraryItem
from apps.links.models import Link
from apps.pdf.cast import get_sort_key, load_cast
from apps.pdf.choices import DocumentType, OptionalField
from apps.pdf.documents.badges import add_badges
from apps.pdf.documents.booklet import add_booklet
from apps.pdf.documents.cast_list import add_cast_list
from apps.pdf.documents.handout import add_handout
from apps.pdf.documents.organizer_sheets import build_organizer_sheet
from apps.pdf.documents.player_sheets import build_player_sheet
from apps.pdf.documents.role_sheet import add_role_sheets
from apps.pdf.labels import load_labels
from apps.pdf.typesetting.document import PdfDocument
from apps.scenarios.models import Scenario


def print_scenario(
    scenario: Scenario,
    *,
    document_type: str,
    language: str,
    paper_size: str,
    double_sided: bool = False,
    include_fields: Collection[str] = (),
    faction_id: UUID | None = None,
    role_id: UUID | None = None,
) -> PdfDocument:
    cast = load_cast(scenario, faction_id, role_id)
    release_connection()
    if not cast:
        raise ApiError(
            f"Scenario {scenario.id} has no role for factionId {faction_id} and roleId {role_id}.",
            code="no_roles_to_print",
        )
    subject = cast[0].role.name if role_id else scenario.title
    labels = load_labels(language)
    document = PdfDocument(f"{subject} – {labels[document_type]}", language, paper_size)
    match document_type:
        case DocumentType.PLAYER_SHEETS:
            sheets = [build_player_sheet(member, labels, include_fields) for member in cast]
            add_role_sheets(document, sheets, double_sided)
        case DocumentType.ORGANIZER_SHEETS:
            sheets = [build_organizer_sheet(member, labels) for member in cast]
            add_role_sheets(document, sheets, double_sided)
        case DocumentType.CAST_LIST:
            add_cast_list(document, cast, scenario.title)
        case DocumentType.BADGES:
            shows_faction = OptionalField.FACTION in include_fields
            add_badges(document, cast, scenario.title, shows_faction=shows_faction)
    return document


def print_adventure(adventure: Adventure, *, language: str, paper_size: str) -> PdfDocument:
    links = Link.objects.filter(adventure=adventure, deleted_at=None).select_related("item")
    items = sorted((link.item for link in links), key=lambda item: get_sort_key(item.title))
    campaign = adventure.campaign
    release_connection()
    document = PdfDocument(adventure.title, language, paper_size)
    subtitle = campaign.title if campaign else document.labels["one_shot"]
    add_booklet(document, adventure, subtitle, items)
    return document


def print_library_item(item: LibraryItem, *, language: str, paper_size: str) -> PdfDocument:
    release_connection()
    document = PdfDocument(item.title, language, paper_size)
    add_handout(document, item)
    return document
