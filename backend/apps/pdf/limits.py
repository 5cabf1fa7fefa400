import math
from collections.abc import Iterable

from apps.common.errors import PayloadTooLargeError

# ReportLab holds every page in memory until the document is saved.
MAX_PAGE_COUNT = 10_000
# Shorter than the app's timeout for a file transfer, so that the app can show the reason.
RENDER_TIMEOUT_SECONDS = 150

CHARACTERS_PER_LINE = 75
LINES_PER_PAGE = 36


class DocumentTooLargeError(PayloadTooLargeError):
    default_code = "document_too_large"


def check_page_count(page_count: int) -> None:
    if page_count > MAX_PAGE_COUNT:
        raise DocumentTooLargeError(f"The document needs more than {MAX_PAGE_COUNT} pages.")


def check_estimated_page_count(text_groups: Iterable[Iterable[str]]) -> None:
    """Refuse an oversized document before it is typeset. Each group starts on a new page."""
    page_count = 0
    for texts in text_groups:
        line_count = sum(map(estimate_line_count, texts))
        page_count += max(math.ceil(line_count / LINES_PER_PAGE), 1)
        check_page_count(page_count)


def estimate_line_count(text: str) -> int:
    return sum(math.ceil(len(line) / CHARACTERS_PER_LINE) for line in text.splitlines())
