import json
import re
from typing import Any

from django.core.management.base import BaseCommand
from drf_spectacular.generators import SchemaGenerator

COMPONENT_PREFIX = "#/components/schemas/"


class Command(BaseCommand):
    help = "Print the JSON Schema of an export document, as in docs/export.schema.json."

    def handle(self, *args: Any, **options: Any) -> None:
        components = SchemaGenerator().get_schema(public=True)["components"]["schemas"]
        document = components["ExportDocument"]
        schema = {
            "$schema": "https://json-schema.org/draft/2020-12/schema",
            "title": "Plotlantern export",
            **document,
            "required": [name for name in document["properties"] if name != "note"],
            "$defs": collect_definitions(document, components),
        }
        self.stdout.write(json.dumps(schema, indent=2).replace(COMPONENT_PREFIX, "#/$defs/"))


def collect_definitions(schema: dict[str, Any], components: dict[str, Any]) -> dict[str, Any]:
    """Return the `components` that `schema` refers to, at any depth."""
    definitions = {}
    for name in re.findall(rf"{COMPONENT_PREFIX}(\w+)", json.dumps(schema)):
        definitions[name] = components[name]
        definitions |= collect_definitions(components[name], components)
    return definitions
