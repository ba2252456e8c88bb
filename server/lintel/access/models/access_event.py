from django.db import models
from django.utils.translation import gettext_lazy as _

from lintel.access.models.access_point import AccessPoint
from lintel.accounts.models import StaffUser
from lintel.alerts.models import Incident
from lintel.sites.models import SiteScopedModel


class FailureReason(models.TextChoices):
    TIMEOUT = "timeout", _("The controller did not answer in time.")
    UNCONFIRMED = "unconfirmed", _("The controller's answer was missing or not understood.")
    EXPIRED = "expired", _("The request arrived too late.")
    INACTIVE = "inactive", _("The door is no longer in use.")
    UNREACHABLE = "unreachable", _("The controller cannot be reached.")
    REFUSED = "refused", _("The controller refused the request.")
    CREDENTIALS_REJECTED = "credentials_rejected", _("The password or token was rejected.")
    CERTIFICATE_UNTRUSTED = "certificate_untrusted", _("The certificate is not trusted.")
    ADDRESS_NOT_ALLOWED = "address_not_allowed", _("The address is outside the device networks.")
    NOT_MONOSTABLE = "not_monostable", _("The switch must be in monostable mode.")


# After one of these, the door may have opened.
INCONCLUSIVE_REASONS = (FailureReason.TIMEOUT, FailureReason.UNCONFIRMED)


class AccessEvent(SiteScopedModel):
    class Kind(models.TextChoices):
        REMOTE_OPEN = "remote_open", _("Opened from the app")
        VISITOR_ENTRY = "visitor_entry", _("Visitor entered")
        VISITOR_EXIT = "visitor_exit", _("Visitor left")
        DENIED = "denied", _("Access denied")
        FORCED = "forced", _("Door forced open")

    class Result(models.TextChoices):
        OK = "ok", _("OK")
        FAILED = "failed", _("Failed")

    # Null for a visitor's movement at a site without a default door.
    access_point = models.ForeignKey(
        AccessPoint, models.PROTECT, null=True, related_name="events", verbose_name=_("door")
    )
    kind = models.CharField(_("event"), max_length=16, choices=Kind)
    result = models.CharField(_("result"), max_length=8, choices=Result, default=Result.OK)
    failure_reason = models.CharField(
        _("why it failed"), max_length=24, choices=FailureReason, blank=True
    )
    # Set while an open command awaits the controller's response.
    pending_since = models.DateTimeField(null=True, editable=False)
    incident = models.ForeignKey(
        Incident, models.PROTECT, null=True, related_name="+", verbose_name=_("incident")
    )
    actor = models.ForeignKey(
        StaffUser, models.PROTECT, null=True, related_name="+", verbose_name=_("staff member")
    )
    sent_by = models.ForeignKey(
        StaffUser, models.PROTECT, null=True, related_name="+", verbose_name=_("sent by")
    )
    visit = models.ForeignKey(
        "visits.Visit", models.PROTECT, null=True, related_name="events", verbose_name=_("visit")
    )
    at = models.DateTimeField(_("time"))
    created_at = models.DateTimeField(_("reached the server"), auto_now_add=True)

    class Meta:
        verbose_name = _("access event")
        verbose_name_plural = _("access events")
        indexes = [
            models.Index(fields=["site", "-at", "-id"], name="access_event_feed"),
            models.Index(fields=["access_point", "kind", "at"], name="access_event_recent"),
            models.Index(
                fields=["pending_since"],
                condition=models.Q(pending_since__isnull=False),
                name="access_event_pending",
            ),
        ]

    def __str__(self) -> str:
        return self.get_kind_display()
