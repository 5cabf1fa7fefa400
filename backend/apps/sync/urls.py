from django.urls import path

from apps.sync.views import SyncView

urlpatterns = [path("sync", SyncView.as_view())]
