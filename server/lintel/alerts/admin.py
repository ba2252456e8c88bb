from django.contrib import admin
from django.utils.translation import gettext_lazy as _

from lintel.alerts.models import Incident
from lintel.sites.admin_base.logs import ExportableLogAdmin


@admin.register(Incident)
class IncidentAdmin(ExportableLogAdmin):
    time_field = "at"
    list_display = ("at", "kind", "get_subject", "location", "state", "resolved_by")
    list_filter = ("state",)
    list_select_related = ("resolved_by",)
    fields = (
        "at",
        "kind",
        "get_subject",
        "description",
        "location",
        "occurrence_count",
        "reported_by",
        "state",
        "acknowledged_at",
        "acknowledged_by",
        "resolved_at",
        "resolved_by",
        "note",
        "render_snapshot",
    )
    export_fields = (
        "at",
        "kind",
        "title",
        "subject_name",
        "description",
        "location",
        "occurrence_count",
        "reported_by__name",
        "state",
        "acknowledged_at",
        "acknowledged_by__name",
        "resolved_at",
        "resolved_by__name",
        "note",
    )

    @admin.display(description=_("subject"))
    def get_subject(self, incident: Incident) -> str:
        # The title of any other kind only repeats the kind.
        return incident.title if incident.kind == Incident.Kind.MANUAL else incident.subject_name

    @admin.display(description=_("snapshot"))
    def render_snapshot(self, incident: Incident) -> str:
        return self.render_image(incident.snapshot, _("snapshot"))
