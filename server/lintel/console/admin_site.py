from collections.abc import Callable
from functools import wraps
from typing import Any

from django.http import HttpRequest, HttpResponseBase
from django.template.response import TemplateResponse
from django.utils import timezone
from unfold.sites import UnfoldAdminSite

View = Callable[..., HttpResponseBase]


def use_site_timezone(view: View) -> View:
    """Make `view` parse and render times in the time zone of the user's site."""

    @wraps(view)
    def run_view(request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        site = getattr(request.user, "site", None)
        with timezone.override(site.zone_info if site else None):
            response = view(request, *args, **kwargs)
            # Django would otherwise render the template after the override has ended.
            return response.render() if isinstance(response, TemplateResponse) else response

    return run_view


class ConsoleSite(UnfoldAdminSite):
    def admin_view(self, view: View, cacheable: bool = False) -> Any:
        return super().admin_view(use_site_timezone(view), cacheable)
