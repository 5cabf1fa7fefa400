from django.db import models


class DraftKind(models.TextChoices):
    ADVENTURE = "adventure"
    NPC = "npc"
    LOCATION = "location"


class DraftTone(models.TextChoices):
    NEUTRAL = "neutral"
    HEROIC = "heroic"
    DARK = "dark"
    MYSTERIOUS = "mysterious"
    HUMOROUS = "humorous"


class RequestStatus(models.TextChoices):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"
