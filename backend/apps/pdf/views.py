import re
from typing import Any
from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from apps.campaigns.models import Adventure
from apps.common.serializers import validate_data
from apps.common.throttles import FileThrottle, RequestThrottle
from apps.library.models import LibraryItem
from apps.pdf.limits import limit_concurrent_renders
from apps.pdf.serializers import PrintQuerySerializer, ScenarioPrintQuerySerializer
from apps.pdf.services import print_adventure, print_library_item, print_scenario
from apps.pdf.typesetting.document import PdfDocument
from apps.profiles.authentication import get_profile
from apps.records.models import RecordT
from apps.scenarios.models import Scenario

PDF_CONTENT_TYPE = "application/pdf"
PDF_RESPONSES = {(200, PDF_CONTENT_TYPE): OpenApiTypes.BINARY}
# A file name has at most 255 bytes, and a code point takes up to four.
MAX_FILE_STEM_LENGTH = 60


class PdfView(APIView):
    throttle_classes = (RequestThrottle, FileThrottle)

    def get_record(self, model: type[RecordT], record_id: UUID) -> RecordT:
        return get_object_or_404(model.objects.filter_live(get_profile(self.request)), id=record_id)

    def get_options(self, serializer_class: type[PrintQuerySerializer]) -> dict[str, Any]:
        query = validate_data(serializer_class, self.request.query_params)
        return {"language": get_profile(self.request).language, **query}


class ScenarioPdfView(PdfView):
    @extend_schema(parameters=[ScenarioPrintQuerySerializer], responses=PDF_RESPONSES)
    def get(self, request: Request, id: UUID) -> HttpResponse:
        """Print player sheets, organizer sheets, a cast list or name badges."""
        options = self.get_options(ScenarioPrintQuerySerializer)
        with limit_concurrent_renders():
            return build_response(print_scenario(self.get_record(Scenario, id), **options))


class AdventurePdfView(PdfView):
    @extend_schema(parameters=[PrintQuerySerializer], responses=PDF_RESPONSES)
    def get(self, request: Request, id: UUID) -> HttpResponse:
        """Print an adventure and its linked library items as a booklet."""
        options = self.get_options(PrintQuerySerializer)
        with limit_concurrent_renders():
            return build_response(print_adventure(self.get_record(Adventure, id), **options))


class LibraryItemPdfView(PdfView):
    @extend_schema(parameters=[PrintQuerySerializer], responses=PDF_RESPONSES)
    def get(self, request: Request, id: UUID) -> HttpResponse:
        """Print a library item as a handout."""
        options = self.get_options(PrintQuerySerializer)
        with limit_concurrent_renders():
            return build_response(print_library_item(self.get_record(LibraryItem, id), **options))


def build_response(document: PdfDocument) -> HttpResponse:
    file_stem = "-".join(re.findall(r"\w+", document.title.lower()))[:MAX_FILE_STEM_LENGTH]
    file_name = f"{file_stem or 'document'}.pdf"
    return HttpResponse(
        document.convert_to_bytes(),
        content_type=PDF_CONTENT_TYPE,
        headers={"Content-Disposition": content_disposition_header(True, file_name)},
    )
