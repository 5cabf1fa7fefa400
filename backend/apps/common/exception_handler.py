import logging
from collections.abc import Iterator
from typing import Any

from django.db import OperationalError
from rest_framework.exceptions import ValidationError
from rest_framework.response import Response
from rest_framework.views import exception_handler

from apps.common.errors import ApiError, DatabaseUnavailableError

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS = {400: "validation_error", 401: "not_authenticated"}


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Render every API exception as `{code, message, fieldErrors?}`."""
    if isinstance(exception, OperationalError):
        logger.error("A database operation failed.", exc_info=exception)
        exception = DatabaseUnavailableError("PostgreSQL does not answer.")
    response = exception_handler(exception, context)
    if response is None:
        return None

    if isinstance(exception, ApiError):
        body = {"code": exception.code, "message": str(exception), **exception.extra_fields}
    elif isinstance(exception, ValidationError):
        body = _build_validation_body(exception)
    else:
        detail = response.data["detail"]
        code = ERROR_CODES_BY_STATUS.get(response.status_code, detail.code)
        body = {"code": code, "message": str(detail)}
    response.data = body
    return response


def _build_validation_body(exception: ValidationError) -> dict[str, Any]:
    field_errors: dict[str, list[str]] = {}
    for path, message in _flatten_errors(exception.detail):
        field_errors.setdefault(path, []).append(message)
    first_path, first_messages = next(iter(field_errors.items()))
    return {
        "code": "validation_error",
        "message": f"{first_path}: {first_messages[0]}",
        "fieldErrors": field_errors,
    }


def _flatten_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield each message with the dotted path of its field, such as `scenes.2.title`."""
    if isinstance(detail, dict):
        for key, child in detail.items():
            yield from _flatten_errors(child, (*path, str(key)))
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            is_message = isinstance(child, str)
            yield from _flatten_errors(child, path if is_message else (*path, str(index)))
    else:
        yield ".".join(path) or "nonFieldErrors", str(detail)
