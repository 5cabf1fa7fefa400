from apps.library.views import LibraryItemViewSet
from apps.records.routers import RecordRouter

router = RecordRouter()
router.register("library-items", LibraryItemViewSet)

urlpatterns = router.urls
