"""Exceptions that become a `{code, message}` response."""

from typing import Any

from rest_framework import status
from rest_framework.exceptions import APIException


class ApiError(APIException):
    """An error with a `code` that the app translates.

    Raise it as `ApiError(message, code=...)`, or subclass it with a `default_code`.
    `extra_fields` are added to the response body.
    """

    status_code: int = status.HTTP_400_BAD_REQUEST
    default_code = "validation_error"

    def __init__(
        self, message: str, code: str | None = None, extra_fields: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message, code)
        self.code = code or self.default_code
        self.extra_fields = extra_fields or {}


class ConflictError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "payload_too_large"


class DatabaseUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "database_unavailable"
