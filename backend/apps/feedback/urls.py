from django.urls import path

from apps.feedback.views import FeedbackView

urlpatterns = [path("feedback", FeedbackView.as_view())]
