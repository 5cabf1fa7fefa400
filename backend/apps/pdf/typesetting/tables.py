from collections.abc import Iterator

from markdown_it.tree import SyntaxTreeNode
from reportlab.lib.enums import TA_CENTER, TA_LEFT, TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Paragraph

from apps.pdf.typesetting import styles
from apps.pdf.typesetting.flowables import HEADING_REQUIRED_HEIGHT, RequiredSpace
from apps.pdf.typesetting.fonts import PROSE_BOLD_FONT, PROSE_FONT
from apps.pdf.typesetting.inline_markdown import convert_inline_markdown
from apps.pdf.typesetting.rows import RuledRow

MAX_COLUMN_COUNT = 12
MAX_CELL_COUNT = 10_000
MAX_ROW_LENGTH = 2_000
TABLE_FONT_SCALE = 0.9
WIDE_TABLE_COLUMN_COUNT = 6
WIDE_TABLE_FONT_SIZE = 8

# A column's share of the width follows the length of its longest cell, within these bounds.
BASE_COLUMN_WEIGHT = 6
MAX_TOTAL_WEIGHT = 144

ALIGNMENTS = {"text-align:center": TA_CENTER, "text-align:right": TA_RIGHT}


def can_typeset_tables(text: str) -> bool:
    """Tell whether every table that `text` may hold is within the limits above.

    This is decided before parsing, because the parser pads each short row to the full width.
    """
    lines = text.splitlines()
    rows = [line.strip("| ") for line in lines if "|" in line]
    column_count = max((row.count("|") + 1 for row in rows), default=0)
    return (
        column_count <= MAX_COLUMN_COUNT
        and column_count * len(lines) <= MAX_CELL_COUNT
        and all(len(row) <= MAX_ROW_LENGTH for row in rows)
    )


def build_markdown_table(node: SyntaxTreeNode, prose_style: ParagraphStyle) -> Iterator[Flowable]:
    rows = [row.children for row_group in node.children for row in row_group.children]
    column_weights = get_column_weights(rows)
    is_wide = len(column_weights) >= WIDE_TABLE_COLUMN_COUNT
    font_size = WIDE_TABLE_FONT_SIZE if is_wide else prose_style.fontSize * TABLE_FONT_SCALE
    yield RequiredSpace(HEADING_REQUIRED_HEIGHT)
    for row in rows:
        yield RuledRow(([build_cell(cell, font_size)] for cell in row), column_weights)


def get_column_weights(rows: list[list[SyntaxTreeNode]]) -> list[int]:
    columns = list(zip(*rows, strict=True))
    longest_lengths = [max(len(cell.children[0].content) for cell in cells) for cells in columns]
    max_weight = MAX_TOTAL_WEIGHT // len(columns)
    return [min(BASE_COLUMN_WEIGHT + length, max_weight) for length in longest_lengths]


def build_cell(cell: SyntaxTreeNode, font_size: float) -> Paragraph:
    font_name = PROSE_BOLD_FONT if cell.type == "th" else PROSE_FONT
    alignment = ALIGNMENTS.get(str(cell.attrs.get("style")), TA_LEFT)
    style = styles.create_style(font_name, font_size, font_size * 1.5, alignment=alignment)
    [fragments] = convert_inline_markdown(cell.children[0].content, font_name)
    return Paragraph("".join(fragments), style)
