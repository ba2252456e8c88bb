from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from django.utils import timezone


class ServerTimeMiddleware:
    """Adds the X-Server-Time header, from which phones compute their clock offset."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        response = self.get_response(request)
        response["X-Server-Time"] = timezone.now().isoformat(timespec="milliseconds")
        # A cached response would carry a stale time, and visitor data must not outlive sign-out.
        response.setdefault("Cache-Control", "no-store")
        return response
