"""The pages on which any staff user requests a link and sets a password."""

from typing import Any

from django.contrib import admin
from django.contrib.auth import login
from django.contrib.auth.views import PasswordResetConfirmView
from django.http import HttpResponse
from django.shortcuts import redirect
from django.utils.translation import gettext_lazy as _
from django.views.generic import FormView
from rest_framework.exceptions import Throttled

from lintel.accounts.models import StaffUser
from lintel.accounts.notices import render_notice, render_throttled_notice
from lintel.accounts.password_forms import PasswordResetForm, SetPasswordForm
from lintel.accounts.passwords import request_password_reset


class AccountFormView(FormView[Any]):
    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return {**admin.site.each_context(self.request), **super().get_context_data(**kwargs)}


class PasswordResetPageView(AccountFormView):
    form_class = PasswordResetForm
    template_name = "accounts/password_reset.html"
    extra_context = {"title": _("Forgot your password?")}

    def form_valid(self, form: PasswordResetForm) -> HttpResponse:
        client_address = self.request.META["REMOTE_ADDR"]
        try:
            request_password_reset(form.cleaned_data["email"], client_address=client_address)
        except Throttled:
            return render_throttled_notice(self.request)
        message = _("If that address has an account, a link to set a new password is on its way.")
        return render_notice(self.request, _("Check your email"), message)


class SetPasswordView(AccountFormView, PasswordResetConfirmView):
    form_class = SetPasswordForm
    template_name = "accounts/set_password.html"
    title = _("Set your password")

    def get_user(self, uidb64: str) -> StaffUser | None:
        user = super().get_user(uidb64)
        return user if user and user.is_active else None

    def form_valid(self, form: SetPasswordForm) -> HttpResponse:
        user = form.save()
        if user.is_staff:
            login(self.request, user, "django.contrib.auth.backends.AllowAllUsersModelBackend")
            return redirect("admin:index")
        message = _("Open the Lintel app on your phone and sign in with your new password.")
        return render_notice(self.request, _("Your password is saved"), message)
