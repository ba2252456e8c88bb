"""Formats log records without request paths and exception messages.

A path can hold a token, and an exception message can quote a row or any other input.
"""

import errno
import logging
import traceback
from copy import copy
from typing import Any

import psycopg
from django.http import HttpRequest


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        redacted_record = copy(record)
        redacted_record.msg = build_message(record)
        redacted_record.args = None
        # Another handler may have cached the complete traceback here.
        redacted_record.exc_text = None
        return super().format(redacted_record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        return "\nCaused by ".join(format_traceback(error) for error in list_causes(exc_info[1]))


def build_message(record: logging.LogRecord) -> str:
    request = getattr(record, "request", None)
    if isinstance(request, HttpRequest):
        route = f"/{request.resolver_match.route}" if request.resolver_match else "(no route)"
        return f"{request.method} {route} {getattr(record, 'status_code', '-')}"
    # daphne, Celery and asyncio repeat the exception's message in their own.
    if record.exc_info and not record.name.startswith("lintel."):
        return "An exception was raised."
    return record.getMessage()


def list_causes(error: BaseException | None) -> list[BaseException]:
    """Return `error` followed by the exceptions that led to it."""
    errors: list[BaseException] = []
    while error is not None and error not in errors:
        errors.append(error)
        error = error.__cause__ or error.__context__
    return errors


def format_traceback(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    return f"{describe_error(error)}\n{frames}".rstrip()


def describe_error(error: BaseException) -> str:
    class_name = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg.Error) and error.diag.constraint_name:
        return f"{class_name} ({error.diag.constraint_name})"
    if isinstance(error, OSError) and isinstance(error.errno, int):
        return f"{class_name} ({errno.errorcode.get(error.errno, error.errno)})"
    return class_name
