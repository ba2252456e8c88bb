from django.contrib import admin
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from lintel.cameras import checks, services
from lintel.cameras.models import Camera
from lintel.devices.admin import DeviceAdmin
from lintel.devices.admin_forms import DeviceForm


class CameraForm(DeviceForm):
    address_field = "source_url"
    secret_fields = ("password",)

    class Meta:
        help_texts = {
            "source_url": _("The RTSP or HLS address, such as rtsp://192.168.10.30/stream1"),
            "certificate": _(
                "For an https address with a self-signed certificate, paste it here as PEM."
            ),
        }

    def clean(self) -> None:
        self.check_address_allowed()
        # Clearing the user name clears the password too.
        if self.cleaned_data.get("username"):
            self.restore_secret("password")


@admin.register(Camera)
class CameraAdmin(DeviceAdmin):
    form = CameraForm
    fieldsets = (
        (None, {"fields": ("name", "active")}),
        (_("Connection"), {"fields": ("source_url", "username", "password", "certificate")}),
    )
    list_display = ("name", "thumbnail_at", "get_status")

    def save_device(self, device: Camera, changed_fields: list[str]) -> None:
        services.save_camera(device, changed_fields=changed_fields)

    def check_connection(self, device: Camera) -> StrOrPromise | None:
        failure = checks.check_connection(device)
        return failure.label if failure else None
