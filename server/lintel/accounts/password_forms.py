from typing import Any

from django import forms
from django.contrib.auth import forms as auth_forms
from django.utils.translation import gettext_lazy as _
from unfold.widgets import INPUT_CLASSES, UnfoldAdminEmailInputWidget

from lintel.accounts.models import StaffUser
from lintel.accounts.passwords import change_password

PASSWORD_HELP_TEXT = _("Use at least 10 characters. Avoid common passwords and numbers alone.")


class PasswordResetForm(forms.Form):
    email = forms.EmailField(
        label=_("Email"),
        widget=UnfoldAdminEmailInputWidget({"autocomplete": "email", "autofocus": True}),
    )


class SetPasswordForm(auth_forms.SetPasswordForm):  # type: ignore[type-arg]
    user: StaffUser

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["new_password1"].help_text = PASSWORD_HELP_TEXT
        self.fields["new_password2"].help_text = ""
        for field in self.fields.values():
            field.widget.attrs["class"] = " ".join(INPUT_CLASSES)

    def save(self, commit: bool = True) -> StaffUser:
        change_password(self.user, self.cleaned_data["new_password1"])
        return self.user


class PasswordChangeForm(SetPasswordForm, auth_forms.PasswordChangeForm):
    """SetPasswordForm with Django's check of the old password."""
