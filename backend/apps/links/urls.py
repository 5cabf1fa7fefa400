from apps.links.views import LinkViewSet
from apps.records.routers import RecordRouter

router = RecordRouter()
router.register("links", LinkViewSet)

urlpatterns = router.urls
