from rest_framework import serializers

from apps.common.fields import TimestampField
from apps.common.serializers import CamelCaseSerializer
from apps.profiles.models import Language


class ProfileSerializer(CamelCaseSerializer):
    """The anonymous identity. `aiUsesToday` counts the drafts of the UTC date `aiDay`."""

    id = serializers.UUIDField(read_only=True)
    language = serializers.ChoiceField(Language.choices)
    created_at = TimestampField(read_only=True)
    ai_uses_today = serializers.IntegerField(read_only=True)
    ai_day = serializers.DateField(read_only=True)


class SessionSerializer(CamelCaseSerializer):
    """A new profile and its bearer token."""

    profile_id = serializers.UUIDField(read_only=True)
    token = serializers.CharField(read_only=True)
    language = serializers.ChoiceField(Language.choices)
