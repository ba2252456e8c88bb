from functools import lru_cache
from typing import Any

import orjson
from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer


class CamelCaseJSONRenderer(JSONRenderer):
    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        return b"" if data is None else encode_json(data)


def encode_json(data: Any) -> bytes:
    """Encode `data` with camelCase keys. DATETIME_FORMAT=None leaves timestamps to orjson."""
    return orjson.dumps(camelize_keys(data), option=orjson.OPT_UTC_Z)


def camelize_keys(value: Any) -> Any:
    """Like camelize(), but converts each distinct key once."""
    if isinstance(value, dict):
        return {camelize_key(key): camelize_keys(item) for key, item in value.items()}
    if isinstance(value, list):
        return [camelize_keys(item) for item in value]
    return value


@lru_cache(maxsize=1024)
def camelize_key(key: str) -> str:
    [camel_case_key] = camelize({key: None})
    return str(camel_case_key)
