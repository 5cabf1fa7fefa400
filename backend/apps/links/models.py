from django.db import models
from django.db.models.functions import Coalesce

from apps.campaigns.models import Adventure
from apps.library.models import LibraryItem
from apps.records.models import Record, build_unique_pair_constraint
from apps.scenarios.models import Scenario


class LinkTargetType(models.TextChoices):
    ADVENTURE = "adventure"
    SCENARIO = "scenario"


class Link(Record):
    """Set either `adventure` or `scenario`; the database derives `target_type` and `target_id`."""

    entity_type = "links"

    item = models.ForeignKey(LibraryItem, models.CASCADE, related_name="+")
    adventure = models.ForeignKey(Adventure, models.CASCADE, null=True, related_name="+")
    scenario = models.ForeignKey(Scenario, models.CASCADE, null=True, related_name="+")
    target_type = models.GeneratedField(
        expression=models.Case(
            models.When(adventure=None, then=models.Value(LinkTargetType.SCENARIO.value)),
            default=models.Value(LinkTargetType.ADVENTURE.value),
        ),
        output_field=models.CharField(choices=LinkTargetType),
        db_persist=True,
    )
    target_id = models.GeneratedField(
        expression=Coalesce("adventure", "scenario"),
        output_field=models.UUIDField(),
        db_persist=True,
    )

    class Meta(Record.Meta):
        constraints = [
            build_unique_pair_constraint("item", "adventure", "scenario"),
            models.CheckConstraint(
                name="link_has_one_target",
                condition=models.Q(adventure=None) ^ models.Q(scenario=None),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.item} → {self.adventure or self.scenario}"
