from apps.common.errors import PayloadTooLargeError

MAX_CHARACTER_COUNT = 20_000_000
# ReportLab holds every page in memory until the document is saved.
MAX_PAGE_COUNT = 10_000
# Shorter than the app's timeout for a file transfer, so that the app can show the reason.
RENDER_TIMEOUT_SECONDS = 150


class DocumentTooLargeError(PayloadTooLargeError):
    default_code = "document_too_large"


def check_character_count(character_count: int) -> None:
    if character_count > MAX_CHARACTER_COUNT:
        raise DocumentTooLargeError(
            f"Document has {character_count} characters; the maximum is {MAX_CHARACTER_COUNT}"
        )
