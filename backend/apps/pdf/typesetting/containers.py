"""Flowables that hold other flowables and can continue on the next page."""

import math
from copy import copy
from typing import Self

from reportlab.lib.colors import Color
from reportlab.platypus import Flowable

from apps.pdf.typesetting import styles
from apps.pdf.typesetting.text import build_fitted_paragraph, build_paragraph

BAR_WIDTH = 2.5
SIDE_HEADING_WIDTH = 112
MIN_SPLIT_HEIGHT = 80


class Container(Flowable):
    """Stacks `content` inside a padding.

    ReportLab's Table can do the same, but takes quadratic time to split into pages.
    """

    left_padding = 0
    right_padding = 0
    vertical_padding = 0

    def __init__(self, content: list[Flowable]) -> None:
        super().__init__()
        self.content = content
        # For each flowable that fits, the distance from the container's top to its bottom edge.
        self.bottom_offsets: list[float] = []
        self.next_top_offset = 0.0

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        """Measure the content up to the first flowable that exceeds `available_height`."""
        self.width, self.height = available_width, 0
        self.bottom_offsets = []
        self.next_top_offset = self.vertical_padding
        for flowable in self.content:
            _, height = flowable.wrapOn(self.canv, *self.get_free_size(available_height))
            bottom_offset = self.next_top_offset + height
            self.height = bottom_offset + self.vertical_padding
            if self.height > available_height:
                break
            self.bottom_offsets.append(bottom_offset)
            self.next_top_offset = bottom_offset + flowable.getSpaceAfter()
        return self.width, self.height

    def get_free_size(self, available_height: float) -> tuple[float, float]:
        return (
            self.width - self.left_padding - self.right_padding,
            available_height - self.next_top_offset - self.vertical_padding,
        )

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        self.wrap(available_width, available_height)
        fitting_count = len(self.bottom_offsets)
        head, tail = self.content[:fitting_count], self.content[fitting_count:]
        if tail and (parts := tail[0].splitOn(self.canv, *self.get_free_size(available_height))):
            head, tail = head + parts[:1], parts[1:] + tail[1:]
        return [self.copy_with(head), self.create_continuation(tail)] if head and tail else []

    def copy_with(self, content: list[Flowable]) -> Self:
        container = copy(self)
        container.content = content
        return container

    def create_continuation(self, content: list[Flowable]) -> Flowable:
        return self.copy_with(content)

    def draw(self) -> None:
        for flowable, bottom_offset in zip(self.content, self.bottom_offsets, strict=True):
            flowable.drawOn(self.canv, self.left_padding, self.height - bottom_offset)


class Panel(Container):
    """A tinted box with a bar on its left edge."""

    left_padding = 14
    right_padding = 12
    vertical_padding = 8

    def __init__(self, content: list[Flowable], bar_colour: Color, fill_colour: Color) -> None:
        super().__init__(content)
        self.bar_colour = bar_colour
        self.fill_colour = fill_colour
        self.spaceBefore = 3
        self.spaceAfter = 10

    def draw(self) -> None:
        self.canv.setFillColor(self.fill_colour)
        self.canv.rect(0, 0, self.width, self.height, stroke=0, fill=1)
        self.canv.setFillColor(self.bar_colour)
        self.canv.rect(0, 0, BAR_WIDTH, self.height, stroke=0, fill=1)
        super().draw()


class SideHeadingBlock(Container):
    """Content with its heading in a narrow column on the left."""

    left_padding = SIDE_HEADING_WIDTH + 12

    def __init__(self, heading: list[Flowable], content: list[Flowable]) -> None:
        super().__init__(content)
        self.heading = Container(heading)
        self.spaceAfter = 9

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        super().wrap(available_width, available_height)
        self.heading.wrapOn(self.canv, SIDE_HEADING_WIDTH, math.inf)
        self.height = max(self.height, self.heading.height)
        return self.width, self.height

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        if available_height < MIN_SPLIT_HEIGHT:
            return []
        return super().split(available_width, available_height)

    def create_continuation(self, content: list[Flowable]) -> Flowable:
        return SideHeadingBlock([], content)

    def draw(self) -> None:
        self.heading.drawOn(self.canv, 0, self.height - self.heading.height)
        super().draw()


def build_side_heading_block(heading: str, caption: str, content: list[Flowable]) -> Flowable:
    return SideHeadingBlock(
        [
            build_fitted_paragraph(heading, styles.SIDE_HEADING, SIDE_HEADING_WIDTH),
            build_paragraph(caption, styles.CAPTION),
        ],
        content,
    )
