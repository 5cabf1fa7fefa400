import codecs
from typing import Any

from rest_framework.exceptions import ParseError

from apps.common.errors import ApiError
from apps.common.limits import MAX_IMPORT_DOCUMENT_BYTES
from apps.common.parsers import JsonParser


class ExportDocumentParser(JsonParser):
    max_body_bytes = MAX_IMPORT_DOCUMENT_BYTES

    def decode_body(self, body: bytes) -> Any:
        try:
            return super().decode_body(body.removeprefix(codecs.BOM_UTF8))
        except ParseError as error:
            raise ApiError(str(error), code="export_truncated") from error
