from typing import Any

from rest_framework import serializers

from apps.common.fields import BoundedListField
from apps.common.limits import MAX_TAG_COUNT, MAX_TAG_LENGTH
from apps.library.models import LibraryItem
from apps.records.serializers import RecordSerializer, list_record_fields


class TagListField(BoundedListField):
    child = serializers.CharField(max_length=MAX_TAG_LENGTH)

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_TAG_COUNT, **kwargs)


class LibraryItemSerializer(RecordSerializer):
    """An NPC, a location, a read-aloud text or a handout."""

    tags = TagListField(required=False)
    aliases = TagListField(required=False)

    class Meta:
        model = LibraryItem
        fields = list_record_fields("type", "title", "body", "tags", "aliases", "ai_generated")
