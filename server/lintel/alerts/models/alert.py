from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from lintel.accounts.models import StaffUser
from lintel.alerts.models.incident import Incident
from lintel.alerts.models.subjects import SubjectType
from lintel.sites.models import SiteScopedModel


class Alert(SiteScopedModel):
    """One row of the Alerts feed. The app derives its localized text from `kind`."""

    class Kind(models.TextChoices):
        REMOTE_OPEN = "remote_open"
        REMOTE_OPEN_FAILED = "remote_open_failed"
        REMOTE_OPEN_UNCONFIRMED = "remote_open_unconfirmed"
        VISITOR_ENTRY = "visitor_entry"
        VISITOR_EXIT = "visitor_exit"
        DENIED = "denied"
        FORCED = "forced"
        MISSED_CALL = "missed_call"
        OVERSTAY = "overstay"
        INCIDENT_RAISED = "incident_raised"
        INCIDENT_RESOLVED = "incident_resolved"

    kind = models.CharField(max_length=32, choices=Kind)
    subject_type = models.CharField(max_length=16, choices=SubjectType)
    subject_id = models.UUIDField()
    # The name of the visitor or device, or the title of a manual incident.
    subject_name = models.CharField(max_length=120, blank=True)
    location = models.CharField(_("location"), max_length=120, blank=True)
    actor = models.ForeignKey(StaffUser, models.PROTECT, null=True, related_name="+")
    # Set when the subject is an incident.
    incident = models.ForeignKey(Incident, models.CASCADE, null=True, related_name="alerts")
    is_audible = models.BooleanField(default=False)
    at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["site", "-at", "-id"], name="alert_feed")]

    def __str__(self) -> str:
        return self.kind
