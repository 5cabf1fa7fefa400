from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, RegexValidator
from django.db import models

from apps.common.limits import MAX_NAME_LENGTH, MAX_PLAYER_COUNT, MAX_TITLE_LENGTH
from apps.library.models import LibraryItem
from apps.records.models import Record, build_unique_pair_constraint

FACTION_COLOURS = (
    "#58A6D6",
    "#7DB86B",
    "#B58AE0",
    "#E2A150",
    "#E58A8A",
    "#4FC1B4",
    "#D98BC0",
    "#C9C25A",
    "#8E9BE8",
    "#B79B7E",
)


class Scenario(Record):
    entity_type = "scenarios"

    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    premise = models.TextField(blank=True)
    player_count = models.PositiveIntegerField(
        default=0, validators=[MaxValueValidator(MAX_PLAYER_COUNT)]
    )

    def __str__(self) -> str:
        return self.title


class Faction(Record):
    entity_type = "factions"

    scenario = models.ForeignKey(Scenario, models.CASCADE, related_name="+")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    colour = models.CharField(
        max_length=7, default=FACTION_COLOURS[0], validators=[RegexValidator("^#[0-9A-Fa-f]{6}$")]
    )
    description = models.TextField(blank=True)
    player_text = models.TextField(blank=True)
    sort_index = models.IntegerField(default=0)
    is_secret = models.BooleanField(default=False)

    def __str__(self) -> str:
        return self.name


class Role(Record):
    entity_type = "roles"
    id_list_fields = {"additional_faction_ids": "factions"}

    scenario = models.ForeignKey(Scenario, models.CASCADE, related_name="+")
    faction = models.ForeignKey(Faction, models.SET_NULL, null=True, related_name="+")
    additional_faction_ids = ArrayField(models.UUIDField(), default=list)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    player_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    brief = models.TextField(blank=True)
    goals = models.TextField(blank=True)
    secrets = models.TextField(blank=True)
    player_text = models.TextField(blank=True)
    organizer_notes = models.TextField(blank=True)

    def __str__(self) -> str:
        return self.name

    def normalize_values(self) -> None:
        """Keep the main faction out of the additional factions."""
        self.additional_faction_ids = [
            faction_id
            for faction_id in self.additional_faction_ids
            if faction_id != self.faction_id
        ]


class Relationship(Record):
    entity_type = "relationships"

    scenario = models.ForeignKey(Scenario, models.CASCADE, related_name="+")
    source_role = models.ForeignKey(Role, models.CASCADE, related_name="+")
    target_role = models.ForeignKey(Role, models.CASCADE, null=True, related_name="+")
    target_npc = models.ForeignKey(LibraryItem, models.CASCADE, null=True, related_name="+")
    player_text = models.TextField(blank=True)
    organizer_notes = models.TextField(blank=True)

    class Meta(Record.Meta):
        constraints = [
            build_unique_pair_constraint("source_role", "target_role", "target_npc"),
            models.CheckConstraint(
                name="relationship_has_one_target",
                condition=models.Q(target_role=None) ^ models.Q(target_npc=None),
            ),
            models.CheckConstraint(
                name="relationship_target_is_not_source",
                condition=~models.Q(target_role=models.F("source_role")),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.source_role} → {self.target_role or self.target_npc}"


class Plot(Record):
    entity_type = "plots"

    scenario = models.ForeignKey(Scenario, models.CASCADE, related_name="+")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    organizer_notes = models.TextField(blank=True)

    def __str__(self) -> str:
        return self.title


class PlotPart(Record):
    entity_type = "plotParts"

    plot = models.ForeignKey(Plot, models.CASCADE, related_name="+")
    role = models.ForeignKey(Role, models.CASCADE, related_name="+")
    player_text = models.TextField(blank=True)

    class Meta(Record.Meta):
        constraints = [build_unique_pair_constraint("plot", "role")]

    def __str__(self) -> str:
        return f"{self.plot}: {self.role}"


class ScheduleEntry(Record):
    entity_type = "scheduleEntries"

    scenario = models.ForeignKey(Scenario, models.CASCADE, related_name="+")
    plot = models.ForeignKey(Plot, models.SET_NULL, null=True, related_name="+")
    start_offset_minutes = models.PositiveIntegerField()
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    organizer_notes = models.TextField(blank=True)

    def __str__(self) -> str:
        return self.title
