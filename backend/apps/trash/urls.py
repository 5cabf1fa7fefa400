from django.urls import path

from apps.trash.views import RestoreView, TrashView

urlpatterns = [
    path("trash", TrashView.as_view()),
    path("trash/<uuid:id>/restore", RestoreView.as_view()),
]
