"""Every record type with its serializer, each after the types that it depends on."""

from apps.campaigns.models import Adventure, Campaign
from apps.campaigns.serializers import AdventureSerializer, CampaignSerializer
from apps.library.models import LibraryItem
from apps.library.serializers import LibraryItemSerializer
from apps.links.models import Link
from apps.links.serializers import LinkSerializer
from apps.records.models import Record
from apps.records.serializers import RecordSerializer
from apps.scenarios import models as scenario_models
from apps.scenarios import serializers as scenario_serializers

RECORD_SERIALIZERS: dict[type[Record], type[RecordSerializer]] = {
    Campaign: CampaignSerializer,
    Adventure: AdventureSerializer,
    scenario_models.Scenario: scenario_serializers.ScenarioSerializer,
    scenario_models.Faction: scenario_serializers.FactionSerializer,
    scenario_models.Role: scenario_serializers.RoleSerializer,
    LibraryItem: LibraryItemSerializer,
    Link: LinkSerializer,
    scenario_models.Relationship: scenario_serializers.RelationshipSerializer,
    scenario_models.Plot: scenario_serializers.PlotSerializer,
    scenario_models.PlotPart: scenario_serializers.PlotPartSerializer,
    scenario_models.ScheduleEntry: scenario_serializers.ScheduleEntrySerializer,
}

RECORD_MODELS = list(RECORD_SERIALIZERS)
ENTITY_TYPES = [model.entity_type for model in RECORD_MODELS]
