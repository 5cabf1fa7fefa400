"""Reads the YAML front matter of a note, with every value as the text that was written."""

from typing import Any

import frontmatter
import yaml
from frontmatter.default_handlers import YAMLHandler

from apps.common.limits import MAX_TEXT_LENGTH
from apps.imports.errors import SkipCode, SkippedEntryError
from apps.imports.text import normalize_text

Properties = dict[str, list[str]]


class AliasFreeLoader(yaml.BaseLoader):
    """Rejects YAML aliases, with which a few lines expand to gigabytes."""

    def compose_node(self, parent: yaml.Node | None, index: yaml.Node | int | None) -> yaml.Node:
        if self.check_event(yaml.AliasEvent):
            raise yaml.YAMLError("front matter contains an alias")
        return super().compose_node(parent, index)


class PropertiesHandler(YAMLHandler):
    def load(self, fm: str, **kwargs: object) -> Any:
        if len(fm) > MAX_TEXT_LENGTH:
            raise SkippedEntryError(SkipCode.TOO_LONG, field_name="body")
        document = yaml.load(fm, Loader=AliasFreeLoader)
        # frontmatter.parse would discard such text without an error.
        if document and not isinstance(document, dict):
            raise yaml.YAMLError("front matter is not a mapping")
        return document


def parse_front_matter(text: str) -> tuple[Properties, str]:
    """Return the properties that have a value, and the Markdown below them."""
    handler = PropertiesHandler()
    if not handler.detect(text.lstrip()):
        return {}, text
    try:
        metadata, markdown = frontmatter.parse(text, handler=handler)
    except (yaml.YAMLError, RecursionError, ValueError) as error:
        raise SkippedEntryError(SkipCode.INVALID_FRONT_MATTER) from error
    properties = {normalize_text(key): flatten_value(value) for key, value in metadata.items()}
    return {key: values for key, values in properties.items() if values}, markdown


def flatten_value(value: object) -> list[str]:
    if isinstance(value, dict):
        return flatten_value(
            [f"{key}: {', '.join(flatten_value(item))}" for key, item in value.items()]
        )
    if isinstance(value, list):
        return [text for item in value for text in flatten_value(item)]
    text = normalize_text(str(value)).strip()
    return [text] if text else []
