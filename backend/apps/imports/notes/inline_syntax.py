"""Converts Obsidian's inline syntax to plain Markdown."""

import re
from dataclasses import dataclass, field
from urllib.parse import unquote

from apps.imports.text import HTML_LINE_BREAK

EMBED = re.compile(r"!\[\[[^\[\]\n]+\]\]|!\[[^\[\]\n]*\]\([^()\n]*\)")
# Inline code of the Dataview and Meta Bind plugins.
INLINE_QUERY = re.compile(r"`(?:\$?=|(?:INPUT|VIEW|BUTTON)\[)[^`\n]+`")
WIKI_LINK = re.compile(r"\[\[(?P<target>[^\[\]|\n]+?)(?:\\?\|(?P<label>[^\[\]\n]*))?\]\]")
NOTE_LINK = re.compile(r"\[(?P<label>[^\[\]\n]+)\]\((?P<target>[^():\n]+\.md)(?:#[^()\n]*)?\)")

REPLACEMENTS = [
    (re.compile(r"</?(?:strong|b)>"), "**"),
    (re.compile(r"</?(?:em|i)>"), "*"),
    (re.compile(r"</?(?:span|div|p|font|center|u|mark|small|sub|sup)(?: [^<>\n]*)?>"), ""),
    # A highlight: ==text==
    (re.compile(r"==([^=\s][^=\n]*)=="), r"**\1**"),
    # The Dice Roller plugin: `dice: 2d6`
    (re.compile(r"`dice: ?([^`\n]+)`"), r"\1"),
    # A generated block identifier at the end of a line: ^a1b2c3
    (re.compile(r" \^[a-zA-Z0-9-]{6,}$"), ""),
]


@dataclass
class ConversionLog:
    """What the conversion of one note found and left out."""

    link_targets: list[str] = field(default_factory=list)
    embed_count: int = 0
    query_count: int = 0
    comment_count: int = 0


def convert_inline_syntax(line: str, log: ConversionLog) -> str:
    def replace_link(match: re.Match[str]) -> str:
        path, _, heading = unquote(match["target"]).partition("#")
        path = path.strip().removesuffix(".md")
        log.link_targets.append(path)
        return match["label"] or path.rpartition("/")[2] or heading

    line, query_count = INLINE_QUERY.subn("", line)
    line, embed_count = EMBED.subn("", line)
    log.query_count += query_count
    log.embed_count += embed_count
    line = NOTE_LINK.sub(replace_link, WIKI_LINK.sub(replace_link, line))
    for pattern, replacement in REPLACEMENTS:
        line = pattern.sub(replacement, line)
    # A line break would end a table row.
    return HTML_LINE_BREAK.sub(" " if "|" in line else "\n", line)
