"""Errors that refuse a whole upload, and the error that skips one row or note."""

from enum import StrEnum, auto

from apps.common.errors import ApiError
from apps.imports.limits import MAX_SAMPLE_LENGTH


class UnreadableFileError(ApiError):
    default_code = "unreadable_file"


class EmptyFileError(ApiError):
    default_code = "empty_file"


class InvalidQuotingError(ApiError):
    default_code = "invalid_quoting"

    def __init__(self, row_number: int) -> None:
        message = f"row {row_number} has an unclosed or misplaced quote character"
        super().__init__(message, extra_fields={"rowNumber": row_number})


class LimitExceededError(ApiError):
    def __init__(self, code: str, quantity_name: str, limit: int) -> None:
        super().__init__(f"{quantity_name} exceeds the limit of {limit}", code, {"limit": limit})


class SkipCode(StrEnum):
    AMBIGUOUS_NAME = auto()
    ATTACHMENT = auto()
    DUPLICATE_NAME = auto()
    EDITED_IN_APP = auto()
    EMPTY_NOTE = auto()
    EXTRA_CELLS = auto()
    INVALID_FRONT_MATTER = auto()
    MISSING_NAME = auto()
    NPC_PAIR = auto()
    SELF_RELATIONSHIP = auto()
    TOO_LONG = auto()
    TOTAL_ROW = auto()
    UNREADABLE_NOTE = auto()
    UNRESOLVED_NAME = auto()


class SkippedEntryError(Exception):
    """A row or note cannot be imported. The import reports it and continues."""

    def __init__(self, code: SkipCode, *, name: str = "", field_name: str = "") -> None:
        super().__init__(code)
        self.details = {
            "code": code.value,
            "name": name[:MAX_SAMPLE_LENGTH],
            "field_name": field_name,
        }
