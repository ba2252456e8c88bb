from django.db import models
from django.db.models import Q
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django.utils.translation import pgettext_lazy

from lintel.accounts.models import StaffUser
from lintel.alerts.models.subjects import SubjectType
from lintel.sites.models import SiteScopedModel


class Incident(SiteScopedModel):
    class Kind(models.TextChoices):
        FORCED_DOOR = "forced_door", _("Door forced open")
        DEVICE_OFFLINE = "device_offline", _("Device offline")
        CREDENTIALS_REJECTED = "credentials_rejected", _("Device password rejected")
        DENY_LIST_MATCH = "deny_list_match", _("Visitor on the deny list")
        MANUAL = "manual", _("Reported by staff")

    class Source(models.TextChoices):
        ACCESS = "access", _("Access")
        MANUAL = "manual", _("Staff")
        DEVICE = "device", _("Device")

    class State(models.TextChoices):
        OPEN = "open", pgettext_lazy("incident state", "Open")
        ACKNOWLEDGED = "acknowledged", _("Acknowledged")
        RESOLVED = "resolved", _("Resolved")

    kind = models.CharField(_("kind"), max_length=24, choices=Kind)
    source = models.CharField(_("source"), max_length=8, choices=Source)
    # The app shows the title of a manual incident, and localizes `kind` for any other.
    title = models.CharField(_("title"), max_length=120)
    description = models.TextField(_("details"), blank=True)
    location = models.CharField(_("location"), max_length=120, blank=True)
    at = models.DateTimeField(_("time"), default=timezone.now)
    occurrence_count = models.PositiveIntegerField(_("times it happened"), default=1)
    reported_by = models.ForeignKey(
        StaffUser, models.PROTECT, null=True, related_name="+", verbose_name=_("reported by")
    )

    # A manual incident has no subject.
    subject_type = models.CharField(max_length=16, choices=SubjectType, blank=True)
    subject_id = models.UUIDField(null=True)
    subject_name = models.CharField(_("device or visitor"), max_length=120, blank=True)
    camera_id = models.UUIDField(null=True)
    snapshot = models.FileField(_("snapshot"), upload_to="incident-snapshots/%Y/%m", blank=True)

    state = models.CharField(_("state"), max_length=12, choices=State, default=State.OPEN)
    acknowledged_by = models.ForeignKey(
        StaffUser, models.PROTECT, null=True, related_name="+", verbose_name=_("acknowledged by")
    )
    acknowledged_at = models.DateTimeField(_("acknowledged"), null=True)
    resolved_by = models.ForeignKey(
        StaffUser, models.PROTECT, null=True, related_name="+", verbose_name=_("resolved by")
    )
    resolved_at = models.DateTimeField(_("resolved"), null=True)
    note = models.TextField(_("how it was resolved"), blank=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        verbose_name = _("incident")
        verbose_name_plural = _("incidents")
        indexes = [
            models.Index(fields=["site", "-at", "-id"], name="incident_feed"),
            models.Index(
                fields=["site", "-at", "-id"],
                condition=Q(state__in=["open", "acknowledged"]),
                name="incident_unresolved",
            ),
            models.Index(fields=["subject_id", "kind", "resolved_at"], name="incident_subject"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(state__in=["open", "acknowledged"], resolved_at=None)
                | Q(state="resolved", resolved_at__isnull=False),
                name="incident_state_valid",
            ),
        ]

    def __str__(self) -> str:
        return self.title
