from collections.abc import Callable
from functools import cache
from typing import Any

from rest_framework import serializers

SerializerClass = Callable[[], serializers.BaseSerializer[Any]]


class ErrorBodySerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    detail = serializers.CharField()
    fields = serializers.DictField(  # type: ignore[assignment]
        child=serializers.ListField(child=serializers.CharField()), required=False
    )


def validate_body(
    serializer_class: type[serializers.Serializer[Any]], body: Any, **options: Any
) -> dict[str, Any]:
    """Return the validated values of `body`, or raise ValidationError."""
    serializer = serializer_class(data=body, **options)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def serialize_row(serializer_class: SerializerClass, row: Any) -> dict[str, Any]:
    """Serialize `row` with a response serializer that reads no context."""
    return dict(get_shared_serializer(serializer_class).to_representation(row))


@cache
def get_shared_serializer(serializer_class: SerializerClass) -> serializers.BaseSerializer[Any]:
    """Return one instance per class: building its fields costs more than serializing a row."""
    return serializer_class()
