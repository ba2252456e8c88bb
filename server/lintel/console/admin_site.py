from collections.abc import Callable
from functools import wraps
from typing import Any

from django.contrib.auth.views import PasswordChangeView
from django.core.exceptions import BadRequest, ValidationError
from django.db import DataError
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, path, reverse
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django.views.i18n import set_language
from unfold.forms import AuthenticationForm
from unfold.sites import UnfoldAdminSite

from lintel.accounts.password_forms import PasswordChangeForm
from lintel.console.home import handle_finish_setup, render_home
from lintel.sites.admin_base.roles import is_site_administrator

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


def reject_malformed_values(view: View) -> View:
    """Respond 400 to a malformed id or a NUL character, which Django's admin passes to the ORM."""

    @wraps(view)
    def run_view(request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        try:
            return view(request, *args, **kwargs)
        except (DataError, ValidationError) as error:
            raise BadRequest("A request parameter is not a valid query value.") from error

    return run_view


class ConsoleLoginForm(AuthenticationForm):
    error_messages = {
        **AuthenticationForm.error_messages,
        "invalid_login": _(
            "Wrong email or password. This console is for administrators; desk staff use the app."
        ),
    }


class ConsoleSite(UnfoldAdminSite):
    login_form = ConsoleLoginForm

    def admin_view(self, view: View, cacheable: bool = False) -> Any:
        return super().admin_view(reject_malformed_values(use_site_timezone(view)), cacheable)

    def extra_urls(self) -> list[URLPattern]:
        return [
            path("finish-setup/", self.admin_view(handle_finish_setup), name="finish_setup"),
            path("language/", set_language, name="set_language"),
        ]

    def index(self, request: HttpRequest, extra_context: Any = None) -> HttpResponse:
        if not is_site_administrator(request):
            return redirect("admin:sites_site_changelist")
        return render_home(request, self.each_context(request))

    def app_index(self, request: HttpRequest, app_label: str) -> HttpResponse:
        return redirect("admin:index")

    def password_change(self, request: HttpRequest, extra_context: Any = None) -> HttpResponseBase:
        view = PasswordChangeView.as_view(
            form_class=PasswordChangeForm,
            success_url=reverse("admin:password_change_done"),
            extra_context=self.each_context(request),
        )
        return view(request)
