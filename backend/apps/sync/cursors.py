from dataclasses import astuple, dataclass
from typing import Self
from uuid import UUID

from rest_framework.exceptions import ValidationError

NIL_UUID = UUID(int=0)


@dataclass
class SyncCursor:
    """How far a device has synced.

    A pass sends the rows with `synced_revision < revision <= target_revision`, table by table,
    in the order of (revision, id). A row that changes meanwhile leaves that range and is sent
    by the next pass. Between passes, the two revisions are equal.
    """

    epoch: int
    synced_revision: int = 0
    target_revision: int = 0
    table_index: int = 0
    last_revision: int = 0
    last_id: UUID = NIL_UUID

    def advance_to_next_table(self) -> None:
        self.table_index += 1
        self.last_revision, self.last_id = 0, NIL_UUID

    def finish_pass(self) -> None:
        self.synced_revision = self.target_revision
        self.table_index = 0

    def encode(self) -> str:
        return ".".join(str(value) for value in astuple(self))

    @classmethod
    def decode(cls, text: str) -> Self:
        try:
            *numbers, last_id = text.split(".")
            epoch, synced_revision, target_revision, table_index, last_revision = map(int, numbers)
            return cls(
                epoch, synced_revision, target_revision, table_index, last_revision, UUID(last_id)
            )
        except ValueError as error:
            message = "cursor is not a value that this server issued."
            raise ValidationError({"cursor": message}) from error
