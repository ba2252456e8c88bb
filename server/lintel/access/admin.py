from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from lintel.access.admin_forms import DRIVER_FIELDS, AccessPointForm, build_display_condition
from lintel.access.models import AccessEvent, AccessPoint
from lintel.access.services import health
from lintel.access.services.access_points import save_access_point
from lintel.access.webhook.urls import build_webhook_url
from lintel.devices.admin import TokenDeviceAdmin
from lintel.devices.tokens import issue_device_token
from lintel.sites.admin_base.logs import ExportableLogAdmin


@admin.register(AccessPoint)
class AccessPointAdmin(TokenDeviceAdmin):
    form = AccessPointForm
    fieldsets = (
        (None, {"fields": ("name", "type", "is_default", "camera", "active")}),
        (
            _("Connection"),
            {
                "fields": (
                    "driver",
                    "base_url",
                    *DRIVER_FIELDS,
                    "certificate",
                    "reports_every_unlock",
                )
            },
        ),
    )
    conditional_fields = {name: build_display_condition(name) for name in DRIVER_FIELDS}
    list_display = ("name", "type", "driver", "is_default", "get_status")
    credentials_help_text = _(
        "A controller needs these to report denied entries and forced doors to Lintel. "
        "Opening the door from the app works without them."
    )

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        return {"is_default": not self.get_queryset(request).exists()}

    def save_device(self, device: AccessPoint, changed_fields: list[str]) -> None:
        save_access_point(device, changed_fields=changed_fields)

    def check_connection(self, device: AccessPoint) -> StrOrPromise | None:
        failure_reason = health.check_connection(device)
        return failure_reason.label if failure_reason else None

    def issue_credentials(self, device: AccessPoint) -> dict[StrOrPromise, str]:
        token = issue_device_token(device)
        return {_("Address for events"): build_webhook_url(token), _("Token"): token}


@admin.register(AccessEvent)
class AccessEventAdmin(ExportableLogAdmin):
    time_field = "at"
    list_display = ("at", "kind", "access_point", "visit", "actor", "result")
    list_select_related = ("access_point", "visit", "actor")
    fields = (
        "at",
        "kind",
        "access_point",
        "visit",
        "actor",
        "result",
        "failure_reason",
        "incident",
    )
    export_fields = (
        "at",
        "kind",
        "access_point__name",
        "visit__visitor_name",
        "actor__name",
        "result",
        "failure_reason",
    )

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        # An open command has no result while it awaits the controller's response.
        return super().get_queryset(request).filter(pending_since=None)
