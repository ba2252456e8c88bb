from typing import IO, Any

from djangorestframework_camel_case.parser import CamelCaseJSONParser
from rest_framework.exceptions import ParseError

MAX_JSON_DEPTH = 8
DEPTH_ERROR_MESSAGE = f"Request body is nested deeper than {MAX_JSON_DEPTH} levels."


class JSONObjectParser(CamelCaseJSONParser):
    """Parses a UTF-8 JSON object of at most MAX_JSON_DEPTH levels."""

    def parse(
        self, stream: IO[bytes], media_type: str | None = None, parser_context: Any = None
    ) -> dict[str, Any]:
        try:
            body = super().parse(stream)
        except RecursionError as error:
            raise ParseError(DEPTH_ERROR_MESSAGE) from error
        if not isinstance(body, dict):
            raise ParseError("Request body must be a JSON object.")
        if exceeds_depth(body, MAX_JSON_DEPTH):
            raise ParseError(DEPTH_ERROR_MESSAGE)
        return body


def exceeds_depth(value: Any, max_depth: int) -> bool:
    if not isinstance(value, dict | list):
        return False
    children = value.values() if isinstance(value, dict) else value
    return max_depth == 0 or any(exceeds_depth(child, max_depth - 1) for child in children)
