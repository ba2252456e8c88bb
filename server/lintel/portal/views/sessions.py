from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect

from lintel.core.rate_limits import RateLimit
from lintel.portal.forms import SignInForm
from lintel.portal.sign_in import (
    LINK_LIFETIME_MINUTES,
    consume_sign_in_link,
    find_sign_in_link,
    request_sign_in_link,
)
from lintel.portal.views.base import SESSION_EMAIL_KEY, PortalView

SIGN_IN_RATE_LIMIT = RateLimit("portal-sign-in", max_count=30, window_seconds=600)


class HomeView(PortalView):
    def get(self, request: HttpRequest) -> HttpResponse:
        residents = self.list_session_residents()
        if not residents:
            return redirect("portal-sign-in")
        if len(residents) == 1:
            return redirect("portal-unit", residents[0].unit_id)
        return self.render_page("unit_list", residents=residents)


class SignInView(PortalView):
    def get(self, request: HttpRequest) -> HttpResponse:
        return self.render_page("sign_in", form=SignInForm())

    def post(self, request: HttpRequest) -> HttpResponse:
        form = SignInForm(request.POST)
        if not form.is_valid():
            return self.render_page("sign_in", form=form)
        if not SIGN_IN_RATE_LIMIT.allow_request(self.client_address):
            return self.render_rate_limited(SIGN_IN_RATE_LIMIT)
        email = form.cleaned_data["email"]
        request_sign_in_link(email)
        return self.render_page("link_sent", email=email, lifetime_minutes=LINK_LIFETIME_MINUTES)


class ConfirmSignInView(PortalView):
    """Only POST consumes the link, because mail scanners GET each link of a message."""

    def get(self, request: HttpRequest, token: str) -> HttpResponse:
        link = find_sign_in_link(token)
        if link is None:
            return self.handle_invalid_link()
        return self.render_page("confirm_sign_in", email=link.email)

    def post(self, request: HttpRequest, token: str) -> HttpResponse:
        link = find_sign_in_link(token)
        if link is None or not consume_sign_in_link(link):
            return self.handle_invalid_link()
        request.session.cycle_key()
        request.session[SESSION_EMAIL_KEY] = link.email
        return redirect("portal-home")

    def handle_invalid_link(self) -> HttpResponse:
        # Residents return to the portal through the message that they signed in with.
        if self.list_session_residents():
            return redirect("portal-home")
        return self.render_page("link_expired", status=410)


class SignOutView(PortalView):
    def post(self, request: HttpRequest) -> HttpResponse:
        request.session.flush()
        return redirect("portal-sign-in")
