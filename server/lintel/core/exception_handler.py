from typing import Any

from django.conf import settings
from django.core.exceptions import ObjectDoesNotExist, RequestDataTooBig, TooManyFieldsSent
from django.http import Http404
from rest_framework.exceptions import APIException, NotFound, ParseError, ValidationError
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.views import exception_handler

from lintel.core.errors import ApiError, BodyTooLargeError


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    """Render `error` as `{code, detail, fields?}`. Return None for an unexpected error."""
    error = convert_django_error(error)
    response = exception_handler(error, context)
    if response is not None and isinstance(error, APIException):
        response.data = build_error_body(error)
    return response


def convert_django_error(error: Exception) -> Exception:
    if isinstance(error, Http404 | ObjectDoesNotExist):
        return NotFound()
    if isinstance(error, RequestDataTooBig):
        return BodyTooLargeError(max_bytes=settings.DATA_UPLOAD_MAX_MEMORY_SIZE)
    if isinstance(error, TooManyFieldsSent):
        return ParseError(f"Query exceeds {settings.DATA_UPLOAD_MAX_NUMBER_FIELDS} parameters.")
    return error


def build_error_body(error: APIException) -> dict[str, Any]:
    if isinstance(error, ValidationError):
        field_errors = as_serializer_error(error)
        return {
            "code": "validation_failed",
            "detail": "One or more fields are invalid.",
            "fields": {name: flatten_messages(errors) for name, errors in field_errors.items()},
        }
    extra_fields = error.extra_fields if isinstance(error, ApiError) else {}
    detail = error.detail if isinstance(error.detail, str) else error.default_detail
    return {"code": error.default_code, "detail": escape_surrogates(str(detail)), **extra_fields}


def flatten_messages(errors: Any) -> list[str]:
    """Collect the messages of a field, whose `errors` are nested for lists and objects."""
    if isinstance(errors, dict):
        return flatten_messages(list(errors.values()))
    if isinstance(errors, list):
        return [message for item in errors for message in flatten_messages(item)]
    return [escape_surrogates(str(errors))]


def escape_surrogates(message: str) -> str:
    """`message` can quote input that holds a lone surrogate, which UTF-8 cannot encode."""
    return message.encode(errors="backslashreplace").decode()
