"""Converts inline Markdown (emphasis, code, links) to ReportLab's paragraph markup."""

from collections import Counter

from markdown_it import MarkdownIt

from apps.pdf.typesetting import fonts
from apps.pdf.typesetting.fonts import convert_to_fragments

INLINE_PARSER = MarkdownIt("js-default", {"maxNesting": 10}).disable(["autolink", "entity"])


def convert_inline_markdown(text: str, base_font: str) -> list[list[str]]:
    """Return the markup fragments of each line. A link is printed as its label and address."""
    lines: list[list[str]] = [[]]
    depth_by_tag: Counter[str] = Counter()
    link_address = ""
    for token in INLINE_PARSER.parseInline(text)[0].children or []:
        depth_by_tag[token.tag] += token.nesting
        match token.type:
            case "softbreak" | "hardbreak":
                lines.append([])
            case "link_open":
                link_address = str(token.attrs["href"])
            case "link_close":
                lines[-1] += convert_to_fragments(f" ({link_address})", base_font)
            case "code_inline":
                lines[-1] += convert_to_fragments(token.content, fonts.LABEL_FONT)
            case "text" | "image" if token.content:
                font_name = select_emphasis_font(base_font, depth_by_tag)
                template = "<strike>{}</strike>" if depth_by_tag["s"] else "{}"
                lines[-1] += map(template.format, convert_to_fragments(token.content, font_name))
    return lines


def select_emphasis_font(base_font: str, depth_by_tag: Counter[str]) -> str:
    is_italic = depth_by_tag["em"] > 0 or base_font == fonts.PROSE_ITALIC_FONT
    if depth_by_tag["strong"]:
        return fonts.PROSE_BOLD_ITALIC_FONT if is_italic else fonts.PROSE_BOLD_FONT
    return fonts.PROSE_ITALIC_FONT if is_italic else base_font
