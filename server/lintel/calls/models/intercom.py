import secrets

from django.db import models
from django.utils.translation import gettext_lazy as _

from lintel.access.models import AccessPoint
from lintel.alerts.models import SubjectType
from lintel.cameras.models import Camera
from lintel.devices.fields import EncryptedTextField
from lintel.devices.models import TokenDevice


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
