from apps.records.routers import RecordRouter
from apps.scenarios import views

router = RecordRouter()
router.register("scenarios", views.ScenarioViewSet)
router.register("factions", views.FactionViewSet)
router.register("roles", views.RoleViewSet)
router.register("relationships", views.RelationshipViewSet)
router.register("plots", views.PlotViewSet)
router.register("plot-parts", views.PlotPartViewSet)
router.register("schedule-entries", views.ScheduleEntryViewSet)

urlpatterns = router.urls
