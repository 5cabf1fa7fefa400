from django.urls import path

from apps.imports.views import CastSpreadsheetView, MarkdownImportView, SpreadsheetImportView

urlpatterns = [
    path("imports/spreadsheet", SpreadsheetImportView.as_view()),
    path("imports/markdown", MarkdownImportView.as_view()),
    path("scenarios/<uuid:id>/spreadsheet", CastSpreadsheetView.as_view()),
]
