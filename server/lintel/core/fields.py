"""Serializer fields that several apps share."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from lintel.core.validators import validate_visible_text

MIN_YEAR = 2000
MAX_YEAR = 2100


class RequiredTextField(serializers.CharField):
    """Text with at least one visible character."""

    default_validators = [validate_visible_text]


class OptionalTextField(serializers.CharField):
    """Text that may be omitted, blank or null. Null is stored as the empty string."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(required=False, allow_blank=True, allow_null=True, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation(data) or ""


class TimestampField(serializers.DateTimeField):
    """An ISO 8601 timestamp with a UTC offset, between MIN_YEAR and MAX_YEAR."""

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            raise serializers.ValidationError("Timestamp must include a UTC offset.")
        if not MIN_YEAR <= value.year <= MAX_YEAR:
            raise serializers.ValidationError(f"Year must be between {MIN_YEAR} and {MAX_YEAR}.")
        return value.astimezone(UTC)


class OccurredAtField(TimestampField):
    """The time at which a queued write happened. Defaults to now; a future time becomes now."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(default=timezone.now, **kwargs)

    def to_internal_value(self, value: Any) -> datetime:
        return min(super().to_internal_value(value), timezone.now())


class NullableChoiceField(serializers.ChoiceField):
    """A response field that renders a blank choice as null."""

    def __init__(self, choices: Sequence[str], **kwargs: Any) -> None:
        super().__init__(choices, read_only=True, allow_null=True, **kwargs)

    def to_representation(self, value: Any) -> Any:
        return super().to_representation(value) or None
