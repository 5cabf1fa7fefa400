from rest_framework import serializers

from apps.common.fields import TimestampField
from apps.common.serializers import CamelCaseSerializer
from apps.sync.serializers import RecordCollectionsSerializer

SCHEMA_VERSION = 1


class ExportHeaderSerializer(CamelCaseSerializer):
    schema_version = serializers.ChoiceField([SCHEMA_VERSION])
    exported_at = TimestampField(required=False)


class ExportDocumentSerializer(ExportHeaderSerializer, RecordCollectionsSerializer):
    """Every live record of a profile."""

    note = serializers.CharField(
        required=False, help_text='"partial (offline)" when the app exported from its cache.'
    )


class ImportResultSerializer(CamelCaseSerializer):
    """A restored record counts as updated."""

    created_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
    skipped_count = serializers.IntegerField()
