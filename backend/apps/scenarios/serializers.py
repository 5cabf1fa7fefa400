from typing import Any

from rest_framework import serializers

from apps.common.fields import IdListField
from apps.common.limits import MAX_ROLES_PER_SCENARIO, MAX_TITLE_LENGTH
from apps.common.serializers import CamelCaseSerializer
from apps.records.serializers import RecordSerializer, list_record_fields
from apps.scenarios.models import (
    Faction,
    Plot,
    PlotPart,
    Relationship,
    Role,
    Scenario,
    ScheduleEntry,
)


class ScenarioSerializer(RecordSerializer):
    """A LARP."""

    class Meta:
        model = Scenario
        fields = list_record_fields("title", "premise", "player_count")


class FactionSerializer(RecordSerializer):
    """A group of roles in a scenario."""

    scenario_id = serializers.UUIDField()

    class Meta:
        model = Faction
        fields = list_record_fields(
            "scenario_id", "name", "colour", "description", "player_text", "sort_index", "is_secret"
        )


class RoleSerializer(RecordSerializer):
    """A player character in a scenario."""

    scenario_id = serializers.UUIDField()
    faction_id = serializers.UUIDField(required=False, allow_null=True)
    additional_faction_ids = IdListField(required=False)

    class Meta:
        model = Role
        fields = list_record_fields(
            "scenario_id",
            "faction_id",
            "additional_faction_ids",
            "name",
            "player_name",
            "brief",
            "goals",
            "secrets",
            "player_text",
            "organizer_notes",
        )


class RelationshipSerializer(RecordSerializer):
    """A directed relationship from a role to either another role or an NPC."""

    scenario_id = serializers.UUIDField()
    source_role_id = serializers.UUIDField()
    target_role_id = serializers.UUIDField(allow_null=True, default=None)
    target_npc_id = serializers.UUIDField(allow_null=True, default=None)

    class Meta:
        model = Relationship
        fields = list_record_fields(
            "scenario_id",
            "source_role_id",
            "target_role_id",
            "target_npc_id",
            "player_text",
            "organizer_notes",
        )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["target_role_id"] is None) == (attrs["target_npc_id"] is None):
            raise serializers.ValidationError(
                {"targetRoleId": "Exactly one of targetRoleId and targetNpcId must be set."}
            )
        if attrs["target_role_id"] == attrs["source_role_id"]:
            raise serializers.ValidationError(
                {"targetRoleId": "targetRoleId must differ from sourceRoleId."}
            )
        return attrs


class PlotSerializer(RecordSerializer):
    """A storyline of a scenario."""

    scenario_id = serializers.UUIDField()

    class Meta:
        model = Plot
        fields = list_record_fields("scenario_id", "title", "organizer_notes")


class PlotPartSerializer(RecordSerializer):
    """The part of one role in a plot, as its player is told."""

    plot_id = serializers.UUIDField()
    role_id = serializers.UUIDField()

    class Meta:
        model = PlotPart
        fields = list_record_fields("plot_id", "role_id", "player_text")


class ScheduleEntrySerializer(RecordSerializer):
    """An event at `startOffsetMinutes` after the start of the game."""

    scenario_id = serializers.UUIDField()
    plot_id = serializers.UUIDField(required=False, allow_null=True)

    class Meta:
        model = ScheduleEntry
        fields = list_record_fields(
            "scenario_id", "start_offset_minutes", "title", "organizer_notes", "plot_id"
        )


class ScenarioDuplicateSerializer(CamelCaseSerializer):
    """The id and the title of the copy."""

    id = serializers.UUIDField()
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)


class RoleSelectionSerializer(CamelCaseSerializer):
    """The roles of a bulk operation."""

    role_ids = IdListField(max_length=MAX_ROLES_PER_SCENARIO)


class RoleMoveSerializer(RoleSelectionSerializer):
    """The roles to move, and their new main faction. Null unassigns them."""

    faction_id = serializers.UUIDField(allow_null=True)
