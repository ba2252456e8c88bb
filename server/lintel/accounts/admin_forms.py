from typing import Any

from django import forms
from django.contrib.auth.password_validation import validate_password
from django.utils.translation import gettext_lazy as _
from unfold.widgets import UnfoldAdminPasswordWidget

from lintel.accounts.models import StaffUser, StaffUserManager
from lintel.core.lengths import MAX_PASSWORD_LENGTH
from lintel.core.locks import lock_key
from lintel.sites.admin_base.versioning import VersionedForm


def normalize_and_lock_email(email: str) -> str:
    """The lock makes a concurrent form's uniqueness check wait for this transaction's commit."""
    normalized_email = StaffUserManager.normalize_email(email)
    lock_key(normalized_email)
    return normalized_email


class StaffUserForm(VersionedForm):
    new_password = forms.CharField(
        label=_("New password"),
        help_text=_("Leave empty to keep the current password."),
        required=False,
        strip=False,
        max_length=MAX_PASSWORD_LENGTH,
        widget=UnfoldAdminPasswordWidget({"autocomplete": "new-password"}),
    )

    class Meta:
        help_texts = {
            "email": _("They sign in with this address."),
            "role": _("Desk staff use the app. Administrators also use this console."),
            "is_active": _("Switch off to sign them out and end their access. History is kept."),
        }

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if kwargs.get("instance") is None:
            password_field = self.fields["new_password"]
            password_field.label = _("Password")
            password_field.help_text = _("Leave empty to email them a link to set their own.")

    def clean_email(self) -> str:
        return normalize_and_lock_email(self.cleaned_data["email"])

    def clean_new_password(self) -> str:
        password: str = self.cleaned_data["new_password"]
        if password:
            validate_password(password, StaffUser(email=self.cleaned_data.get("email", "")))
        return password
