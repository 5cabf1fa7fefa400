"""Assigns a field to each column of a spreadsheet."""

from collections.abc import Collection
from dataclasses import dataclass

from rest_framework.exceptions import ValidationError

from apps.imports.spreadsheets.headers import get_header_key
from apps.imports.spreadsheets.schemas import NAME_PART_FIELDS, HeaderKeys, Schema

ColumnMapping = list[str | None]

# Beside "Vorname" or "Apellidos", these headers mean the other part of the name.
PARTIAL_NAME_HEADER_KEYS = {"name", "nombre"}


@dataclass(frozen=True)
class Column:
    header: str
    field_name: str | None
    is_unknown: bool
    # The heading above the column's text in its field, or "" for none.
    label: str


def map_columns(schema: Schema, headers: list[str], mapping: ColumnMapping | None) -> list[Column]:
    """Return the columns with the user's `mapping`, or with a proposed one if it is None."""
    header_keys = [get_header_key(header) for header in headers]
    recognized_fields = recognize_fields(schema, header_keys)
    if mapping is None:
        mapping = [field_name or schema.notes_field for field_name in recognized_fields]
    validate_mapping(schema, mapping, column_count=len(headers))
    unlabelled_indexes = find_unlabelled_indexes(schema, mapping, recognized_fields)
    return [
        Column(
            header=header,
            field_name=mapping[index],
            is_unknown=not (
                recognized_fields[index] or header_keys[index] in schema.labelled_headers
            ),
            label="" if index in unlabelled_indexes else header.removesuffix(":"),
        )
        for index, header in enumerate(headers)
    ]


def recognize_fields(schema: Schema, header_keys: list[str]) -> ColumnMapping:
    repeatable_fields_by_key = {
        key: field_name for field_name, keys in schema.repeatable_fields.items() for key in keys
    }
    field_names = [repeatable_fields_by_key.get(key) for key in header_keys]
    for field_name, index in find_single_field_indexes(schema, header_keys).items():
        field_names[index] = field_name
    return field_names


def find_single_field_indexes(schema: Schema, header_keys: list[str]) -> dict[str, int]:
    indexes = find_first_indexes(schema.single_fields, header_keys)
    if has_full_name_column(schema, indexes, header_keys):
        indexes = {name: index for name, index in indexes.items() if name not in NAME_PART_FIELDS}
    fallback_headers = {
        field_name: schema.fallback_headers.get(field_name, ())
        for field_name in list_missing_fields(schema, indexes)
    }
    return indexes | find_first_indexes(fallback_headers, header_keys)


def find_first_indexes(fields: dict[str, HeaderKeys], header_keys: list[str]) -> dict[str, int]:
    """Return for each field the column index of its first header that occurs."""
    indexes = {}
    for field_name, keys in fields.items():
        if present_keys := [key for key in keys if key in header_keys]:
            indexes[field_name] = header_keys.index(present_keys[0])
    return indexes


def has_full_name_column(schema: Schema, indexes: dict[str, int], header_keys: list[str]) -> bool:
    name_index = indexes.get(schema.required_fields[0])
    if name_index is None:
        return False
    has_both_parts = indexes.keys() >= NAME_PART_FIELDS.keys()
    return has_both_parts or header_keys[name_index] not in PARTIAL_NAME_HEADER_KEYS


def list_missing_fields(schema: Schema, field_names: Collection[str | None]) -> list[str]:
    if any(field_name in field_names for field_name in NAME_PART_FIELDS):
        return []
    return [field_name for field_name in schema.required_fields if field_name not in field_names]


def find_unlabelled_indexes(
    schema: Schema, mapping: ColumnMapping, recognized_fields: ColumnMapping
) -> set[int]:
    """Return the main column of each field: the first whose header names it, or its only one."""
    indexes_by_field: dict[str | None, int] = {}
    for index, field_name in enumerate(mapping):
        is_only_column = field_name != schema.notes_field and mapping.count(field_name) == 1
        if is_only_column or field_name == recognized_fields[index]:
            indexes_by_field.setdefault(field_name, index)
    return set(indexes_by_field.values())


def validate_mapping(schema: Schema, mapping: ColumnMapping, column_count: int) -> None:
    if len(mapping) != column_count:
        message = f"columnMapping has {len(mapping)} entries for {column_count} columns."
        raise ValidationError({"columnMapping": message})
    for field_name in filter(None, mapping):
        if field_name not in schema.headers_by_field:
            message = f"{field_name!r} is not one of {list(schema.headers_by_field)}."
            raise ValidationError({"columnMapping": message})
