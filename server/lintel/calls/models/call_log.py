from datetime import timedelta

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils.translation import gettext_lazy as _

from lintel.accounts.models import StaffUser
from lintel.calls.models.intercom import Intercom
from lintel.sites.models import SiteScopedModel

RING_TIMEOUT = timedelta(seconds=30)


class CallLog(SiteScopedModel):
    class State(models.TextChoices):
        RINGING = "ringing", _("Ringing")
        ACTIVE = "active", _("In progress")
        ENDED = "ended", _("Ended")

    class Outcome(models.TextChoices):
        ANSWERED = "answered", _("Answered")
        DECLINED = "declined", _("Declined")
        MISSED = "missed", _("Missed")

    class EndReason(models.TextChoices):
        TIMEOUT = "timeout", _("Nobody answered")
        DECLINED = "declined", _("Declined")
        CANCELLED = "cancelled", _("The caller gave up")
        PHONE_HANGUP = "phone_hangup", _("Staff hung up")
        INTERCOM_HANGUP = "intercom_hangup", _("The caller hung up")
        MEDIA_FAILED = "media_failed", _("Sound and video failed")
        PHONE_DISCONNECTED = "phone_disconnected", _("The phone lost its connection")
        INTERCOM_DISCONNECTED = "intercom_disconnected", _("The intercom lost its connection")

    intercom = models.ForeignKey(
        Intercom, models.PROTECT, related_name="calls", verbose_name=_("intercom")
    )
    state = models.CharField(_("state"), max_length=8, choices=State, default=State.RINGING)
    # The API returns null, not the empty string, for these two until they are known.
    outcome = models.CharField(_("outcome"), max_length=8, choices=Outcome, null=True)  # noqa: DJ001
    end_reason = models.CharField(  # noqa: DJ001
        _("how it ended"), max_length=24, choices=EndReason, null=True
    )
    started_at = models.DateTimeField(_("time"))
    expires_at = models.DateTimeField(editable=False)
    answered_at = models.DateTimeField(_("answered"), null=True)
    ended_at = models.DateTimeField(_("ended"), null=True)
    answered_by = models.ForeignKey(
        StaffUser, models.PROTECT, null=True, related_name="+", verbose_name=_("answered by")
    )
    declined_by = ArrayField(models.UUIDField(), default=list, editable=False)
    door_opened = models.BooleanField(_("door opened"), default=False)

    intercom_channel = models.CharField(max_length=100, editable=False)
    phone_sid = models.CharField(max_length=32, blank=True, editable=False)
    offer_sdp = models.TextField(blank=True, editable=False)
    # The ICE candidates that the intercom sent before a phone answered.
    pending_candidates = models.JSONField(default=list, editable=False)

    class Meta:
        verbose_name = _("call")
        verbose_name_plural = _("calls")
        indexes = [models.Index(fields=["site", "-started_at", "-id"], name="call_log_history")]
        constraints = [
            # Its partial index also serves every query for calls in progress.
            models.UniqueConstraint(
                fields=["site", "intercom"],
                condition=models.Q(ended_at=None),
                name="call_log_one_in_progress_per_intercom",
            ),
            models.CheckConstraint(
                condition=models.Q(state="ringing", ended_at=None, outcome=None)
                | models.Q(state="active", ended_at=None, answered_by__isnull=False)
                | models.Q(state="ended", ended_at__isnull=False, outcome__isnull=False),
                name="call_log_fields_match_state",
            ),
        ]

    def __str__(self) -> str:
        return self.intercom.name
