from rest_framework import serializers

from apps.campaigns.models import Adventure, AdventureKind, Campaign
from apps.common.fields import BoundedListField, IdListField, TextField
from apps.common.limits import MAX_SCENE_COUNT, MAX_TITLE_LENGTH, MAX_TOTAL_SCENE_LENGTH
from apps.common.serializers import CamelCaseSerializer
from apps.records.serializers import RecordSerializer, list_record_fields


class CampaignSerializer(RecordSerializer):
    """A sequence of adventures. Writing `adventureOrder` links, unlinks and moves them."""

    adventure_order = IdListField(required=False)

    class Meta:
        model = Campaign
        fields = list_record_fields("title", "description", "adventure_order")


class CampaignDeleteQuerySerializer(CamelCaseSerializer):
    delete_adventures = serializers.BooleanField(
        default=False, help_text="Delete the campaign's adventures instead of unlinking them."
    )


class SceneSerializer(serializers.Serializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH, allow_blank=True, default="")
    body = TextField(default="")


class AdventureSerializer(RecordSerializer):
    """A one-shot or a part of a campaign. `kind` follows from `campaignId`."""

    campaign_id = serializers.UUIDField(required=False, allow_null=True)
    kind = serializers.ChoiceField(AdventureKind.choices, read_only=True)
    scenes = BoundedListField(child=SceneSerializer(), max_length=MAX_SCENE_COUNT, required=False)

    class Meta:
        model = Adventure
        fields = list_record_fields(
            "campaign_id", "title", "kind", "summary", "scenes", "ai_generated"
        )

    def validate_scenes(self, scenes: list[dict[str, str]]) -> list[dict[str, str]]:
        total_length = sum(len(scene["title"]) + len(scene["body"]) for scene in scenes)
        if total_length > MAX_TOTAL_SCENE_LENGTH:
            raise serializers.ValidationError(
                f"scenes hold {total_length} characters; the limit is {MAX_TOTAL_SCENE_LENGTH}."
            )
        return scenes
