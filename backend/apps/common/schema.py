from typing import Any

from drf_spectacular.openapi import AutoSchema

from apps.common.serializers import ErrorResponseSerializer


class ApiSchema(AutoSchema):
    """Adds the shared error response to every operation of the OpenAPI document."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation:
            component = self.resolve_serializer(ErrorResponseSerializer(), "response")
            operation["responses"]["4XX"] = {
                "description": "The request was refused.",
                "content": {"application/json": {"schema": component.ref}},
            }
        return operation


def require_record_fields(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Document that a response has every field of a record, also those optional in a request."""
    for name, component in result["components"]["schemas"].items():
        if "updatedAt" in component.get("properties", {}) and not name.endswith("Request"):
            component["required"] = list(component["properties"])
    return result
