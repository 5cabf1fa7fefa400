"""Timestamps have millisecond precision, so that they survive a JavaScript `Date`."""

from datetime import UTC, datetime

from django.utils import timezone


def truncate_to_milliseconds(timestamp: datetime) -> datetime:
    return timestamp.replace(microsecond=timestamp.microsecond // 1000 * 1000)


def get_current_timestamp() -> datetime:
    return truncate_to_milliseconds(timezone.now())


def format_timestamp(timestamp: datetime) -> str:
    """Return the format of JavaScript's `toISOString`, such as `2026-03-01T18:30:00.000Z`."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
