"""Flowables that hold other flowables and can continue on the next page.

ReportLab's Table takes quadratic time to split into pages, and cannot split every tall row.
"""

from collections.abc import Iterable, Sequence

from reportlab.lib.colors import Color
from reportlab.platypus import Flowable

BAR_WIDTH = 2.5
COLUMN_GAP = 10


class Container(Flowable):
    """Stacks `content` inside a padding."""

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
            _, height = flowable.wrap(*self.get_free_size(available_height))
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

    def split_content(
        self, available_width: float, available_height: float
    ) -> tuple[list[Flowable], list[Flowable]]:
        """Return the content that fits, and the content for the next page."""
        self.wrap(available_width, available_height)
        fitting_count = len(self.bottom_offsets)
        head, tail = self.content[:fitting_count], self.content[fitting_count:]
        if tail and (parts := tail[0].split(*self.get_free_size(available_height))):
            return head + parts[:1], parts[1:] + tail[1:]
        return head, tail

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

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        parts = self.split_content(available_width, available_height)
        if not all(parts):
            return []
        return [Panel(content, self.bar_colour, self.fill_colour) for content in parts]

    def draw(self) -> None:
        self.canv.setFillColor(self.fill_colour)
        self.canv.rect(0, 0, self.width, self.height, stroke=0, fill=1)
        self.canv.setFillColor(self.bar_colour)
        self.canv.rect(0, 0, BAR_WIDTH, self.height, stroke=0, fill=1)
        super().draw()


class Row(Flowable):
    """Cells side by side, which share the width in proportion to `column_weights`."""

    cell_class = Container

    def __init__(self, cells: Iterable[list[Flowable]], column_weights: Sequence[float]) -> None:
        super().__init__()
        self.cells = [self.cell_class(content) for content in cells]
        self.column_weights = column_weights

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        content_width = available_width - COLUMN_GAP * (len(self.cells) - 1)
        for cell, weight in zip(self.cells, self.column_weights, strict=True):
            cell.wrap(content_width * weight / sum(self.column_weights), available_height)
        self.width, self.height = available_width, max(cell.height for cell in self.cells)
        return self.width, self.height

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        """Split only if every cell can start on this page."""
        self.wrap(available_width, available_height)
        parts = [cell.split_content(cell.width, available_height) for cell in self.cells]
        if any(tail and not head for head, tail in parts):
            return []
        return [type(self)(cells, self.column_weights) for cells in zip(*parts, strict=True)]

    def draw(self) -> None:
        left = 0.0
        for cell in self.cells:
            cell.drawOn(self.canv, left, self.height - cell.height)
            left += cell.width + COLUMN_GAP
