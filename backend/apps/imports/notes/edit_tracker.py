"""Keeps a Markdown import from overwriting text that was written in the app."""

from collections.abc import Iterable
from hashlib import sha256
from typing import Any

import orjson

from apps.imports.errors import SkipCode, SkippedEntryError
from apps.imports.models import ImportHistory
from apps.profiles.models import Profile
from apps.records.models import Record

TextValues = dict[str, Any]


class EditTracker:
    def __init__(self, profile: Profile, records: Iterable[Record], *, replace_edits: bool) -> None:
        """Load the digests of the live `records`, and drop those of deleted ones."""
        self.replace_edits = replace_edits
        self.history, _ = ImportHistory.objects.get_or_create(owner=profile)
        record_ids = {str(record.id) for record in records}
        self.history.text_digests = {
            record_id: digest
            for record_id, digest in self.history.text_digests.items()
            if record_id in record_ids
        }

    def resolve_text(self, record: Record, note_values: TextValues) -> TextValues:
        """Return the text to write. Skip a changed note whose `record` was edited as well."""
        last_digest = self.history.text_digests.get(str(record.id))
        note_digest = compute_digest(note_values)
        if note_digest == last_digest:
            return {}
        stored_values = {name: getattr(record, name) for name in note_values}
        is_edited = compute_digest(stored_values) not in (last_digest, note_digest)
        if is_edited and any(stored_values.values()) and not self.replace_edits:
            raise SkippedEntryError(SkipCode.EDITED_IN_APP)
        self.history.text_digests[str(record.id)] = note_digest
        return note_values

    def save_history(self) -> None:
        self.history.save()


def compute_digest(values: TextValues) -> str:
    return sha256(orjson.dumps(values, option=orjson.OPT_SORT_KEYS)).hexdigest()
