from reportlab.lib.colors import Color
from reportlab.platypus import Flowable

HORIZONTAL_PADDING = 14
VERTICAL_PADDING = 8
BAR_WIDTH = 2.5


class Panel(Flowable):
    """A tinted box with a bar on its left edge. Its content can continue on the next page."""

    def __init__(self, content: list[Flowable], bar_colour: Color, fill_colour: Color) -> None:
        super().__init__()
        self.content = content
        self.bar_colour = bar_colour
        self.fill_colour = fill_colour
        self.spaceBefore = 3
        self.spaceAfter = 10
        # For each flowable that fits, the distance from the top of the panel to its bottom edge.
        self.bottom_offsets: list[float] = []
        self.next_top_offset: float = VERTICAL_PADDING

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        """Measure the content up to the first flowable that exceeds available_height."""
        self.width = available_width
        self.bottom_offsets = []
        self.next_top_offset = VERTICAL_PADDING
        for flowable in self.content:
            _, height = flowable.wrapOn(self.canv, *self.get_free_size(available_height))
            bottom_offset = self.next_top_offset + height
            self.height = bottom_offset + VERTICAL_PADDING
            if self.height > available_height:
                break
            self.bottom_offsets.append(bottom_offset)
            self.next_top_offset = bottom_offset + flowable.getSpaceAfter()
        return self.width, self.height

    def get_free_size(self, available_height: float) -> tuple[float, float]:
        return (
            self.width - 2 * HORIZONTAL_PADDING,
            available_height - self.next_top_offset - VERTICAL_PADDING,
        )

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        self.wrap(available_width, available_height)
        fitting = self.content[: len(self.bottom_offsets)]
        overflowing, *following = self.content[len(self.bottom_offsets) :]
        parts = overflowing.splitOn(self.canv, *self.get_free_size(available_height))
        head = fitting + parts[:1]
        tail = (parts[1:] if parts else [overflowing]) + following
        if not head:
            return []
        return [Panel(content, self.bar_colour, self.fill_colour) for content in (head, tail)]

    def draw(self) -> None:
        self.canv.setFillColor(self.fill_colour)
        self.canv.rect(0, 0, self.width, self.height, stroke=0, fill=1)
        self.canv.setFillColor(self.bar_colour)
        self.canv.rect(0, 0, BAR_WIDTH, self.height, stroke=0, fill=1)
        for flowable, bottom_offset in zip(self.content, self.bottom_offsets, strict=True):
            flowable.drawOn(self.canv, HORIZONTAL_PADDING, self.height - bottom_offset)
