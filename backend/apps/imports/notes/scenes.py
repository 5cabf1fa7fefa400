"""Splits the Markdown of an adventure into a summary and scenes."""

from collections import Counter
from itertools import pairwise

from markdown_it import MarkdownIt

from apps.imports.notes.blocks import join_blocks, split_blocks
from apps.imports.text import collapse_whitespace

INLINE_PARSER = MarkdownIt("commonmark")


def split_scenes(title: str, markdown: str) -> tuple[str, list[dict[str, str]]]:
    """Split at the highest repeated heading level; the text above the first scene is the summary.

    Without a repeated level, the note is one scene under `title`.
    """
    blocks = split_blocks(markdown)
    level_counts = Counter(block.heading_level for block in blocks if block.heading_level)
    scene_level = min((level for level, count in level_counts.items() if count > 1), default=None)
    if scene_level is None:
        return "", [{"title": title, "body": markdown}] if markdown else []
    indexes = [index for index, block in enumerate(blocks) if block.heading_level == scene_level]
    scenes = [
        {
            "title": remove_formatting(blocks[start].heading_text),
            "body": join_blocks(blocks[start + 1 : end]),
        }
        for start, end in pairwise([*indexes, len(blocks)])
    ]
    return join_blocks(blocks[: indexes[0]]), scenes


def remove_formatting(markdown: str) -> str:
    tokens = INLINE_PARSER.parseInline(collapse_whitespace(markdown))[0].children or []
    return "".join(token.content for token in tokens)
