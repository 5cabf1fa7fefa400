from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.common.pagination import CursorPagination
from apps.profiles.authentication import get_profile
from apps.records.models import Deletion
from apps.records.revisions import begin_revision
from apps.trash.serializers import TrashEntrySerializer
from apps.trash.services import purge_deletions, restore_deletion


class NewestFirstPagination(CursorPagination):
    ordering = ("-id",)


class TrashView(ListAPIView):
    """List the deleted records, newest first."""

    serializer_class = TrashEntrySerializer
    pagination_class = NewestFirstPagination
    filter_backends = ()

    def get_queryset(self) -> QuerySet[Deletion]:
        return Deletion.objects.filter(owner=get_profile(self.request)).defer("cleared_references")

    def delete(self, request: Request) -> Response:
        """Purge every deleted record now."""
        with begin_revision(get_profile(request)) as revision:
            purge_deletions(revision, self.get_queryset())
        return Response(status=status.HTTP_204_NO_CONTENT)


class RestoreView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        """Restore a deleted record with its dependants."""
        with begin_revision(get_profile(request)) as revision:
            deletion = Deletion.objects.filter(owner=revision.profile, record_id=id).last()
            if deletion is None:
                raise NotFound(f"The trash has no entry with id {id}.")
            restore_deletion(revision, deletion)
        return Response(status=status.HTTP_204_NO_CONTENT)
