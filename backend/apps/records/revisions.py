"""The single write path for records: locking, sync stamps and the profile's size limit."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import timedelta

import orjson
from django.contrib.postgres.fields import ArrayField
from django.db import IntegrityError, models, transaction
from psycopg.errors import UniqueViolation
from rest_framework.exceptions import ValidationError

from apps.common.errors import ApiError
from apps.common.limits import MAX_PROFILE_RECORD_COUNT, MAX_PROFILE_TEXT_BYTES
from apps.common.timestamps import get_current_timestamp
from apps.profiles.models import Profile
from apps.profiles.services import lock_profile
from apps.records.models import PurgedRecord, Record

WRITE_BATCH_SIZE = 500
TIMESTAMP_RESOLUTION = timedelta(milliseconds=1)
TEXT_FIELD_TYPES = (models.CharField, models.TextField, models.JSONField, ArrayField)
PROFILE_COUNTER_FIELDS = (
    "revision",
    "entity_revisions",
    "last_creation_index",
    "record_count",
    "text_bytes",
)


class ProfileLimitError(ApiError):
    default_code = "profile_limit_reached"


class Revision:
    """One atomic change to the records of `profile`. Obtain it from `begin_revision`."""

    def __init__(self, profile: Profile) -> None:
        self.profile = profile
        self.timestamp = get_current_timestamp()

    def save_records(self, records: Iterable[Record], *, keep_timestamps: bool = False) -> None:
        """Insert the new `records` and update the others, of any mix of types, in bulk.

        An update writes every field, so load the record inside this revision and pass it once.
        """
        new_records = defaultdict(list)
        stored_records = defaultdict(list)
        for record in records:
            record.normalize_values()
            record.owner_id = self.profile.id
            record.revision = self._stamp_table(type(record))
            if not keep_timestamps:
                self._advance_timestamps(record)
            if record._state.adding:
                self._count_new_record(record)
                new_records[type(record)].append(record)
            else:
                stored_records[type(record)].append(record)
            self._count_text_bytes(record)

        for model, model_records in stored_records.items():
            self._update_rows(model, model_records)
        for model, model_records in new_records.items():
            self._insert_rows(model, model_records)

    def mark_deleted(self, records: models.QuerySet[Record], deletion_id: models.Subquery) -> int:
        number = self._stamp_table(records.model)
        return records.update(deletion=deletion_id, deleted_at=self.timestamp, revision=number)

    def mark_restored(self, records: models.QuerySet[Record]) -> None:
        records.update(deletion=None, deleted_at=None, revision=self._stamp_table(records.model))

    def purge_records(self, records: models.QuerySet[Record]) -> None:
        """Hard-delete the soft-deleted `records`, and keep their ids for sync."""
        rows = records.values_list("id", "revision", "text_bytes", named=True)
        purged_records = [
            PurgedRecord(
                owner=self.profile,
                entity_type=records.model.entity_type,
                record_id=row.id,
                revision=row.revision,
            )
            for row in rows
        ]
        PurgedRecord.objects.bulk_create(purged_records, batch_size=WRITE_BATCH_SIZE)
        self.profile.record_count -= len(rows)
        self.profile.text_bytes -= sum(row.text_bytes for row in rows)
        records.only("id").delete()

    def _stamp_table(self, model: type[Record]) -> int:
        """Note that this revision changes the table of `model`, and return the revision number."""
        self.profile.entity_revisions[model.entity_type] = self.profile.revision
        return self.profile.revision

    def _advance_timestamps(self, record: Record) -> None:
        if record._state.adding:
            record.created_at = record.updated_at = self.timestamp
        else:
            # The conflict check needs a strictly increasing value, even if the clock is not.
            record.updated_at = max(self.timestamp, record.updated_at + TIMESTAMP_RESOLUTION)

    def _count_new_record(self, record: Record) -> None:
        self.profile.last_creation_index += 1
        record.creation_index = self.profile.last_creation_index
        self.profile.record_count += 1
        if self.profile.record_count > MAX_PROFILE_RECORD_COUNT:
            raise ProfileLimitError(f"A profile holds at most {MAX_PROFILE_RECORD_COUNT} records.")

    def _count_text_bytes(self, record: Record) -> None:
        text_bytes = measure_text_bytes(record)
        self.profile.text_bytes += text_bytes - record.text_bytes
        record.text_bytes = text_bytes
        if self.profile.text_bytes > MAX_PROFILE_TEXT_BYTES:
            raise ProfileLimitError(
                f"A profile holds at most {MAX_PROFILE_TEXT_BYTES} bytes of text."
            )

    def _insert_rows(self, model: type[Record], records: list[Record]) -> None:
        try:
            model.objects.bulk_create(records, batch_size=WRITE_BATCH_SIZE)
        except IntegrityError as error:
            if is_primary_key_violation(error):
                raise ValidationError({"id": "id is already in use."}) from error
            raise
        PurgedRecord.objects.filter(
            owner=self.profile,
            entity_type=model.entity_type,
            record_id__in=[record.id for record in records],
        ).delete()

    def _update_rows(self, model: type[Record], records: list[Record]) -> None:
        # An upsert is linear in the row count; the CASE expressions of `bulk_update` are not.
        model.objects.bulk_create(
            records,
            batch_size=WRITE_BATCH_SIZE,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=[field.name for field in get_writable_fields(model)],
        )


@contextmanager
def begin_revision(profile: Profile) -> Iterator[Revision]:
    """Open a transaction that holds the lock on `profile` and increments its revision counter.

    The lock serializes the writes of one profile, so revisions commit in numeric order and
    everything read inside the block stays current. An exception rolls the revision back.
    """
    with transaction.atomic():
        locked_profile = lock_profile(profile)
        locked_profile.revision += 1
        yield Revision(locked_profile)
        locked_profile.save(update_fields=PROFILE_COUNTER_FIELDS)


def is_primary_key_violation(error: IntegrityError) -> bool:
    cause = error.__cause__
    return isinstance(cause, UniqueViolation) and str(cause.diag.constraint_name).endswith("_pkey")


def get_writable_fields(model: type[Record]) -> list[models.Field]:
    return [field for field in model._meta.fields if not (field.primary_key or field.generated)]


def measure_text_bytes(record: Record) -> int:
    """Return the size that the variable-length fields of `record` have in an export."""
    return sum(
        len(orjson.dumps(getattr(record, field.name)))
        for field in record._meta.fields
        if isinstance(field, TEXT_FIELD_TYPES)
    )
