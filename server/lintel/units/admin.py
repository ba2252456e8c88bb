from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.utils.translation import gettext_lazy as _
from unfold.decorators import action
from unfold.widgets import UnfoldAdminTextareaWidget

from lintel.sites.admin_base.label_ranges import FloorRangeForm
from lintel.sites.admin_base.labelled import LabelledAdmin, LabelledForm
from lintel.sites.admin_base.scoping import SiteScopedAdmin, SiteScopedInline
from lintel.units.models import Resident, Unit


class RosterImportAdmin(SiteScopedAdmin):
    @action(  # type: ignore[untyped-decorator]
        description=_("Import"), icon="upload_file", url_path="import", permissions=["add"]
    )
    def import_roster(self, request: HttpRequest) -> HttpResponse:
        # Deferred, so that a process loads the spreadsheet libraries only when it imports a file.
        from lintel.units.roster import views

        if "template" in request.GET:
            return views.render_template_file()
        return views.handle_import(request, self)


class ResidentInline(SiteScopedInline):
    model = Resident
    fields = ("name", "email", "phone", "receives_mail")
    can_delete = True
    extra = 0
    hide_title = True


class UnitForm(LabelledForm):
    class Meta:
        help_texts = {
            "contact_name": _("Shown beside the unit. If empty, the first resident is shown."),
            "instructions": _("For example: always call before letting a visitor in."),
        }
        widgets = {"instructions": UnfoldAdminTextareaWidget({"rows": 3})}


@admin.register(Unit)
class UnitAdmin(RosterImportAdmin, LabelledAdmin):
    form = UnitForm
    range_form_class = FloorRangeForm
    fields = ("label", "contact_name", "instructions", "active")
    inlines = (ResidentInline,)
    list_display = ("label", "list_residents", "active")
    search_fields = ("label", "contact_name__unaccent", "residents__name__unaccent")
    actions_list = ("import_roster", "add_range")

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return super().get_queryset(request).prefetch_related("residents")

    @admin.display(description=_("residents"))
    def list_residents(self, unit: Unit) -> str:
        return ", ".join(resident.name for resident in unit.residents.all())


@admin.register(Resident)
class ResidentAdmin(RosterImportAdmin):
    can_delete = True
    fields = ("name", "unit", "email", "phone", "receives_mail")
    autocomplete_fields = ("unit",)
    list_display = ("name", "unit", "email", "phone")
    list_select_related = ("unit",)
    sortable_by = ("name", "email")
    search_fields = ("name__unaccent", "unit__label", "email", "phone")
    actions_list = ("import_roster",)
