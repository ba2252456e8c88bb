from django.conf import settings
from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from lintel.calls.credentials import issue_intercom_secret
from lintel.calls.models import CallLog, Intercom
from lintel.calls.services.intercoms import is_connected
from lintel.devices.admin import TokenDeviceAdmin
from lintel.devices.locks import lock_edited_device
from lintel.sites.admin_base.logs import ExportableLogAdmin
from lintel.sites.admin_base.scoping import get_row_url


@admin.register(Intercom)
class IntercomAdmin(TokenDeviceAdmin):
    fields = ("name", "protocol", "access_point", "camera", "has_display", "active")
    list_display = ("name", "protocol", "access_point", "get_status")
    list_select_related = ("access_point",)
    credentials_help_text = _(
        "The intercom needs these to call the desk. A SIP intercom also needs the SIP server's "
        "address, which the platform operator gives you."
    )

    def save_device(self, device: Intercom, changed_fields: list[str]) -> None:
        lock_edited_device(device)
        device.save()

    def check_connection(self, device: Intercom) -> StrOrPromise | None:
        if is_connected(device):
            return None
        if device.protocol == Intercom.Protocol.SIP:
            return _("The server is not ready for its calls. Ask the platform operator.")
        return _("The intercom has not connected. Check its address and token.")

    def issue_credentials(self, device: Intercom) -> dict[StrOrPromise, str]:
        secret = issue_intercom_secret(device)
        if device.protocol == Intercom.Protocol.SIP:
            return {_("SIP user name"): device.sip_username, _("SIP password"): secret}
        websocket_origin = settings.PUBLIC_URL.replace("http", "ws", 1)
        return {_("Address"): f"{websocket_origin}/ws/intercom", _("Token"): secret}

    def response_post_save_change(self, request: HttpRequest, obj: Intercom) -> HttpResponse:
        if obj.active and not obj.secret_hash:
            return redirect(get_row_url(obj, "manage_credentials"))
        return super().response_post_save_change(request, obj)


@admin.register(CallLog)
class CallLogAdmin(ExportableLogAdmin):
    time_field = "started_at"
    list_display = ("started_at", "intercom", "outcome", "answered_by", "door_opened")
    list_select_related = ("intercom", "answered_by")
    fields = (
        "started_at",
        "intercom",
        "outcome",
        "answered_at",
        "answered_by",
        "door_opened",
        "ended_at",
        "end_reason",
    )
    export_fields = (
        "started_at",
        "intercom__name",
        "outcome",
        "answered_at",
        "answered_by__name",
        "door_opened",
        "ended_at",
        "end_reason",
    )
