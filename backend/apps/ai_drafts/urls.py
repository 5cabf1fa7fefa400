from django.urls import path

from apps.ai_drafts.views import DraftView

urlpatterns = [path("ai/draft", DraftView.as_view())]
