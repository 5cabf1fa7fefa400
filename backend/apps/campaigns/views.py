from drf_spectacular.utils import extend_schema, extend_schema_view

from apps.campaigns.models import Adventure, Campaign
from apps.campaigns.serializers import (
    AdventureSerializer,
    CampaignDeleteQuerySerializer,
    CampaignSerializer,
)
from apps.campaigns.services import reconcile_campaigns
from apps.common.serializers import validate_data
from apps.records.deletion import soft_delete_records
from apps.records.revisions import Revision
from apps.records.views import RecordViewSet


@extend_schema_view(destroy=extend_schema(parameters=[CampaignDeleteQuerySerializer]))
class CampaignViewSet(RecordViewSet):
    model = Campaign
    serializer_class = CampaignSerializer

    def save_record(self, revision: Revision, record: Campaign) -> None:
        super().save_record(revision, record)
        reconcile_campaigns(revision, saved_campaign=record)

    def delete_record(self, revision: Revision, record: Campaign) -> None:
        query = validate_data(CampaignDeleteQuerySerializer, self.request.query_params)
        cascade_to = Adventure if query["delete_adventures"] else None
        soft_delete_records(revision, [record], cascade_to)


class AdventureViewSet(RecordViewSet):
    model = Adventure
    serializer_class = AdventureSerializer
    filterset_fields = ("campaign_id",)

    def save_record(self, revision: Revision, record: Adventure) -> None:
        stored_campaign_id = (
            Adventure.objects.filter(id=record.id).values_list("campaign_id", flat=True).first()
        )
        super().save_record(revision, record)
        if record.campaign_id != stored_campaign_id:
            reconcile_campaigns(revision)
