from django.contrib.postgres.fields import ArrayField
from django.db import models

from apps.common.limits import MAX_TAG_LENGTH, MAX_TITLE_LENGTH
from apps.records.models import Record


class LibraryItemType(models.TextChoices):
    NPC = "npc"
    LOCATION = "location"
    READ_ALOUD = "readAloud"
    HANDOUT = "handout"


class LibraryItem(Record):
    entity_type = "libraryItems"

    type = models.CharField(choices=LibraryItemType)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    body = models.TextField(blank=True)
    tags = ArrayField(models.CharField(max_length=MAX_TAG_LENGTH), default=list)
    aliases = ArrayField(models.CharField(max_length=MAX_TAG_LENGTH), default=list)
    ai_generated = models.BooleanField(default=False)

    def __str__(self) -> str:
        return self.title
