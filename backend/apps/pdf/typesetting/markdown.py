"""Typesets Markdown as the app shows it: line breaks are kept, and HTML stays literal text."""

from collections.abc import Iterator
from dataclasses import dataclass, replace

from markdown_it import MarkdownIt
from markdown_it.rules_block import StateBlock
from markdown_it.tree import SyntaxTreeNode
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Paragraph, Spacer

from apps.pdf.typesetting import styles
from apps.pdf.typesetting.containers import Panel
from apps.pdf.typesetting.flowables import HEADING_REQUIRED_HEIGHT, Divider, RequiredSpace
from apps.pdf.typesetting.fonts import LABEL_FONT, PROSE_ITALIC_FONT, convert_to_fragments
from apps.pdf.typesetting.inline_markdown import convert_inline_markdown
from apps.pdf.typesetting.tables import build_markdown_table, can_typeset_tables

LINE_BREAK_SPACING = 3
MAX_FRAGMENT_COUNT = 200
LIST_INDENT = 20
MAX_INDENT = 6 * LIST_INDENT

# Indented text is prose, and "[label]: text" is not a hidden link definition. Inline Markdown is
# parsed separately, for each block.
DISABLED_RULES = ["code", "reference", "inline"]


def terminate_quote(state: StateBlock, start_line: int, end_line: int, is_silent: bool) -> bool:
    """End a quote at the first line without ">". CommonMark would continue it."""
    return is_silent and state.parentType == "blockquote"


def create_block_parser(disabled_rules: list[str]) -> MarkdownIt:
    parser = MarkdownIt("js-default").disable(disabled_rules)
    parser.block.ruler.push("terminate_quote", terminate_quote, {"alt": ["blockquote"]})
    return parser


BLOCK_PARSER = create_block_parser(DISABLED_RULES)
BLOCK_PARSER_WITHOUT_TABLES = create_block_parser([*DISABLED_RULES, "table"])


@dataclass(frozen=True)
class BlockContext:
    style: ParagraphStyle
    is_in_panel: bool


def build_markdown(
    text: str, style: ParagraphStyle = styles.PROSE, *, is_in_panel: bool = False
) -> list[Flowable]:
    parser = BLOCK_PARSER if can_typeset_tables(text) else BLOCK_PARSER_WITHOUT_TABLES
    root = SyntaxTreeNode(parser.parse(text))
    return build_blocks(root.children, BlockContext(style, is_in_panel))


def build_blocks(nodes: list[SyntaxTreeNode], context: BlockContext) -> list[Flowable]:
    return [flowable for node in nodes for flowable in build_block(node, context)]


def build_block(node: SyntaxTreeNode, context: BlockContext) -> Iterator[Flowable]:
    match node.type:
        case "paragraph":
            yield from build_inline_lines(node, context.style)
        case "heading":
            is_major = node.tag in ("h1", "h2")
            yield RequiredSpace(HEADING_REQUIRED_HEIGHT)
            yield from build_inline_lines(
                node, styles.SUBHEADING if is_major else styles.MINOR_HEADING
            )
        case "bullet_list" | "ordered_list":
            yield from build_list(node, context)
        case "blockquote":
            yield from build_quote(node, context)
        case "table":
            yield from build_markdown_table(node, context.style)
            yield Spacer(0, context.style.spaceAfter)
        case "fence":
            lines = [convert_to_fragments(line, LABEL_FONT) for line in node.content.splitlines()]
            yield from build_lines(lines, context.style)
        case "hr":
            yield Divider()


def build_inline_lines(
    node: SyntaxTreeNode, style: ParagraphStyle, bullet: str | None = None
) -> Iterator[Paragraph]:
    lines = convert_inline_markdown(node.children[0].content, style.fontName)
    return build_lines(lines, style, bullet)


def build_lines(
    lines: list[list[str]], style: ParagraphStyle, bullet: str | None = None
) -> Iterator[Paragraph]:
    """Make each line a Paragraph, and break a line of more than `MAX_FRAGMENT_COUNT` fragments.

    The layout time of one Paragraph is quadratic in its line breaks and fragments.
    """
    paragraph_markups = [
        "".join(fragments[start : start + MAX_FRAGMENT_COUNT])
        for fragments in lines
        for start in range(0, len(fragments), MAX_FRAGMENT_COUNT)
    ]
    for index, markup in enumerate(paragraph_markups):
        paragraph = Paragraph(markup, style, bulletText=bullet if index == 0 else None)
        if index < len(paragraph_markups) - 1:
            paragraph.spaceAfter = LINE_BREAK_SPACING
        yield paragraph


def build_list(node: SyntaxTreeNode, context: BlockContext) -> Iterator[Flowable]:
    indent = min(context.style.leftIndent + LIST_INDENT, MAX_INDENT)
    item_style = context.style.clone(
        "item",
        leftIndent=indent,
        bulletIndent=indent - 6,
        bulletAnchor="end",
        spaceAfter=LINE_BREAK_SPACING,
    )
    for number, item in enumerate(node.children, start=int(node.attrs.get("start", 1))):
        bullet = f"{number}." if node.type == "ordered_list" else "•"
        blocks = list(item.children)
        if blocks and blocks[0].type == "paragraph":
            yield from build_inline_lines(blocks.pop(0), item_style, bullet)
        else:
            yield Paragraph("&nbsp;", item_style, bulletText=bullet)
        yield from build_blocks(blocks, replace(context, style=item_style))
    yield Spacer(0, context.style.spaceAfter - LINE_BREAK_SPACING)


def build_quote(node: SyntaxTreeNode, context: BlockContext) -> list[Flowable]:
    quote_style = context.style.clone("quote", fontName=PROSE_ITALIC_FONT)
    content = build_blocks(node.children, BlockContext(quote_style, is_in_panel=True))
    if context.is_in_panel or not content:
        return content
    return [Panel(content, styles.HIGHLIGHT_COLOUR, styles.HIGHLIGHT_CONTAINER_COLOUR)]
