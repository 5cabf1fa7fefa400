import math
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from threading import BoundedSemaphore

from rest_framework import status

from apps.common.database import release_connection
from apps.common.errors import ApiError, PayloadTooLargeError

# ReportLab holds every page in memory until the document is saved.
MAX_PAGE_COUNT = 10_000
# Shorter than the app's timeout for a file transfer, so that the app can show the reason.
RENDER_TIMEOUT_SECONDS = 150
# Per web process. Each render adds its pages to the memory in use and competes for the GIL.
MAX_CONCURRENT_RENDERS = 2
# A waiting request occupies a thread of the web process.
RENDER_WAIT_TIMEOUT_SECONDS = 5

CHARACTERS_PER_LINE = 75
LINES_PER_PAGE = 36

render_semaphore = BoundedSemaphore(MAX_CONCURRENT_RENDERS)


class DocumentTooLargeError(PayloadTooLargeError):
    default_code = "document_too_large"


class RendererBusyError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    default_code = "renderer_busy"


@contextmanager
def limit_concurrent_renders() -> Iterator[None]:
    """Hold `render_semaphore` during the block. The wait for it holds no database connection."""
    release_connection()
    if not render_semaphore.acquire(timeout=RENDER_WAIT_TIMEOUT_SECONDS):
        raise RendererBusyError(f"{MAX_CONCURRENT_RENDERS} documents are already being rendered.")
    try:
        yield
    finally:
        render_semaphore.release()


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
