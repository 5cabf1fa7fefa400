"""Serializer fields that several apps share."""

from datetime import datetime
from typing import Any

from rest_framework import serializers
from rest_framework.validators import ProhibitSurrogateCharactersValidator

from apps.common.limits import MAX_PROFILE_RECORD_COUNT, MAX_TEXT_LENGTH
from apps.common.timestamps import format_timestamp, truncate_to_milliseconds

TIMESTAMP_YEARS = range(1970, 9999)


def validate_encodable(text: str) -> None:
    try:
        text.encode()
    except UnicodeEncodeError as error:
        raise serializers.ValidationError("Surrogate characters are not allowed.") from error


class TextField(serializers.CharField):
    """Long text, stored as sent."""

    def __init__(self, **kwargs: Any) -> None:
        kwargs.setdefault("max_length", MAX_TEXT_LENGTH)
        kwargs.setdefault("allow_blank", True)
        super().__init__(trim_whitespace=False, **kwargs)
        # The stock surrogate validator loops over every character, which dominates an import.
        self.validators = [
            validate_encodable
            if isinstance(validator, ProhibitSurrogateCharactersValidator)
            else validator
            for validator in self.validators
        ]


class TimestampField(serializers.DateTimeField):
    def to_internal_value(self, value: Any) -> datetime:
        timestamp = super().to_internal_value(value)
        if timestamp.year not in TIMESTAMP_YEARS:
            raise serializers.ValidationError(f"Year {timestamp.year} is out of range.")
        return truncate_to_milliseconds(timestamp)

    def to_representation(self, value: datetime) -> str:
        return format_timestamp(value)


class BoundedListField(serializers.ListField):
    """Refuses an over-long list before it validates any element."""

    def to_internal_value(self, data: Any) -> list[Any]:
        if isinstance(data, list) and self.max_length and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return super().to_internal_value(data)


class IdListField(BoundedListField):
    """An ordered list of record ids. A repeated id is kept once."""

    child = serializers.UUIDField()

    def __init__(self, **kwargs: Any) -> None:
        kwargs.setdefault("max_length", MAX_PROFILE_RECORD_COUNT)
        super().__init__(**kwargs)

    def to_internal_value(self, data: Any) -> list[Any]:
        return list(dict.fromkeys(super().to_internal_value(data)))
