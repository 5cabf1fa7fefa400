from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response

from apps.common.serializers import validate_data
from apps.profiles.authentication import get_profile
from apps.records.revisions import Revision, begin_revision
from apps.records.views import RecordViewSet
from apps.scenarios import models, serializers, services
from apps.scenarios.duplication import duplicate_scenario


class ScenarioViewSet(RecordViewSet):
    model = models.Scenario
    serializer_class = serializers.ScenarioSerializer

    @extend_schema(
        request=serializers.ScenarioDuplicateSerializer,
        responses={201: serializers.ScenarioSerializer},
    )
    @action(detail=True, methods=["post"])
    def duplicate(self, request: Request, **kwargs: Any) -> Response:
        """Copy a scenario with everything in it, without player names."""
        body = validate_data(serializers.ScenarioDuplicateSerializer, request.data)
        with begin_revision(get_profile(request)) as revision:
            scenario = self.get_object()
            self.check_id_is_unused(body["id"])
            duplicate_scenario(revision, scenario, body["id"], body["title"])
            scenario_copy = self.get_queryset().get(id=body["id"])
        return Response(self.get_serializer(scenario_copy).data, status=status.HTTP_201_CREATED)


class ScenarioRecordViewSet(RecordViewSet):
    """The routes of a record type that stays in the scenario in which it was created."""

    filterset_fields: tuple[str, ...] = ("scenario_id",)

    def apply_values(self, record: Any, values: dict[str, Any]) -> None:
        if values["scenario_id"] != record.scenario_id:
            raise ValidationError({"scenarioId": f"scenarioId must remain {record.scenario_id}."})
        super().apply_values(record, values)


class FactionViewSet(ScenarioRecordViewSet):
    model = models.Faction
    serializer_class = serializers.FactionSerializer


class RoleViewSet(ScenarioRecordViewSet):
    model = models.Role
    serializer_class = serializers.RoleSerializer
    filterset_fields = ("scenario_id", "faction_id")

    def save_record(self, revision: Revision, record: models.Role) -> None:
        super().save_record(revision, record)
        if self.action == "create":
            services.check_role_limit(revision.profile)

    @extend_schema(request=serializers.RoleMoveSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="bulk-move")
    def bulk_move(self, request: Request) -> Response:
        """Set the main faction of several roles."""
        body = validate_data(serializers.RoleMoveSerializer, request.data)
        with begin_revision(get_profile(request)) as revision:
            services.move_roles(revision, body["role_ids"], body["faction_id"])
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=serializers.RoleSelectionSerializer, responses={204: None})
    @action(detail=False, methods=["post"], url_path="bulk-delete")
    def bulk_delete(self, request: Request) -> Response:
        """Move several roles to the trash, each as its own entry."""
        body = validate_data(serializers.RoleSelectionSerializer, request.data)
        with begin_revision(get_profile(request)) as revision:
            services.delete_roles(revision, body["role_ids"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class RelationshipViewSet(ScenarioRecordViewSet):
    model = models.Relationship
    serializer_class = serializers.RelationshipSerializer
    filterset_fields = ("scenario_id", "source_role_id", "target_role_id", "target_npc_id")

    def save_record(self, revision: Revision, record: models.Relationship) -> None:
        services.validate_target_npc(revision.profile, record)
        super().save_record(revision, record)


class PlotViewSet(ScenarioRecordViewSet):
    model = models.Plot
    serializer_class = serializers.PlotSerializer


class PlotPartViewSet(RecordViewSet):
    model = models.PlotPart
    serializer_class = serializers.PlotPartSerializer
    filterset_fields = ("plot_id", "role_id")


class ScheduleEntryViewSet(ScenarioRecordViewSet):
    model = models.ScheduleEntry
    serializer_class = serializers.ScheduleEntrySerializer
