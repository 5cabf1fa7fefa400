from functools import cache
from typing import Any

from django.db.models import F, Func, QuerySet, TextField, Value
from django.db.models.functions import Cast
from rest_framework import serializers

from apps.common.fields import TimestampField
from apps.records.serializers import RecordSerializer

# The `to_char` pattern that equals `format_timestamp`. Django's connections use UTC.
TIMESTAMP_PATTERN = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def serialize_records(
    serializer_class: type[RecordSerializer], records: QuerySet[Any]
) -> list[dict[str, Any]]:
    """Return data that renders as `serializer_class(records, many=True).data` does.

    PostgreSQL formats the columns, which avoids a model instance and a field call per value.
    """
    columns = _build_columns(serializer_class)
    return [dict(zip(columns, row, strict=True)) for row in records.values_list(*columns.values())]


@cache
def _build_columns(serializer_class: type[RecordSerializer]) -> dict[str, F | Func]:
    return {name: _build_column(field) for name, field in serializer_class().fields.items()}


def _build_column(field: serializers.Field) -> F | Func:
    column = F(str(field.source))
    if isinstance(field, TimestampField):
        return Func(column, Value(TIMESTAMP_PATTERN), function="to_char", output_field=TextField())
    if isinstance(field, serializers.UUIDField):
        return Cast(column, TextField())
    return column
