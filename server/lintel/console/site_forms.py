from typing import Any

from django import forms
from django.contrib.postgres.forms import SimpleArrayField
from django.utils.translation import gettext_lazy as _
from unfold.widgets import (
    UnfoldAdminEmailInputWidget,
    UnfoldAdminSelect2Widget,
    UnfoldAdminTextInputWidget,
)

from lintel.accounts.admin_forms import normalize_and_lock_email
from lintel.accounts.models import StaffUser
from lintel.console import services
from lintel.core.lengths import MAX_EMAIL_LENGTH, MAX_NAME_LENGTH
from lintel.sites.admin_base.versioning import VersionedForm
from lintel.sites.models import Site
from lintel.sites.validators import list_timezone_names, validate_network


class NetworkListField(SimpleArrayField):
    """Networks separated by commas or spaces. An error names the network instead of its index."""

    def to_python(self, value: Any) -> Any:
        networks = value.replace(",", " ").split() if isinstance(value, str) else value
        return super().to_python(networks)

    def validate(self, value: Any) -> None:
        for network in value:
            validate_network(network)


class SiteForm(VersionedForm):
    class Meta:
        model = Site
        fields = ("name", "timezone", "language", "device_networks")
        widgets = {
            "timezone": UnfoldAdminSelect2Widget,
            "device_networks": UnfoldAdminTextInputWidget,
        }
        field_classes = {"device_networks": NetworkListField}
        help_texts = {
            "timezone": _("The app, this console and exports show times in this zone."),
            "device_networks": _(
                "Lintel connects to devices only in these ranges, such as 192.168.10.0/24. "
                "The platform operator sets them, separated by commas."
            ),
            "retention_days": _(
                "Older names, ID documents, plates, notes and photos are erased from the logs "
                "every day. This cannot be undone."
            ),
        }

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["timezone"].widget.choices = [("", ""), *list_timezone_choices()]


class NewSiteForm(SiteForm):
    administrator_email = forms.EmailField(
        label=_("Administrator's email"),
        help_text=_("They get a link to set their password."),
        max_length=MAX_EMAIL_LENGTH,
        widget=UnfoldAdminEmailInputWidget,
    )
    administrator_name = forms.CharField(
        label=_("Administrator's name"),
        required=False,
        max_length=MAX_NAME_LENGTH,
        widget=UnfoldAdminTextInputWidget,
    )

    def clean_administrator_email(self) -> str:
        email = normalize_and_lock_email(self.cleaned_data["administrator_email"])
        if StaffUser.objects.filter(email=email).exists():
            raise forms.ValidationError(_("An account with this email already exists."))
        return email

    def create_site(self) -> StaffUser:
        return services.create_site(
            self.instance,
            administrator_email=self.cleaned_data["administrator_email"],
            administrator_name=self.cleaned_data["administrator_name"],
        )


def list_timezone_choices() -> list[tuple[str, str]]:
    return [(name, name.replace("_", " ")) for name in list_timezone_names()]
