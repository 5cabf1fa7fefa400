from django.db import connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.serializers import ErrorResponseSerializer


class HealthView(APIView):
    authentication_classes = ()
    permission_classes = ()
    throttle_classes = ()

    @extend_schema(
        responses={
            200: inline_serializer("Health", {"status": serializers.CharField()}),
            503: ErrorResponseSerializer,
        }
    )
    def get(self, request: Request) -> Response:
        """Report whether PostgreSQL answers."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    message = "The request is malformed, or its Host header is not in ALLOWED_HOSTS."
    return JsonResponse({"code": "validation_error", "message": message}, status=400)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "message": "No route matches the path."}, status=404)


def render_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "message": "Internal server error."}, status=500)
