from typing import Any

from django.http import Http404, HttpRequest, HttpResponse
from django.http.response import HttpResponseBase
from django.shortcuts import redirect, render
from django.utils import timezone
from django.views import View

from lintel.core.rate_limits import RateLimit
from lintel.portal.queries import list_residents
from lintel.units.models import Resident

SESSION_EMAIL_KEY = "resident_email"
CONTENT_SECURITY_POLICY = "default-src 'self'; img-src 'self' data:; form-action 'self'"
# Keyed by client address, which the residents of a building can share.
PAGE_RATE_LIMIT = RateLimit("portal-page", max_count=300, window_seconds=60)


class PortalView(View):
    """A rate-limited page with the portal's own error pages."""

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        if not PAGE_RATE_LIMIT.allow_request(self.client_address):
            return self.render_rate_limited(PAGE_RATE_LIMIT)
        try:
            return self.call_handler(**kwargs)
        except Http404:
            return self.render_page("not_found", status=404)

    def call_handler(self, **path_parameters: Any) -> HttpResponseBase:
        return super().dispatch(self.request, **path_parameters)

    @property
    def client_address(self) -> str:
        return str(self.request.META.get("REMOTE_ADDR"))

    def list_session_residents(self) -> list[Resident]:
        """Read the roster on each request, so that a removed resident loses access at once."""
        email = self.request.session.get(SESSION_EMAIL_KEY)
        return list_residents(email) if email else []

    def render_page(self, page_name: str, *, status: int = 200, **context: Any) -> HttpResponse:
        response = render(self.request, f"portal/{page_name}.html", context, status=status)
        response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
        return response

    def render_rate_limited(self, rate_limit: RateLimit) -> HttpResponse:
        response = self.render_page("rate_limited", status=429)
        response["Retry-After"] = rate_limit.window_seconds
        return response


class UnitView(PortalView):
    """A page of the unit `unit_id`, for its signed-in residents, in the site's time zone."""

    resident: Resident
    unit_count: int

    def call_handler(self, **path_parameters: Any) -> HttpResponseBase:
        unit_id = path_parameters.pop("unit_id")
        residents = {resident.unit_id: resident for resident in self.list_session_residents()}
        if not residents:
            return redirect("portal-sign-in")
        if unit_id not in residents:
            raise Http404
        self.resident = residents[unit_id]
        self.unit_count = len(residents)
        with timezone.override(self.resident.site.zone_info):
            return super().call_handler(**path_parameters)

    def render_unit_page(self, page_name: str, **context: Any) -> HttpResponse:
        resident = self.resident
        return self.render_page(
            page_name, resident=resident, site=resident.site, unit=resident.unit, **context
        )
