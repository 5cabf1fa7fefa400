from django.urls import path

from apps.profiles.views import AnonymousSessionView, ProfileView

urlpatterns = [
    path("session/anonymous", AnonymousSessionView.as_view()),
    path("me", ProfileView.as_view()),
]
