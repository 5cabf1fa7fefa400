from rest_framework import serializers

from apps.common.fields import TimestampField
from apps.common.serializers import CamelCaseSerializer
from apps.feedback.models import Feedback


class FeedbackSerializer(CamelCaseSerializer, serializers.ModelSerializer):
    """A message to the operator."""

    created_at = TimestampField(read_only=True)

    class Meta:
        model = Feedback
        fields = ("id", "text", "app_version", "created_at")
