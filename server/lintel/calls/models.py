import secrets
from datetime import timedelta
from typing import Any, Self

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from lintel.access.models import AccessPoint
from lintel.accounts.models import StaffUser
from lintel.alerts.models import SubjectType
from lintel.cameras.models import Camera
from lintel.devices.fields import EncryptedTextField
from lintel.devices.models import TokenDevice
from lintel.sites.models import SiteScopedModel

RING_TIMEOUT = timedelta(seconds=30)
HEARTBEAT_INTERVAL_SECONDS = 5
CONNECTION_TIMEOUT = timedelta(seconds=20)


def generate_sip_username() -> str:
    """Return 12 random digits. Many intercoms accept only a numeric user name."""
    return str(10**11 + secrets.randbelow(9 * 10**11))


class Intercom(TokenDevice):
    class Protocol(models.TextChoices):
        SIP = "sip", _("SIP")
        WEBSOCKET = "websocket", _("Lintel WebSocket protocol")

    subject_type = SubjectType.INTERCOM

    protocol = models.CharField(
        _("connects by"), max_length=16, choices=Protocol, default=Protocol.SIP
    )
    access_point = models.ForeignKey(
        AccessPoint,
        models.SET_NULL,
        null=True,
        blank=True,
        related_name="+",
        verbose_name=_("door that it opens"),
    )
    camera = models.ForeignKey(
        Camera,
        models.SET_NULL,
        null=True,
        blank=True,
        related_name="+",
        verbose_name=_("camera shown while it rings"),
    )
    has_display = models.BooleanField(_("has a screen that shows staff"), default=False)
    sip_username = models.CharField(
        _("SIP user name"),
        max_length=12,
        unique=True,
        default=generate_sip_username,
        editable=False,
    )
    sip_ha1 = EncryptedTextField(blank=True, editable=False)

    class Meta:
        verbose_name = _("intercom")
        verbose_name_plural = _("intercoms")

    @property
    def secret_hash(self) -> str:
        """The hash of the SIP password or token of `protocol`. Empty until one is issued."""
        return self.sip_ha1 if self.protocol == self.Protocol.SIP else self.token_hash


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


class ConnectionQuerySet(models.QuerySet[Any]):
    def filter_live(self) -> Self:
        return self.filter(renewed_at__gt=timezone.now() - CONNECTION_TIMEOUT)


class Connection(models.Model):
    """A lease on an open socket. Its process renews it every HEARTBEAT_INTERVAL_SECONDS."""

    renewed_at = models.DateTimeField(default=timezone.now)

    objects = ConnectionQuerySet.as_manager()

    class Meta:
        abstract = True


class PhoneConnection(Connection):
    sid = models.CharField(primary_key=True, max_length=32)
    user = models.ForeignKey(StaffUser, models.CASCADE, related_name="+")

    def __str__(self) -> str:
        return self.sid


class IntercomConnection(Connection):
    channel_name = models.CharField(primary_key=True, max_length=100)
    intercom = models.OneToOneField(Intercom, models.CASCADE, related_name="+")

    def __str__(self) -> str:
        return self.channel_name
