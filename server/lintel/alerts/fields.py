from collections.abc import Sequence
from typing import Any

from rest_framework import serializers


class NullableChoiceField(serializers.ChoiceField):
    """A response field that renders a blank choice as null."""

    def __init__(self, choices: Sequence[str], **kwargs: Any) -> None:
        super().__init__(choices, read_only=True, allow_null=True, **kwargs)

    def to_representation(self, value: Any) -> Any:
        return super().to_representation(value) or None
