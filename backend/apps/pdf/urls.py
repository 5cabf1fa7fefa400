from django.urls import path

from apps.pdf.views import AdventurePdfView, LibraryItemPdfView, ScenarioPdfView

urlpatterns = [
    path("scenarios/<uuid:id>/pdf", ScenarioPdfView.as_view()),
    path("adventures/<uuid:id>/pdf", AdventurePdfView.as_view()),
    path("library-items/<uuid:id>/pdf", LibraryItemPdfView.as_view()),
]
