from datetime import datetime
from uuid import UUID

from apps.campaigns.models import Campaign
from apps.links.models import Link
from apps.records.models import Deletion, Record
from apps.records.references import (
    get_references,
    get_unique_pair,
    read_scenario_ids,
    read_unique_pairs,
)
from apps.records.revisions import Revision
from apps.records.validation import find_invalid_references


class CollectionMerger:
    """Merges imported records of one type into the stored ones, after the types they refer to."""

    def __init__(self, revision: Revision, model: type[Record]) -> None:
        self.revision = revision
        self.model = model
        # Adventures are imported after campaigns; `reconcile_campaigns` then repairs the order.
        references = [] if model is Campaign else get_references(model)
        self.live_targets = {
            reference: read_scenario_ids(
                reference.target_model.objects.filter_live(revision.profile)
            )
            for reference in references
        }
        self.stored_pairs = read_unique_pairs(model.objects.filter_live(revision.profile))
        self.used_pairs = set(self.stored_pairs.values())

    def merge_records(
        self, imported_records: list[Record], stored_timestamps: dict[UUID, datetime]
    ) -> set[UUID]:
        """Return the ids written. Orphans, duplicates and outdated records are not written."""
        records_by_id = {record.id: record for record in imported_records}
        owned_records = self.model.objects.filter(owner=self.revision.profile)
        stored_records = owned_records.in_bulk(records_by_id)

        accepted_records = []
        for record_id, imported_record in records_by_id.items():
            record: Record | None = imported_record
            if stored_record := stored_records.get(record_id):
                is_newer = imported_record.updated_at > stored_timestamps[record_id]
                record = _merge_record(imported_record, stored_record, is_newer)
            if record and self._resolve_references(record) and self._claim_unique_pair(record):
                accepted_records.append(record)

        self.revision.save_records(accepted_records, keep_timestamps=True)
        written_ids = {record.id for record in accepted_records}
        Deletion.objects.filter(
            entity_type=self.model.entity_type, record_id__in=written_ids & stored_records.keys()
        ).delete()
        return written_ids

    def _resolve_references(self, record: Record) -> bool:
        """Clear the unresolved optional references of `record`. Return False for an orphan."""
        for reference, invalid_ids in find_invalid_references(record, self.live_targets).items():
            if reference.is_parent:
                return False
            target_ids = reference.get_ids(record)
            reference.set_ids(record, [value for value in target_ids if value not in invalid_ids])
        return True

    def _claim_unique_pair(self, record: Record) -> bool:
        """Return False if another live record has the unique pair of `record`."""
        pair = tuple(get_unique_pair(record).values())
        stored_pair = self.stored_pairs.get(record.id, ())
        if pair == stored_pair:
            return True
        if pair in self.used_pairs:
            return False
        self.used_pairs.discard(stored_pair)
        self.used_pairs.add(pair)
        return True


def _merge_record(imported_record: Record, stored_record: Record, is_newer: bool) -> Record | None:
    """Return the live record to write, with the newer content, or None if there is no change."""
    if is_newer and _get_scenario_id(imported_record) == _get_scenario_id(stored_record):
        stored_record.set_values(imported_record.get_content_values())
        stored_record.updated_at = imported_record.updated_at
    elif stored_record.deleted_at is None:
        return None
    stored_record.deleted_at = stored_record.deletion = None
    return stored_record


def _get_scenario_id(record: Record) -> UUID | None:
    """Return the scenario that `record` can never leave. A link can change its target."""
    return None if isinstance(record, Link) else getattr(record, "scenario_id", None)
