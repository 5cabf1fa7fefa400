import uuid
from typing import Any, ClassVar, Self, TypeVar

from django.db import models

from apps.profiles.models import Profile

RecordT = TypeVar("RecordT", bound="Record")


class Deletion(models.Model):
    """One entry of the trash. Every record that was deleted with it points to this row."""

    owner = models.ForeignKey(Profile, models.CASCADE, related_name="+")
    record_id = models.UUIDField()
    entity_type = models.CharField()
    title = models.CharField()
    deleted_at = models.DateTimeField(db_index=True)
    # A list of `ClearedReference`, which a restore reapplies.
    cleared_references = models.JSONField(default=list)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="deletion_unique", fields=["record_id", "entity_type"])
        ]


class PurgedRecord(models.Model):
    """The id of a purged record, kept for devices that have not synced its deletion yet."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.ForeignKey(Profile, models.CASCADE, related_name="+", db_index=False)
    record_id = models.UUIDField(db_index=True)
    entity_type = models.CharField()
    revision = models.PositiveBigIntegerField()

    class Meta:
        indexes = [models.Index(fields=["owner", "revision", "id"], name="purgedrecord_sync")]


class RecordManager(models.Manager[RecordT]):
    def filter_live(self, owner: Profile) -> models.QuerySet[RecordT]:
        """Return the records of `owner` that are not in the trash."""
        return self.filter(owner=owner, deleted_at=None)


class Record(models.Model):
    """The base of every synced record type. Write records only through `begin_revision`.

    The `on_delete` of a foreign key between records also defines the soft delete: with CASCADE
    the record is a dependant of its target, and with SET_NULL the reference is cleared.
    """

    # The key of this record type in sync pages, export documents and the trash.
    entity_type: ClassVar[str]
    # Array fields that hold record ids, each with the entity type of those records.
    id_list_fields: ClassVar[dict[str, str]] = {}

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.ForeignKey(Profile, models.CASCADE, related_name="+", db_index=False)
    created_at = models.DateTimeField()
    updated_at = models.DateTimeField()
    revision = models.PositiveBigIntegerField()
    # The order of an export. Imported records can share `created_at`, and their ids change.
    creation_index = models.PositiveBigIntegerField()
    text_bytes = models.PositiveIntegerField(default=0)
    deleted_at = models.DateTimeField(null=True)
    deletion = models.ForeignKey(Deletion, models.DO_NOTHING, null=True, related_name="+")

    objects: ClassVar[RecordManager[Self]] = RecordManager()

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["owner", "revision", "id"], name="%(class)s_sync")]

    def get_content_values(self) -> dict[str, Any]:
        """Return the writable values that the record type adds to this base class."""
        base_names = {field.name for field in Record._meta.fields}
        return {
            field.attname: getattr(self, field.attname)
            for field in self._meta.fields
            if field.name not in base_names and not field.generated
        }

    def set_values(self, values: dict[str, Any]) -> None:
        for field_name, value in values.items():
            setattr(self, field_name, value)

    def normalize_values(self) -> None:
        """Bring the field values into their canonical form. Runs before every write."""


def build_unique_pair_constraint(*field_names: str) -> models.UniqueConstraint:
    """Return a constraint that allows one live record per combination of `field_names`."""
    return models.UniqueConstraint(
        name="%(class)s_unique_pair",
        fields=field_names,
        condition=models.Q(deleted_at=None),
        nulls_distinct=False,
    )
