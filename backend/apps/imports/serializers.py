from typing import Any

import orjson
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.common.serializers import CamelCaseSerializer, ErrorResponseSerializer
from apps.imports.errors import SkipCode
from apps.imports.notes.record_types import NOTE_RECORD_TYPES
from apps.imports.spreadsheets.schemas import SCHEMAS

SKIP_CODES = [code.value for code in SkipCode]


@extend_schema_field(str)
class JsonFormField(serializers.Field):
    """A multipart field that holds JSON, which `content_field` validates."""

    def __init__(self, content_field: serializers.Field, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.content_field = content_field

    def to_internal_value(self, data: Any) -> Any:
        try:
            return self.content_field.run_validation(orjson.loads(data))
        except orjson.JSONDecodeError as error:
            raise serializers.ValidationError(f"Value is not valid JSON: {error}") from error


class RowFilterSerializer(CamelCaseSerializer):
    column_index = serializers.IntegerField(min_value=0)
    values = serializers.ListField(child=serializers.CharField(allow_blank=True))


class SpreadsheetImportSerializer(CamelCaseSerializer):
    """A CSV, TSV or xlsx file. Roles, relationships and plots need a `scenarioId`."""

    file = serializers.FileField(allow_empty_file=True)
    entity_type = serializers.ChoiceField(list(SCHEMAS))
    scenario_id = serializers.UUIDField(required=False)
    sheet_index = serializers.IntegerField(
        min_value=0, required=False, help_text="By default, the sheet with the most known headers."
    )
    column_mapping = JsonFormField(
        serializers.ListField(child=serializers.CharField(allow_null=True)),
        required=False,
        help_text="A JSON list with one of the report's `fieldNames`, or null, per column.",
    )
    row_filter = JsonFormField(
        RowFilterSerializer(), required=False, help_text="A JSON object `{columnIndex, values}`."
    )
    dry_run = serializers.BooleanField(default=False)


class MarkdownImportSerializer(CamelCaseSerializer):
    """One or more `.md`, `.txt` or `.zip` files."""

    file = serializers.ListField(child=serializers.FileField(allow_empty_file=True))
    type_mapping = JsonFormField(
        serializers.DictField(child=serializers.ChoiceField(NOTE_RECORD_TYPES, allow_null=True)),
        default=dict,
        help_text="A JSON object from directory path to record type. Null leaves a directory out.",
    )
    replace_edits = serializers.BooleanField(
        default=False, help_text="Overwrite text that was edited in the app instead of skipping."
    )
    dry_run = serializers.BooleanField(default=False)


class ChangedFieldSerializer(CamelCaseSerializer):
    """A field that changes in `recordCount` existing records."""

    field_name: Any = serializers.CharField()
    record_count = serializers.IntegerField()
    sample_names = serializers.ListField(child=serializers.CharField())


class ImportSummarySerializer(CamelCaseSerializer):
    created_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
    unchanged_count = serializers.IntegerField()
    changed_fields = ChangedFieldSerializer(many=True)


class SkippedEntrySerializer(CamelCaseSerializer):
    """A row or file that was not imported. `name` and `fieldName` are empty unless they apply."""

    code = serializers.ChoiceField(SKIP_CODES)
    name = serializers.CharField()
    field_name: Any = serializers.CharField()


class SkippedRowSerializer(SkippedEntrySerializer):
    row_number = serializers.IntegerField()


class SkippedFileSerializer(SkippedEntrySerializer):
    path = serializers.CharField()


class FilterOptionSerializer(CamelCaseSerializer):
    """A value of a column that `rowFilter` can select."""

    value = serializers.CharField()
    row_count = serializers.IntegerField()


class SpreadsheetColumnSerializer(CamelCaseSerializer):
    """A column and its field. `isUnknown` marks a header that was not recognized."""

    header = serializers.CharField()
    sample_value = serializers.CharField()
    field_name: Any = serializers.CharField(allow_null=True)
    is_unknown = serializers.BooleanField()
    filter_options = FilterOptionSerializer(many=True)


class SpreadsheetReportSerializer(ImportSummarySerializer):
    """What a spreadsheet import changed or, with `dryRun`, would change."""

    sheet_names = serializers.ListField(child=serializers.CharField())
    sheet_index = serializers.IntegerField()
    columns = SpreadsheetColumnSerializer(many=True)
    field_names = serializers.ListField(child=serializers.CharField())
    missing_field_names = serializers.ListField(child=serializers.CharField())
    header_row_number = serializers.IntegerField()
    row_count = serializers.IntegerField()
    filtered_row_count = serializers.IntegerField()
    faction_count = serializers.IntegerField()
    skipped_rows = SkippedRowSerializer(many=True)


class NoteDirectorySerializer(CamelCaseSerializer):
    """A directory and the record types of its notes. The top level has an empty `path`."""

    path = serializers.CharField()
    note_count = serializers.IntegerField()
    record_types = serializers.ListField(child=serializers.ChoiceField(NOTE_RECORD_TYPES))


class MarkdownReportSerializer(ImportSummarySerializer):
    """What a Markdown import changed or, with `dryRun`, would change."""

    directories = NoteDirectorySerializer(many=True)
    omitted_embed_count = serializers.IntegerField()
    omitted_query_count = serializers.IntegerField()
    omitted_comment_count = serializers.IntegerField()
    skipped_files = SkippedFileSerializer(many=True)


class UploadErrorSerializer(ErrorResponseSerializer):
    """A refused upload, with the exceeded `limit` or the malformed `rowNumber` if one applies."""

    limit = serializers.IntegerField(required=False)
    row_number = serializers.IntegerField(required=False)
