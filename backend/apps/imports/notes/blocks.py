"""Splits Markdown into its top-level blocks, each with its source text."""

from dataclasses import dataclass
from itertools import pairwise

from markdown_it import MarkdownIt
from markdown_it.token import Token

from apps.imports.text import join_paragraphs

# Inline tokens are not needed. Without the other two rules, their lines count as paragraphs.
BLOCK_PARSER = MarkdownIt("commonmark").disable(["inline", "html_block", "reference"])


@dataclass(frozen=True)
class Block:
    type: str
    text: str
    heading_level: int = 0
    heading_text: str = ""
    fence_language: str = ""


def split_blocks(markdown: str) -> list[Block]:
    lines = markdown.split("\n")
    tokens = BLOCK_PARSER.parse(markdown)
    token_indexes_by_line = {
        token.map[0]: index for index, token in enumerate(tokens) if token.level == 0 and token.map
    }
    return [
        create_block(tokens, token_indexes_by_line[start], "\n".join(lines[start:end]).rstrip())
        for start, end in pairwise([*token_indexes_by_line, len(lines)])
    ]


def create_block(tokens: list[Token], index: int, text: str) -> Block:
    token = tokens[index]
    block_type = token.type.removesuffix("_open")
    if block_type == "heading":
        level = int(token.tag.removeprefix("h"))
        return Block(block_type, text, heading_level=level, heading_text=tokens[index + 1].content)
    return Block(block_type, text, fence_language=token.info.strip().lower())


def join_blocks(blocks: list[Block]) -> str:
    return join_paragraphs(block.text for block in blocks)
