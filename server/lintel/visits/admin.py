from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest
from django.utils import timezone
from django.utils.dates import WEEKDAYS_ABBR
from django.utils.text import capfirst
from django.utils.translation import gettext_lazy as _
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget

from lintel.sites.admin_base.labelled import LabelledAdmin
from lintel.sites.admin_base.logs import SearchableLogAdmin
from lintel.sites.admin_base.scoping import SiteScopedAdmin, SiteScopedForm
from lintel.sites.admin_base.widgets import NativeDateInput, NativeTimeInput
from lintel.visits.models import DenyListEntry, ParkingSpace, RecurringAuthorization, Visit, Weekday


@admin.register(ParkingSpace)
class ParkingSpaceAdmin(LabelledAdmin):
    fields = ("label", "active")
    list_display = ("label", "active")
    search_fields = ("label",)


@admin.register(Visit)
class VisitAdmin(SearchableLogAdmin):
    time_field = "start_at"
    list_display = (
        "start_at",
        "visitor_name",
        "unit",
        "state",
        "plate_norm",
        "entered_at",
        "left_at",
    )
    list_filter = ("state",)
    list_select_related = ("unit",)
    search_help_text = _("Name or licence plate")
    fields = (
        "visitor_name",
        "document",
        "unit",
        "reason",
        "kind",
        "state",
        "start_at",
        "end_at",
        "entered_at",
        "left_at",
        "needs_parking",
        "plate_norm",
        "parking_space",
        "parking_issue",
        "created_by",
        "registered_at",
    )
    export_fields = (
        "start_at",
        "end_at",
        "visitor_name",
        "document",
        "unit__label",
        "reason",
        "kind",
        "state",
        "entered_at",
        "left_at",
        "plate_norm",
        "parking_space__label",
        "created_by__name",
    )


class RecurringAuthorizationForm(SiteScopedForm):
    weekdays = forms.TypedMultipleChoiceField(
        label=_("Days"),
        choices=[(weekday.value, capfirst(weekday.label)) for weekday in Weekday],
        coerce=int,
        widget=UnfoldAdminCheckboxSelectMultipleWidget,
    )

    class Meta:
        widgets = {
            "start_time": NativeTimeInput,
            "end_time": NativeTimeInput,
            "valid_from": NativeDateInput,
            "valid_until": NativeDateInput,
        }


@admin.register(RecurringAuthorization)
class RecurringAuthorizationAdmin(SiteScopedAdmin):
    can_delete = True
    form = RecurringAuthorizationForm
    fieldsets = (
        (None, {"fields": ("visitor_name", "unit", "reason", "document", "plate")}),
        (
            _("When they may come"),
            {"fields": ("weekdays", "start_time", "end_time", "valid_from", "valid_until")},
        ),
    )
    autocomplete_fields = ("unit",)
    list_display = ("visitor_name", "unit", "reason", "list_weekdays", "valid_until")
    list_select_related = ("unit",)
    ordering = ("visitor_name", "id")
    search_fields = ("visitor_name__unaccent", "unit__label")

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        return {"valid_from": timezone.localdate()}

    @admin.display(description=_("days"))
    def list_weekdays(self, authorization: RecurringAuthorization) -> str:
        return ", ".join(str(WEEKDAYS_ABBR[weekday - 1]) for weekday in authorization.weekdays)


@admin.register(DenyListEntry)
class DenyListEntryAdmin(SiteScopedAdmin):
    can_delete = True
    fields = ("visitor_name", "document", "plate", "unit", "reason")
    autocomplete_fields = ("unit",)
    list_display = ("visitor_name", "document", "plate", "unit", "reason", "created_at")
    list_display_links = ("visitor_name", "document", "plate")
    list_select_related = ("unit",)
    ordering = ("-created_at",)
    search_fields = ("visitor_name__unaccent", "document", "plate")

    def get_deleted_objects(self, objs: Any, request: HttpRequest) -> Any:
        """List only the entries on the confirmation page, without their DenyListMatch rows."""
        names = [str(entry) for entry in objs]
        return names, {self.opts.verbose_name_plural: len(names)}, set(), []
