from rest_framework.generics import CreateAPIView
from rest_framework.serializers import BaseSerializer

from apps.common.throttles import FeedbackThrottle, RequestThrottle
from apps.feedback.serializers import FeedbackSerializer
from apps.profiles.authentication import get_profile


class FeedbackView(CreateAPIView):
    """Send a message to the operator."""

    serializer_class = FeedbackSerializer
    throttle_classes = (RequestThrottle, FeedbackThrottle)

    def perform_create(self, serializer: BaseSerializer) -> None:
        serializer.save(owner=get_profile(self.request))
