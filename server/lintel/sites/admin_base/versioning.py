"""Optimistic locking, so that a form left open cannot revert a later change to its row."""

from typing import Any

from django import forms
from django.contrib.admin.options import BaseModelAdmin
from django.db.models import Model
from django.http import HttpRequest
from django.utils.crypto import salted_hmac
from django.utils.translation import gettext as _


class VersionField(forms.CharField):
    widget = forms.HiddenInput

    def has_changed(self, initial: object, data: object) -> bool:
        """Exclude this field from `changed_data`, which callers pass as `update_fields`."""
        return False


class VersionedForm(forms.ModelForm[Any]):
    """Fails validation if the stored value of any of its fields changed after it was rendered."""

    version = VersionField(required=False)

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if not self.instance._state.adding:
            # An HMAC instead of a hash, because `initial` can hold a device's password.
            digest = salted_hmac(__name__, repr(self.initial), algorithm="sha256")
            self.fields["version"].initial = digest.hexdigest()

    def clean_version(self) -> str:
        version: str = self.cleaned_data["version"]
        if version and version != self.fields["version"].initial:
            message = _(
                "Someone changed this after you opened the page, so nothing was saved. "
                "Open it again to see their change, then repeat yours."
            )
            self.add_error(None, message)
        return version


class VersionedAdminMixin(BaseModelAdmin[Any]):
    """Renders the hidden `version` field if `form` is a VersionedForm."""

    def get_fieldsets(self, request: HttpRequest, obj: Model | None = None) -> Any:
        fieldsets = super().get_fieldsets(request, obj)
        if not issubclass(self.form, VersionedForm):
            return fieldsets
        (name, options), *other_fieldsets = fieldsets
        return [(name, {**options, "fields": ["version", *options["fields"]]}), *other_fieldsets]
