from typing import Any, ClassVar
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ReadOnlyModelViewSet

from apps.common.errors import ConflictError
from apps.common.pagination import CursorPagination
from apps.common.serializers import validate_data
from apps.profiles.authentication import get_profile
from apps.records.deletion import soft_delete_records
from apps.records.models import Record
from apps.records.revisions import Revision, begin_revision
from apps.records.validation import validate_references, validate_unique_pair


@extend_schema_view(
    list=extend_schema(description="List the caller's live records."),
    retrieve=extend_schema(description="Return one live record of the caller."),
)
class RecordViewSet(ReadOnlyModelViewSet):
    """The routes of one record type, with ownership, conflict detection and soft deletion.

    Subclasses add their rules by extending `save_record` and `delete_record`.
    """

    model: ClassVar[type[Record]]
    pagination_class = CursorPagination
    lookup_field = "id"
    lookup_value_converter = "uuid"

    def get_queryset(self) -> QuerySet[Any]:
        if getattr(self, "swagger_fake_view", False):  # Schema generation has no caller.
            return self.model.objects.none()
        return self.model.objects.filter_live(get_profile(self.request))

    def create(self, request: Request) -> Response:
        """Create a record. An `id` that the caller already owns gives 409."""
        record = self.model(**validate_data(self.get_serializer_class(), request.data))
        with begin_revision(get_profile(request)) as revision:
            self.check_id_is_unused(record.id)
            self.save_record(revision, record)
        return Response(self.get_serializer(record).data, status=status.HTTP_201_CREATED)

    def update(self, request: Request, **kwargs: Any) -> Response:
        """Change a record. An `updatedAt` older than the stored one gives 409."""
        values = validate_data(self.get_serializer_class(), request.data)
        values.pop("id", None)
        loaded_updated_at = values.pop("updated_at", None)
        with begin_revision(get_profile(request)) as revision:
            record = self.get_object()
            if loaded_updated_at is None:
                raise ValidationError({"updatedAt": "This field is required."})
            if record.updated_at > loaded_updated_at:
                raise self.build_conflict_error(record, "updatedAt is older than the stored value.")
            self.apply_values(record, values)
            self.save_record(revision, record)
        return Response(self.get_serializer(record).data)

    def destroy(self, request: Request, **kwargs: Any) -> Response:
        """Move a record and its dependants to the trash."""
        with begin_revision(get_profile(request)) as revision:
            self.delete_record(revision, self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)

    def apply_values(self, record: Any, values: dict[str, Any]) -> None:
        record.set_values(values)

    def save_record(self, revision: Revision, record: Any) -> None:
        validate_references(revision.profile, record)
        validate_unique_pair(record)
        revision.save_records([record])

    def delete_record(self, revision: Revision, record: Any) -> None:
        soft_delete_records(revision, [record])

    def check_id_is_unused(self, record_id: UUID) -> None:
        owned_records = self.model.objects.filter(owner=get_profile(self.request))
        if stored_record := owned_records.filter(id=record_id).first():
            raise self.build_conflict_error(stored_record, f"id {record_id} is already in use.")

    def build_conflict_error(self, stored_record: Record, message: str) -> ConflictError:
        current_record = self.get_serializer(stored_record).data
        return ConflictError(message, extra_fields={"currentRecord": current_record})
