from django.contrib.postgres.fields import ArrayField
from django.db import models

from apps.common.limits import MAX_TITLE_LENGTH
from apps.records.models import Record


class AdventureKind(models.TextChoices):
    ONESHOT = "oneshot"
    CAMPAIGN_PART = "campaignPart"


class Campaign(Record):
    entity_type = "campaigns"
    id_list_fields = {"adventure_order": "adventures"}

    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    description = models.TextField(blank=True)
    adventure_order = ArrayField(models.UUIDField(), default=list)

    def __str__(self) -> str:
        return self.title


class Adventure(Record):
    entity_type = "adventures"

    campaign = models.ForeignKey(Campaign, models.SET_NULL, null=True, related_name="+")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    kind = models.GeneratedField(
        expression=models.Case(
            models.When(campaign=None, then=models.Value(AdventureKind.ONESHOT.value)),
            default=models.Value(AdventureKind.CAMPAIGN_PART.value),
        ),
        output_field=models.CharField(choices=AdventureKind),
        db_persist=True,
    )
    summary = models.TextField(blank=True)
    # A list of {"title": str, "body": str}.
    scenes = models.JSONField(default=list)
    ai_generated = models.BooleanField(default=False)

    def __str__(self) -> str:
        return self.title
