"""Who plays whom, by faction. It names no secret faction, so that it can be pinned to a wall."""

import math
from collections import defaultdict

from reportlab.platypus import Flowable

from apps.pdf.cast import CastMember, get_faction_colour
from apps.pdf.choices import DocumentType
from apps.pdf.typesetting import artwork, styles
from apps.pdf.typesetting.banner import Banner
from apps.pdf.typesetting.containers import COLUMN_GAP
from apps.pdf.typesetting.document import PdfDocument
from apps.pdf.typesetting.flowables import (
    SECTION_REQUIRED_HEIGHT,
    FullWidthFlowable,
    RequiredSpace,
)
from apps.pdf.typesetting.rows import RuledRow
from apps.pdf.typesetting.text import Box, build_paragraph, draw_fitted_text
from apps.scenarios.models import Faction

COLUMN_WEIGHTS = (3, 2)


class FactionHeading(FullWidthFlowable):
    """A faction's shield and name above the role column, and the label of the player column."""

    fixed_height = 32

    def __init__(self, faction: Faction | None, labels: dict[str, str]) -> None:
        super().__init__()
        self.faction = faction
        self.labels = labels
        self.spaceBefore = 16

    def draw(self) -> None:
        colour = get_faction_colour(self.faction)
        faction_name = self.faction.name if self.faction else ""
        role_column_width = (self.width - COLUMN_GAP) * COLUMN_WEIGHTS[0] / sum(COLUMN_WEIGHTS)
        player_column_left = role_column_width + COLUMN_GAP
        artwork.draw_shield(self.canv, Box(0, 5, 20, 24), colour, faction_name)
        heading = faction_name or self.labels["no_faction"]
        draw_fitted_text(
            self.canv, heading, styles.HEADING, Box(28, 4, player_column_left - 36, 28)
        )
        player_box = Box(player_column_left, 4, self.width - player_column_left, 22)
        draw_fitted_text(self.canv, self.labels["player"], styles.CAPTION, player_box)
        self.canv.setStrokeColor(styles.set_lightness(colour, 0.45))
        self.canv.line(0, 0, self.width, 0)


def add_cast_list(document: PdfDocument, cast: list[CastMember], scenario_title: str) -> None:
    labels = document.labels
    list_label = labels[DocumentType.CAST_LIST]
    count_label = labels["role_count_one" if len(cast) == 1 else "role_count_other"]
    subtitle = count_label.format(count=len(cast))
    flowables: list[Flowable] = [Banner(list_label, scenario_title, subtitle)]
    for faction, members in group_by_faction(cast):
        flowables += [RequiredSpace(SECTION_REQUIRED_HEIGHT), FactionHeading(faction, labels)]
        flowables += map(build_row, members)
    document.add_pages_with_footer(flowables, f"{scenario_title} · {list_label}")


def group_by_faction(cast: list[CastMember]) -> list[tuple[Faction | None, list[CastMember]]]:
    members_by_faction = defaultdict(list)
    for member in cast:
        members_by_faction[member.main_public_faction].append(member)
    factions = sorted(
        members_by_faction, key=lambda faction: faction.sort_index if faction else math.inf
    )
    return [(faction, members_by_faction[faction]) for faction in factions]


def build_row(member: CastMember) -> Flowable:
    role_cell: list[Flowable] = [build_paragraph(member.role.name, styles.ROW_TITLE)]
    if other_faction_names := [faction.name for faction in member.public_factions[1:]]:
        role_cell.append(build_paragraph(" · ".join(other_faction_names), styles.CAPTION))
    player_name = build_paragraph(member.role.player_name, styles.ROW_TEXT)
    return RuledRow([role_cell, [player_name]], COLUMN_WEIGHTS)
