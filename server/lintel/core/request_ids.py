import logging
import re
from collections.abc import Callable
from contextvars import ContextVar
from uuid import uuid4

from django.http import HttpRequest, HttpResponse

# The format of nginx's $request_id.
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f]{32}")

current_request_id = ContextVar("current_request_id", default="-")


class RequestIdMiddleware:
    """Takes the request's id from X-Request-ID, or generates one, and returns it in that header."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        header = request.META.get("HTTP_X_REQUEST_ID", "")
        request_id = header if REQUEST_ID_PATTERN.fullmatch(header) else uuid4().hex
        # Not reset, because Django logs a response after the middleware returns. Each ASGI
        # request has its own context.
        current_request_id.set(request_id)
        response = self.get_response(request)
        response["X-Request-ID"] = request_id
        return response


class RequestIdFilter(logging.Filter):
    def filter(self, record: logging.LogRecord) -> bool:
        record.request_id = current_request_id.get()
        return True
