import uuid
from datetime import timedelta

from django.conf import settings
from django.db import models
from django.utils import timezone

from apps.ai_drafts.choices import DraftKind, DraftTone, RequestStatus
from apps.profiles.models import Language, Profile


class AiRequest(models.Model):
    """One call of the generator. The draft itself is not stored."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.ForeignKey(Profile, models.CASCADE, related_name="+")
    kind = models.CharField(choices=DraftKind)
    prompt = models.TextField()
    tone = models.CharField(choices=DraftTone)
    language = models.CharField(choices=Language)
    status = models.CharField(choices=RequestStatus, default=RequestStatus.PENDING)
    created_at = models.DateTimeField(default=timezone.now)

    def get_seconds_to_deadline(self) -> float:
        """Return the time left to answer this request, which is negative after the deadline."""
        deadline = self.created_at + timedelta(seconds=settings.DRAFT_TIMEOUT_SECONDS)
        return (deadline - timezone.now()).total_seconds()
