from django.contrib import admin
from django.utils.translation import gettext_lazy as _

from lintel.packages.models import Package
from lintel.sites.admin_base.logs import SearchableLogAdmin


@admin.register(Package)
class PackageAdmin(SearchableLogAdmin):
    time_field = "received_at"
    list_display = ("received_at", "unit", "carrier", "description", "state", "received_by")
    list_filter = ("state",)
    list_select_related = ("unit",)
    search_help_text = _("Unit, name, carrier or tracking number")
    fields = (
        "unit",
        "carrier",
        "description",
        "tracking_number",
        "storage_location",
        "state",
        "received_at",
        "handled_by",
        "delivered_at",
        "received_by",
        "delivered_by",
        "render_photo",
    )
    export_fields = (
        "received_at",
        "unit__label",
        "carrier",
        "description",
        "tracking_number",
        "storage_location",
        "state",
        "handled_by__name",
        "delivered_at",
        "received_by",
        "delivered_by__name",
    )

    @admin.display(description=_("photo"))
    def render_photo(self, package: Package) -> str:
        return self.render_image(package.photo, _("photo"))
