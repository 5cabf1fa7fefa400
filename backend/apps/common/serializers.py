from typing import Any

from inflection import camelize
from rest_framework import serializers


def to_camel_case(name: str) -> str:
    return camelize(name, uppercase_first_letter=False)


def validate_data(serializer_class: type[serializers.BaseSerializer], data: Any) -> dict[str, Any]:
    """Return the validated values of a request body or query string, or raise a 400 error."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


class CamelCaseSerializer(serializers.Serializer):
    """Exposes snake_case fields as camelCase in input, output, errors and the OpenAPI schema.

    `validated_data` keeps the snake_case names. DRF looks up `validate_<field>` methods by the
    exposed name, so validate a field of several words with `validators` or in `validate`.
    """

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = {}
        for name, field in super().get_fields().items():
            exposed_name = to_camel_case(name)
            if exposed_name != name:
                field.source = field.source or name
            fields[exposed_name] = field
        return fields


class ErrorResponseSerializer(CamelCaseSerializer):
    """The body of every error. Clients translate `code`; `message` is for developers."""

    code = serializers.CharField()
    message = serializers.CharField()
    field_errors = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()), required=False
    )
    current_record = serializers.DictField(
        required=False, help_text="The stored record, when `code` is `conflict`."
    )
