from django.db import models
from rest_framework import serializers

from apps.common.fields import TextField, TimestampField
from apps.common.serializers import CamelCaseSerializer


def list_record_fields(*field_names: str) -> tuple[str, ...]:
    """Return `field_names` with the fields that every record has, for `Meta.fields`."""
    return ("id", *field_names, "created_at", "updated_at")


class RecordSerializer(CamelCaseSerializer, serializers.ModelSerializer):
    """Validates the values of one record without a query, so that imports can use it per row.

    `apps.records.validation` holds the checks against other records.
    """

    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.TextField: TextField,
    }

    id = serializers.UUIDField(required=False)
    created_at = TimestampField(read_only=True)
    updated_at = TimestampField(required=False, help_text="A PUT must carry the loaded value.")
