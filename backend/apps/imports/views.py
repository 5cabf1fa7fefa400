from pathlib import PurePosixPath
from typing import Any
from urllib.parse import unquote
from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.parsers import check_body_size
from apps.common.serializers import validate_data
from apps.common.throttles import FileThrottle, RequestThrottle
from apps.imports.limits import MAX_UPLOAD_BYTES
from apps.imports.notes.files import SourceFile
from apps.imports.notes.services import import_markdown
from apps.imports.serializers import (
    MarkdownImportSerializer,
    MarkdownReportSerializer,
    SpreadsheetImportSerializer,
    SpreadsheetReportSerializer,
    UploadErrorSerializer,
)
from apps.imports.spreadsheets.cast_export import build_cast_workbook
from apps.imports.spreadsheets.services import import_spreadsheet
from apps.imports.text import normalize_text
from apps.profiles.authentication import get_profile
from apps.scenarios.models import Scenario

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


class UploadView(APIView):
    parser_classes = (MultiPartParser,)
    throttle_classes = (RequestThrottle, FileThrottle)

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        check_body_size(request, MAX_UPLOAD_BYTES)


class SpreadsheetImportView(UploadView):
    @extend_schema(
        request=SpreadsheetImportSerializer,
        responses={200: SpreadsheetReportSerializer, 400: UploadErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Import the rows of a spreadsheet in one transaction, or preview that with `dryRun`."""
        options = validate_data(SpreadsheetImportSerializer, request.data)
        content = options.pop("file").read()
        report = import_spreadsheet(get_profile(request), content, **options)
        return Response(SpreadsheetReportSerializer(report).data)


class MarkdownImportView(UploadView):
    @extend_schema(
        request=MarkdownImportSerializer,
        responses={200: MarkdownReportSerializer, 400: UploadErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Import Markdown notes in one transaction, or preview that with `dryRun`."""
        options = validate_data(MarkdownImportSerializer, request.data)
        # React Native percent-encodes the names of uploaded files.
        uploads = [
            SourceFile(PurePosixPath(normalize_text(unquote(file.name))), file.read())
            for file in options.pop("file")
        ]
        report = import_markdown(get_profile(request), uploads, **options)
        return Response(MarkdownReportSerializer(report).data)


class CastSpreadsheetView(APIView):
    throttle_classes = (RequestThrottle, FileThrottle)

    @extend_schema(responses={(200, XLSX_MEDIA_TYPE): bytes})
    def get(self, request: Request, id: UUID) -> HttpResponse:
        """Return the cast as an xlsx workbook in which every cell is text."""
        profile = get_profile(request)
        scenario = get_object_or_404(Scenario.objects.filter_live(profile), id=id)
        return HttpResponse(
            build_cast_workbook(profile, scenario),
            content_type=XLSX_MEDIA_TYPE,
            headers={"Content-Disposition": 'attachment; filename="cast.xlsx"'},
        )
