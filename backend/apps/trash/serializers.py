from rest_framework import serializers

from apps.common.fields import TimestampField
from apps.common.serializers import CamelCaseSerializer
from apps.sync.record_types import ENTITY_TYPES


class TrashEntrySerializer(CamelCaseSerializer):
    """A deleted record. Its dependants have no entry of their own."""

    id = serializers.UUIDField(source="record_id", help_text="The id of the deleted record.")
    entity_type = serializers.ChoiceField(ENTITY_TYPES)
    title = serializers.CharField()
    deleted_at = TimestampField()
