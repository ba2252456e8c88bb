"""Callbacks for django-axes, which throttles sign-in per account and client address."""

from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse

from lintel.accounts.models import StaffUserManager
from lintel.accounts.notices import render_throttled_notice
from lintel.core.views import prefers_html


def get_lockout_username(request: HttpRequest, credentials: dict[str, Any] | None) -> str:
    """Normalize the email, so that changing its case does not reset the failure count."""
    return StaffUserManager.normalize_email((credentials or request.POST).get("username"))


def render_lockout(
    request: HttpRequest, original_response: HttpResponse, credentials: dict[str, Any] | None
) -> HttpResponse:
    if prefers_html(request):
        return render_throttled_notice(request)
    retry_after_seconds = int(settings.AXES_COOLOFF_TIME.total_seconds())
    headers = {"Retry-After": str(retry_after_seconds)}
    detail = f"Too many failed sign-in attempts. Retry after {retry_after_seconds} seconds."
    return JsonResponse({"code": "throttled", "detail": detail}, status=429, headers=headers)
