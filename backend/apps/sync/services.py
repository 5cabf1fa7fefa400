from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import connection
from django.db.models import Q, QuerySet
from rest_framework import status

from apps.common.database import read_snapshot
from apps.common.errors import ApiError
from apps.common.limits import MEGABYTE
from apps.profiles.models import Profile
from apps.profiles.services import reload_profile
from apps.records.bulk_reads import serialize_records
from apps.records.models import PurgedRecord, Record
from apps.sync.cursors import SyncCursor
from apps.sync.record_types import ENTITY_TYPES, RECORD_MODELS, RECORD_SERIALIZERS

# A page is small enough for a phone to parse without blocking input.
PAGE_ROW_COUNT = 2_000
PAGE_TEXT_BYTES = 2 * MEGABYTE

# PurgedRecord is last, so that a pass cannot miss a row that is purged while it runs.
SYNCED_TABLES: list[type[Record | PurgedRecord]] = [*RECORD_MODELS, PurgedRecord]


class CursorExpiredError(ApiError):
    status_code = status.HTTP_410_GONE
    default_code = "cursor_expired"


class SyncPage:
    """Collects the changes after `cursor` until the page is full, and advances the cursor."""

    def __init__(self, profile: Profile, cursor: SyncCursor) -> None:
        self.profile = profile
        self.cursor = cursor
        self.records: dict[str, list[dict[str, Any]]] = {key: [] for key in ENTITY_TYPES}
        self.deleted_ids: dict[str, list[UUID]] = {key: [] for key in ENTITY_TYPES}
        self._remaining_row_count = PAGE_ROW_COUNT
        self._remaining_text_bytes = PAGE_TEXT_BYTES

    @property
    def has_next_page(self) -> bool:
        return self.cursor.synced_revision < self.profile.revision

    @property
    def _is_full(self) -> bool:
        return self._remaining_row_count <= 0 or self._remaining_text_bytes <= 0

    def add_changes(self) -> None:
        if self.cursor.synced_revision == self.cursor.target_revision:
            self.cursor.target_revision = self.profile.revision

        for table in SYNCED_TABLES[self.cursor.table_index :]:
            if issubclass(table, PurgedRecord):
                self._add_purged_ids(self._filter_pending_rows(table))
            elif (
                self.profile.entity_revisions.get(table.entity_type, 0)
                > self.cursor.synced_revision
            ):
                self._add_records(self._filter_pending_rows(table))
            if self._is_full:
                return
            self.cursor.advance_to_next_table()
        self.cursor.finish_pass()

    def _filter_pending_rows(self, table: type[Record | PurgedRecord]) -> QuerySet[Any]:
        last_revision, last_id = self.cursor.last_revision, self.cursor.last_id
        return table.objects.filter(
            Q(revision__gt=last_revision) | Q(revision=last_revision, id__gt=last_id),
            owner=self.profile,
            revision__range=(self.cursor.synced_revision + 1, self.cursor.target_revision),
        ).order_by("revision", "id")

    def _add_records(self, records: QuerySet[Record]) -> None:
        """Read the sizes first, so that no text is read that does not fit the page."""
        model = records.model
        live_count = 0
        rows = records.values_list("revision", "id", "deletion", "text_bytes")
        for revision, record_id, deletion_id, text_bytes in rows[: self._remaining_row_count]:
            if deletion_id:
                self.deleted_ids[model.entity_type].append(record_id)
            else:
                live_count += 1
            self._count_row(revision, record_id, 0 if deletion_id else text_bytes)
            if self._is_full:
                break
        self.records[model.entity_type] = serialize_records(
            RECORD_SERIALIZERS[model], records.filter(deleted_at=None)[:live_count]
        )

    def _add_purged_ids(self, purged_records: QuerySet[PurgedRecord]) -> None:
        for purged_record in purged_records[: self._remaining_row_count]:
            self.deleted_ids[purged_record.entity_type].append(purged_record.record_id)
            self._count_row(purged_record.revision, purged_record.id, text_bytes=0)

    def _count_row(self, revision: int, row_id: UUID, text_bytes: int) -> None:
        self.cursor.last_revision, self.cursor.last_id = revision, row_id
        self._remaining_row_count -= 1
        self._remaining_text_bytes -= text_bytes


def read_epoch() -> int:
    """Return a number that changes with each restore of the database.

    pg_restore recreates the tables, which gives them new OIDs. A restore of the data
    directory keeps the OIDs, so the operator increments SYNC_EPOCH after it.
    """
    with connection.cursor() as database_cursor:
        database_cursor.execute("SELECT %s::regclass::oid", [Profile._meta.db_table])
        table_oid: int = database_cursor.fetchone()[0]
    return int(settings.SYNC_EPOCH) + table_oid


def read_sync_page(profile: Profile, cursor_text: str | None) -> SyncPage:
    """`profile` must have been read in this request: its revision says whether anything changed."""
    epoch = read_epoch()
    cursor = SyncCursor.decode(cursor_text) if cursor_text else SyncCursor(epoch)
    if cursor.epoch != epoch or cursor.target_revision > profile.revision:
        raise CursorExpiredError("cursor predates a database restore. Sync without a cursor.")
    if cursor.synced_revision >= profile.revision:
        return SyncPage(profile, cursor)

    with read_snapshot():
        page = SyncPage(reload_profile(profile), cursor)
        page.add_changes()
    return page
