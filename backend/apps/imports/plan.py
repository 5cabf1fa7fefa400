"""Collects the changes of an import, so that they are counted and written together."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import ValidationError

from apps.common.serializers import to_camel_case
from apps.imports.errors import SkipCode, SkippedEntryError
from apps.profiles.models import Profile
from apps.records.models import Record
from apps.records.revisions import Revision, begin_revision
from apps.records.serializers import RecordSerializer

MAX_SAMPLE_NAME_COUNT = 5


@dataclass(frozen=True)
class Change:
    """New `values` for a record, and new dependants by the field name that a report shows."""

    record: Record
    name: str
    values: dict[str, Any]
    dependants: dict[str, Sequence[Record]] = field(default_factory=dict)

    def list_changed_fields(self) -> list[str]:
        changed_fields = [
            to_camel_case(name)
            for name, value in self.values.items()
            if getattr(self.record, name) != value
        ]
        return changed_fields + [name for name, records in self.dependants.items() if records]


class ImportPlan:
    def __init__(self) -> None:
        self.changes: dict[UUID, Change] = {}
        # Records that are written but not counted, such as the new factions of a cast.
        self.supporting_records: list[Record] = []

    def add_change(self, change: Change) -> None:
        """Add `change`, in place of an earlier change to the same record."""
        self.changes[change.record.id] = change

    def apply_changes(self, revision: Revision) -> dict[str, Any]:
        """Write the records that differ, and return the values of `ImportSummarySerializer`."""
        created_changes = []
        updated_changes = []
        names_by_field = defaultdict(list)
        for change in self.changes.values():
            if change.record._state.adding:
                created_changes.append(change)
            elif changed_fields := change.list_changed_fields():
                updated_changes.append(change)
                for field_name in changed_fields:
                    names_by_field[field_name].append(change.name)

        self._save_changes(revision, created_changes + updated_changes)
        return {
            "created_count": len(created_changes),
            "updated_count": len(updated_changes),
            "unchanged_count": len(self.changes) - len(created_changes) - len(updated_changes),
            "changed_fields": [
                {
                    "field_name": field_name,
                    "record_count": len(names),
                    "sample_names": names[:MAX_SAMPLE_NAME_COUNT],
                }
                for field_name, names in names_by_field.items()
            ],
        }

    def _save_changes(self, revision: Revision, changes: list[Change]) -> None:
        records = list(self.supporting_records)
        for change in changes:
            change.record.set_values(change.values)
            records.append(change.record)
            for dependants in change.dependants.values():
                records.extend(dependants)
        revision.save_records(records)


@contextmanager
def begin_import(profile: Profile, *, dry_run: bool) -> Iterator[Revision]:
    """Open a revision. A dry run is rolled back, so that it meets every limit of a real import."""
    with transaction.atomic():
        with begin_revision(profile) as revision:
            yield revision
        transaction.set_rollback(dry_run)


def find_invalid_field(serializer: RecordSerializer, values: dict[str, Any]) -> str | None:
    """Return the first field of `values` that the partial `serializer` rejects."""
    try:
        serializer.to_internal_value({to_camel_case(name): value for name, value in values.items()})
    except ValidationError as error:
        return str(next(iter(error.detail)))
    return None


def validate_lengths(serializer: RecordSerializer, values: dict[str, Any]) -> None:
    """Skip the entry if `values` are invalid. Normalized text can only be invalid by length."""
    if field_name := find_invalid_field(serializer, values):
        raise SkippedEntryError(SkipCode.TOO_LONG, field_name=field_name)
