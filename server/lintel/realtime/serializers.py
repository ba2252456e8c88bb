from typing import Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework import serializers
from rest_framework.exceptions import ParseError

from lintel.core.parsers import MAX_JSON_DEPTH, exceeds_depth
from lintel.core.serializers import ErrorBodySerializer, validate_body


class AcknowledgementSerializer(serializers.Serializer[Any]):
    """The reply to a client event. `error` is null if the server accepted the event."""

    error = ErrorBodySerializer(allow_null=True, read_only=True)


def validate_payload(
    serializer_class: type[serializers.Serializer[Any]], payload: Any
) -> dict[str, Any]:
    """Return the validated snake_case values of the camelCase `payload`, or raise APIException."""
    if not isinstance(payload, dict) or exceeds_depth(payload, MAX_JSON_DEPTH):
        raise ParseError(f"Payload must be a JSON object of at most {MAX_JSON_DEPTH} levels.")
    return validate_body(serializer_class, underscoreize(payload))
