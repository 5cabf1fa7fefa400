"""Writes and validates export documents."""

from collections.abc import Iterator
from datetime import datetime
from typing import IO, Any

import orjson
from rest_framework import serializers

from apps.common.database import read_snapshot
from apps.common.errors import ApiError
from apps.common.fields import TimestampField
from apps.common.limits import MAX_PROFILE_RECORD_COUNT
from apps.common.serializers import validate_data
from apps.common.timestamps import format_timestamp, get_current_timestamp
from apps.exports.serializers import SCHEMA_VERSION, ExportHeaderSerializer
from apps.profiles.models import Profile
from apps.records.bulk_reads import serialize_records
from apps.records.models import Record
from apps.records.revisions import ProfileLimitError
from apps.sync.record_types import RECORD_MODELS, RECORD_SERIALIZERS

RecordsByModel = dict[type[Record], list[Record]]


@read_snapshot()
def write_export_document(profile: Profile, output_file: IO[bytes]) -> None:
    """Write the document one collection at a time, which limits the memory in use."""
    header = {
        "schemaVersion": SCHEMA_VERSION,
        "exportedAt": format_timestamp(get_current_timestamp()),
    }
    output_file.write(orjson.dumps(header).removesuffix(b"}"))
    for model, serializer_class in RECORD_SERIALIZERS.items():
        records = model.objects.filter_live(profile).order_by("creation_index")
        output_file.write(f',"{model.entity_type}":'.encode())
        output_file.write(orjson.dumps(serialize_records(serializer_class, records)))
    output_file.write(b"}")


def parse_export_document(document: Any) -> RecordsByModel:
    """Validate `document`, and return its records as unsaved instances with the file's ids."""
    _check_schema_version(document)
    header = validate_data(ExportHeaderSerializer, document)
    default_timestamp = header.get("exported_at", get_current_timestamp())

    collections = {model: document.get(model.entity_type, []) for model in RECORD_MODELS}
    for model, rows in collections.items():
        if not isinstance(rows, list):
            raise serializers.ValidationError({model.entity_type: "Expected a list of records."})
    if sum(len(rows) for rows in collections.values()) > MAX_PROFILE_RECORD_COUNT:
        raise ProfileLimitError(f"The document has more than {MAX_PROFILE_RECORD_COUNT} records.")
    return {
        model: list(_parse_rows(model, rows, default_timestamp))
        for model, rows in collections.items()
    }


def _check_schema_version(document: Any) -> None:
    version = document.get("schemaVersion") if isinstance(document, dict) else None
    if isinstance(version, int) and version > SCHEMA_VERSION:
        message = f"schemaVersion {version} is newer than the supported {SCHEMA_VERSION}."
        raise ApiError(message, code="export_too_new")
    if version != SCHEMA_VERSION:
        message = f"The document is not an export: schemaVersion must be {SCHEMA_VERSION}."
        raise ApiError(message, code="export_unrecognized")


def _parse_rows(
    model: type[Record], rows: list[Any], default_timestamp: datetime
) -> Iterator[Record]:
    serializer = RECORD_SERIALIZERS[model]()
    serializer.fields.update(
        id=serializers.UUIDField(),
        createdAt=TimestampField(source="created_at", default=default_timestamp),
        updatedAt=TimestampField(source="updated_at", default=default_timestamp),
    )
    for index, row in enumerate(rows):
        try:
            yield model(**serializer.run_validation(row))
        except serializers.ValidationError as error:
            path = f"{model.entity_type}.{index}"
            raise serializers.ValidationError({path: error.detail}) from error
