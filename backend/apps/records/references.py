"""The references between record types, derived from the models."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from django.apps import apps
from django.db import models

from apps.records.models import Record


@dataclass(frozen=True)
class Reference:
    """A field of `model` that holds the id, or a list of ids, of `target_model` records."""

    model: type[Record]
    field_name: str
    target_model: type[Record]
    is_parent: bool = False
    is_list: bool = False

    def get_ids(self, record: Record) -> list[UUID]:
        value = getattr(record, self.field_name)
        if self.is_list:
            return list(value)
        return [value] if value else []

    def set_ids(self, record: Record, target_ids: list[UUID]) -> None:
        value = target_ids if self.is_list else next(iter(target_ids), None)
        setattr(record, self.field_name, value)

    def filter_referrers(self, target_ids: Iterable[UUID]) -> models.QuerySet[Record]:
        """Return the records, live or deleted, that refer to any of `target_ids`."""
        lookup = "overlap" if self.is_list else "in"
        return self.model.objects.filter(**{f"{self.field_name}__{lookup}": list(target_ids)})


@cache
def get_record_models() -> dict[str, type[Record]]:
    """Return every record model by its entity type."""
    return {model.entity_type: model for model in apps.get_models() if issubclass(model, Record)}


@cache
def get_references(model: type[Record]) -> list[Reference]:
    foreign_keys = [
        Reference(
            model,
            field.attname,
            field.related_model,
            is_parent=field.remote_field.on_delete is models.CASCADE,
        )
        for field in model._meta.fields
        if isinstance(field, models.ForeignKey) and issubclass(field.related_model, Record)
    ]
    id_lists = [
        Reference(model, field_name, get_record_models()[entity_type], is_list=True)
        for field_name, entity_type in model.id_list_fields.items()
    ]
    return foreign_keys + id_lists


def get_incoming_references(target_model: type[Record]) -> list[Reference]:
    return [
        reference
        for model in get_record_models().values()
        for reference in get_references(model)
        if reference.target_model is target_model
    ]


def get_unique_pair_fields(model: type[Record]) -> list[str]:
    """Return the id fields that are unique together among live records, if `model` has any."""
    return [
        f"{field_name}_id"
        for constraint in model._meta.constraints
        if isinstance(constraint, models.UniqueConstraint)
        for field_name in constraint.fields
    ]


def get_unique_pair(record: Record) -> dict[str, Any]:
    return {name: getattr(record, name) for name in get_unique_pair_fields(type(record))}


def read_unique_pairs(records: models.QuerySet[Any]) -> dict[UUID, tuple[UUID | None, ...]]:
    """Map the id of each record to its unique pair. The result is empty for a type without one."""
    field_names = get_unique_pair_fields(records.model)
    if not field_names:
        return {}
    return {row[0]: row[1:] for row in records.values_list("id", *field_names)}


def read_scenario_ids(records: models.QuerySet[Any]) -> dict[UUID, UUID | None]:
    """Map the id of each record to its `scenario_id`, or to None if its type has none."""
    if hasattr(records.model, "scenario_id"):
        return dict(records.values_list("id", "scenario_id"))
    return dict.fromkeys(records.values_list("id", flat=True))
