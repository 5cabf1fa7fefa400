"""Converts an Obsidian note to plain Markdown, block by block."""

import re
from dataclasses import replace
from itertools import groupby

from apps.imports.notes.blocks import Block, join_blocks, split_blocks
from apps.imports.notes.inline_syntax import INLINE_QUERY, ConversionLog, convert_inline_syntax
from apps.imports.text import join_paragraphs

# Each level is parsed again, so deeper quotes are converted as plain lines.
MAX_QUOTE_DEPTH = 5

QUERY_LANGUAGES = ("dataview", "meta-bind", "leaflet", "query", "tasks", "button")
COMMENT = re.compile(r"%%.*?%%", re.DOTALL)
# A heading that only repeats the file name or introduces queries.
QUERY_HEADING = re.compile(r"`= ?this\.file\.name`|\bdataviews?\b", re.IGNORECASE)
QUOTE_MARKER = re.compile(r"^ {0,3}> ?", re.MULTILINE)
CALLOUT_HEADER = re.compile(r" *\[![^\[\]\n]+\][+-]?(?P<title>.*)")
TABLE_DELIMITER_ROW = re.compile(r"[ |:]*-[ |:-]*")


def convert_markdown(markdown: str, log: ConversionLog) -> str:
    markdown, comment_count = COMMENT.subn("", markdown)
    log.comment_count += comment_count
    return convert_blocks(markdown, log, quote_depth=0)


def convert_blocks(markdown: str, log: ConversionLog, quote_depth: int) -> str:
    previous_query_count = log.query_count
    blocks = [
        replace(block, text=text)
        for block in split_blocks(markdown)
        if (text := convert_block(block, log, quote_depth))
    ]
    # Without queries, a heading with no text below it is content, as on a wanted poster.
    has_queries = log.query_count > previous_query_count
    return join_blocks(remove_empty_sections(blocks) if has_queries else blocks)


def convert_block(block: Block, log: ConversionLog, quote_depth: int) -> str:
    is_query_heading = QUERY_HEADING.search(block.heading_text)
    if is_query_heading or block.fence_language.startswith(QUERY_LANGUAGES):
        log.query_count += 1
        return ""
    if block.type == "fence":
        return block.text
    if block.type == "blockquote" and quote_depth < MAX_QUOTE_DEPTH:
        return convert_quote(block.text, log, quote_depth + 1)
    return convert_lines(block.text, log)


def convert_quote(quote: str, log: ConversionLog, quote_depth: int) -> str:
    """Convert a quote or a callout. A callout whose whole body is left out loses its title too."""
    body = QUOTE_MARKER.sub("", quote)
    title = ""
    if header := CALLOUT_HEADER.match(body):
        title = convert_inline_syntax(header["title"], log).replace("**", "").strip()
        body = body[header.end() :]
    converted_body = convert_blocks(body, log, quote_depth)
    if body.strip() and not converted_body:
        return ""
    text = join_paragraphs([f"**{title}**" if title else "", converted_body])
    return "\n".join(f"> {line}".rstrip() for line in text.splitlines())


def convert_lines(text: str, log: ConversionLog) -> str:
    lines = []
    for source_line in text.split("\n"):
        line = convert_inline_syntax(source_line, log).rstrip()
        is_query_row = INLINE_QUERY.search(source_line) and is_label_row(line)
        is_emptied = source_line.strip() and not line
        if not (is_emptied or is_query_row):
            lines.append(line)
    return "\n".join(remove_empty_tables(lines))


def is_label_row(line: str) -> bool:
    """Return whether `line` is a table row with text in at most one cell."""
    return "|" in line and sum(bool(cell.strip()) for cell in line.split("|")) <= 1


def remove_empty_tables(lines: list[str]) -> list[str]:
    line_groups = (list(group) for _, group in groupby(lines, key=lambda line: "|" in line))
    return [line for group in line_groups if not is_empty_table(group) for line in group]


def is_empty_table(lines: list[str]) -> bool:
    is_table = len(lines) > 1 and "|" in lines[1] and TABLE_DELIMITER_ROW.fullmatch(lines[1])
    return bool(is_table) and not any(row.strip("| ") for row in lines[2:])


def remove_empty_sections(blocks: list[Block]) -> list[Block]:
    """Remove each heading that has no content before the next heading of its level or above."""
    retained_blocks: list[Block] = []
    for block in reversed(blocks):
        next_level = retained_blocks[-1].heading_level if retained_blocks else 1
        is_empty_section = 0 < next_level <= block.heading_level
        if not is_empty_section:
            retained_blocks.append(block)
    return retained_blocks[::-1]
