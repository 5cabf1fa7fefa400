from apps.campaigns.views import AdventureViewSet, CampaignViewSet
from apps.records.routers import RecordRouter

router = RecordRouter()
router.register("campaigns", CampaignViewSet)
router.register("adventures", AdventureViewSet)

urlpatterns = router.urls
