from typing import Any

from rest_framework import serializers

from apps.links.models import Link, LinkTargetType
from apps.records.serializers import RecordSerializer, list_record_fields


class LinkSerializer(RecordSerializer):
    """Attaches a library item to an adventure or a scenario."""

    item_id = serializers.UUIDField()
    target_type = serializers.ChoiceField(LinkTargetType.choices)
    target_id = serializers.UUIDField()

    class Meta:
        model = Link
        fields = list_record_fields("item_id", "target_type", "target_id")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Replace `target_type` and `target_id` with the model's two foreign keys."""
        is_adventure = attrs.pop("target_type") == LinkTargetType.ADVENTURE
        target_id = attrs.pop("target_id")
        return attrs | {
            "adventure_id": target_id if is_adventure else None,
            "scenario_id": None if is_adventure else target_id,
        }
