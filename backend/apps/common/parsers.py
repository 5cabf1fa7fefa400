from collections.abc import Mapping
from typing import IO, Any

import orjson
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser
from rest_framework.request import Request

from apps.common.errors import PayloadTooLargeError
from apps.common.limits import MAX_JSON_BODY_BYTES


def check_body_size(request: Request, max_body_bytes: int) -> None:
    """Refuse an oversized body before it is read. Django never reads past Content-Length."""
    body_bytes = int(request.META.get("CONTENT_LENGTH") or 0)
    if body_bytes > max_body_bytes:
        raise PayloadTooLargeError(
            f"Content-Length {body_bytes} exceeds the limit of {max_body_bytes} bytes."
        )


class JsonParser(BaseParser):
    """Parses with orjson, which rejects lone surrogates and excessive nesting."""

    media_type = "application/json"
    max_body_bytes = MAX_JSON_BODY_BYTES

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        if parser_context:
            check_body_size(parser_context["request"], self.max_body_bytes)
        return self.decode_body(stream.read())

    def decode_body(self, body: bytes) -> Any:
        try:
            return orjson.loads(body)
        except orjson.JSONDecodeError as error:
            raise ParseError(f"The request body is not valid JSON: {error}") from error
