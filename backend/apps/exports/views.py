from django.core.files.temp import NamedTemporaryFile
from django.http import FileResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.throttles import FileThrottle, RequestThrottle
from apps.exports.documents import write_export_document
from apps.exports.parsers import ExportDocumentParser
from apps.exports.serializers import ExportDocumentSerializer, ImportResultSerializer
from apps.exports.services import import_document
from apps.profiles.authentication import get_profile


class ExportView(APIView):
    @extend_schema(responses=ExportDocumentSerializer)
    def get(self, request: Request) -> FileResponse:
        """Return every live record of the caller, from one database snapshot."""
        # The response closes the file, which deletes it.
        export_file = NamedTemporaryFile()
        write_export_document(get_profile(request), export_file)
        export_file.seek(0)
        return FileResponse(export_file, as_attachment=True, filename="plotlantern-export.json")


class ImportView(APIView):
    parser_classes = (ExportDocumentParser,)
    throttle_classes = (RequestThrottle, FileThrottle)

    @extend_schema(request=ExportDocumentSerializer, responses=ImportResultSerializer)
    def post(self, request: Request) -> Response:
        """Merge an export document into the caller's records, all or nothing."""
        result = import_document(get_profile(request), request.data)
        return Response(ImportResultSerializer(result).data)
