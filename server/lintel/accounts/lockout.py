"""Callbacks for django-axes, which throttles sign-in per account and client address."""

from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.utils.translation import gettext as _

from lintel.accounts.models import StaffUserManager
from lintel.core.views import prefers_html


def get_lockout_username(request: HttpRequest, credentials: dict[str, Any] | None) -> str:
    """Normalize the email, so that changing its case does not reset the failure count."""
    return StaffUserManager.normalize_email((credentials or request.POST).get("username"))


def render_lockout(
    request: HttpRequest, original_response: HttpResponse, credentials: dict[str, Any] | None
) -> HttpResponse:
    retry_after_seconds = int(settings.AXES_COOLOFF_TIME.total_seconds())
    headers = {"Retry-After": str(retry_after_seconds)}
    if prefers_html(request):
        message = _("Too many sign-in attempts. Wait a few minutes and try again.")
        return HttpResponse(message, status=429, headers=headers)
    detail = f"Too many failed sign-in attempts. Retry after {retry_after_seconds} seconds."
    return JsonResponse({"code": "throttled", "detail": detail}, status=429, headers=headers)
