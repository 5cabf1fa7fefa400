from django.db import models


class DocumentType(models.TextChoices):
    PLAYER_SHEETS = "playerSheets"
    ORGANIZER_SHEETS = "organizerSheets"
    CAST_LIST = "castList"
    BADGES = "badges"


class PaperSize(models.TextChoices):
    A4 = "a4"
    LETTER = "letter"


class OptionalField(models.TextChoices):
    """What a document for players shows only on request."""

    BRIEF = "brief"
    GOALS = "goals"
    SECRETS = "secrets"
    FACTION = "faction"
