from datetime import UTC, datetime
from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer
from rest_framework.utils.encoders import JSONEncoder


class UTCJSONEncoder(JSONEncoder):
    """Encodes timestamps in UTC.

    DATETIME_FORMAT=None leaves them to the encoder, which saves a time zone lookup per field.
    """

    def default(self, value: Any) -> Any:
        return super().default(value.astimezone(UTC) if isinstance(value, datetime) else value)


class CamelCaseJSONRenderer(JSONRenderer):
    """Like the renderer of djangorestframework-camel-case, but converts each distinct key once."""

    encoder_class = UTCJSONEncoder

    def render(self, data: Any, *args: Any, **kwargs: Any) -> Any:
        return super().render(camelize_keys(data), *args, **kwargs)


def camelize_keys(value: Any) -> Any:
    if isinstance(value, dict):
        return {camelize_key(key): camelize_keys(item) for key, item in value.items()}
    if isinstance(value, list):
        return [camelize_keys(item) for item in value]
    return value


@lru_cache(maxsize=1024)
def camelize_key(key: str) -> str:
    [camel_case_key] = camelize({key: None})
    return str(camel_case_key)
