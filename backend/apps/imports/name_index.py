from collections.abc import Iterable
from typing import Generic

from apps.imports.errors import SkipCode, SkippedEntryError
from apps.imports.text import get_name_key
from apps.records.models import RecordT


class NameIndex(Generic[RecordT]):
    """Finds records by their name or title."""

    def __init__(self, records: Iterable[RecordT]) -> None:
        self.records_by_key: dict[str, list[RecordT]] = {}
        for record in records:
            self.records_by_key.setdefault(get_name_key(str(record)), []).append(record)

    def __contains__(self, name: str) -> bool:
        return get_name_key(name) in self.records_by_key

    def find_record(self, name: str) -> RecordT | None:
        """Skip the entry if several records have `name`, since the wrong one could be changed."""
        records = self.records_by_key.get(get_name_key(name), [])
        if len(records) > 1:
            raise SkippedEntryError(SkipCode.AMBIGUOUS_NAME, name=name)
        return records[0] if records else None
