from rest_framework import serializers

from apps.common.serializers import CamelCaseSerializer
from apps.profiles.serializers import ProfileSerializer
from apps.sync.record_types import ENTITY_TYPES, RECORD_SERIALIZERS


class SyncQuerySerializer(CamelCaseSerializer):
    cursor = serializers.CharField(
        required=False, help_text="The `cursor` of the previous page. Omit it to get everything."
    )


class RecordCollectionsSerializer(CamelCaseSerializer):
    """One list of records per entity type."""

    def get_fields(self) -> dict[str, serializers.Field]:
        return super().get_fields() | {
            model.entity_type: serializer_class(many=True, required=False)
            for model, serializer_class in RECORD_SERIALIZERS.items()
        }


class DeletedIdsSerializer(serializers.Serializer):
    """One list of ids per entity type."""

    def get_fields(self) -> dict[str, serializers.Field]:
        return {key: serializers.ListField(child=serializers.UUIDField()) for key in ENTITY_TYPES}


class SyncPageSerializer(CamelCaseSerializer):
    """The records that were written or deleted after a cursor."""

    cursor = serializers.CharField()
    has_next_page = serializers.BooleanField()
    profile = ProfileSerializer()
    records = RecordCollectionsSerializer()
    deleted_ids = DeletedIdsSerializer()
