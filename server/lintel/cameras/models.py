import httpx
from django.conf import settings
from django.db import models
from django.utils.translation import gettext_lazy as _

from lintel.alerts.models import SubjectType
from lintel.cameras.validators import validate_source_url
from lintel.devices.fields import EncryptedTextField
from lintel.devices.models import Device
from lintel.devices.validators import validate_certificate


class Camera(Device):
    subject_type = SubjectType.CAMERA

    # Encrypted because some cameras take a credential in the path or the query.
    source_url = EncryptedTextField(
        _("video address"), max_length=1000, validators=[validate_source_url]
    )
    username = EncryptedTextField(_("user name"), max_length=200, blank=True)
    password = EncryptedTextField(_("password"), max_length=200, blank=True)
    certificate = models.TextField(_("certificate"), blank=True, validators=[validate_certificate])
    thumbnail = models.FileField(upload_to="camera-thumbnails", blank=True, editable=False)
    thumbnail_at = models.DateTimeField(_("latest picture"), null=True, editable=False)
    thumbnail_checksum = models.CharField(max_length=64, blank=True, editable=False)

    class Meta:
        verbose_name = _("camera")
        verbose_name_plural = _("cameras")
        indexes = [models.Index(fields=["site", "name", "id"], name="camera_list")]

    @property
    def is_relayed(self) -> bool:
        """Whether phones play through MediaMTX. A query counts as a credential."""
        url = httpx.URL(self.source_url)
        has_credentials = bool(self.username or self.password or url.userinfo or url.query)
        is_playable = url.scheme in settings.CAMERA_DIRECT_SCHEMES and not self.certificate
        return has_credentials or not is_playable
