"""Base classes of the door, camera and intercom admins."""

from typing import Any

from django.contrib import messages
from django.db import transaction
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise
from unfold.decorators import action, display
from unfold.widgets import UnfoldAdminTextInputWidget

from lintel.devices.fields import EncryptedTextField
from lintel.devices.models import Device
from lintel.sites.admin_base.scoping import SiteScopedAdmin, get_row_url

TEST_BUTTON_NAME = "_test_connection"


class DeviceAdmin(SiteScopedAdmin):
    change_form_after_template = "devices/connection_test.html"
    formfield_overrides = {EncryptedTextField: {"widget": UnfoldAdminTextInputWidget}}
    ordering = ("-active", "name")
    search_fields = ("name__unaccent",)

    def save_device(self, device: Any, changed_fields: list[str]) -> None:
        raise NotImplementedError

    def check_connection(self, device: Any) -> StrOrPromise | None:
        """Return why the stored `device` cannot be used, or None if it can."""
        raise NotImplementedError

    @display(  # type: ignore[untyped-decorator]
        description=_("status"), label={"online": "success", "offline": "danger"}
    )
    def get_status(self, device: Device) -> tuple[str, StrOrPromise]:
        if not device.active:
            return "removed", _("Removed")
        if device.credentials_rejected:
            return "offline", _("Password rejected")
        return ("online", _("Online")) if device.online else ("offline", _("Offline"))

    def save_model(self, request: HttpRequest, obj: Device, form: Any, change: bool) -> None:
        self.save_device(obj, form.changed_data)
        if TEST_BUTTON_NAME in request.POST:
            # A test can take seconds, so it must not hold the transaction's locks.
            transaction.on_commit(lambda: self.report_connection(request, obj))

    def report_connection(self, request: HttpRequest, device: Device) -> None:
        if failure := self.check_connection(device):
            messages.error(request, _("The connection failed. %(cause)s") % {"cause": failure})
        else:
            messages.success(request, _("The connection works."))

    def response_post_save_add(self, request: HttpRequest, obj: Any) -> HttpResponse:
        return self.response_post_save_change(request, obj)

    def response_post_save_change(self, request: HttpRequest, obj: Any) -> HttpResponse:
        if TEST_BUTTON_NAME in request.POST:
            return redirect(get_row_url(obj))
        return self.redirect_to_list()


class TokenDeviceAdmin(DeviceAdmin):
    """Adds a page that issues the device's credentials and shows them once."""

    actions_detail = ("manage_credentials",)
    credentials_help_text: StrOrPromise

    def issue_credentials(self, device: Any) -> dict[StrOrPromise, str]:
        """Replace the secret of `device`. Return the values to enter in the device, by label."""
        raise NotImplementedError

    @action(  # type: ignore[untyped-decorator]
        description=_("Device credentials"),
        icon="key",
        url_path="credentials",
        permissions=["change"],
    )
    def manage_credentials(self, request: HttpRequest, object_id: str) -> HttpResponse:
        device = self.get_object(request, object_id)
        if device is None:
            raise Http404
        credentials = {}
        if request.method == "POST":
            credentials = self.issue_credentials(device)
            self.log_change(request, device, str(_("Created new credentials.")))
        return self.render_page(
            request,
            "devices/credentials.html",
            title=_("Device credentials"),
            original=device,
            device_url=get_row_url(device),
            introduction=self.credentials_help_text,
            credentials=credentials,
        )
