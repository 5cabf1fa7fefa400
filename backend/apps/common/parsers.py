import re
from collections.abc import Mapping
from itertools import islice
from typing import IO, Any

import orjson
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser
from rest_framework.request import Request

from apps.common.errors import PayloadTooLargeError
from apps.common.limits import MAX_JSON_BODY_BYTES

# A parsed value takes up to 30 times the memory of its text. Real documents are less dense.
MIN_BYTES_PER_VALUE = 32
# Matches up to the next "[", "{" or "," outside a string.
JSON_VALUE_START = re.compile(rb'(?:[^"\[{,]++|"(?:[^"\\]++|\\.)*+"?)*+[\[{,]?', re.DOTALL)


def check_body_size(request: Request, max_body_bytes: int) -> None:
    """Refuse an oversized body before it is read. Django never reads past Content-Length."""
    body_bytes = int(request.META.get("CONTENT_LENGTH") or 0)
    if body_bytes > max_body_bytes:
        raise PayloadTooLargeError(
            f"Content-Length {body_bytes} exceeds the limit of {max_body_bytes} bytes."
        )


def check_value_count(body: bytes, max_value_count: int) -> None:
    """Refuse a body of so many small values, such as `[[],[],...]`, that parsing fills memory."""
    if sum(map(body.count, (b"[", b"{", b","))) <= max_value_count:
        return
    if any(islice(JSON_VALUE_START.finditer(body), max_value_count, None)):
        raise PayloadTooLargeError(f"The body has more than {max_value_count} JSON values.")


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
        body = stream.read()
        check_value_count(body, self.max_body_bytes // MIN_BYTES_PER_VALUE)
        return self.decode_body(body)

    def decode_body(self, body: bytes) -> Any:
        try:
            return orjson.loads(body)
        except orjson.JSONDecodeError as error:
            raise ParseError(f"The request body is not valid JSON: {error}") from error
