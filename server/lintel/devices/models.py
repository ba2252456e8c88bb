from typing import ClassVar

from django.db import models
from django.utils.translation import gettext_lazy as _

from lintel.alerts.models import SubjectType
from lintel.core.collations import NATURAL_COLLATION
from lintel.sites.models import SiteScopedModel


class Device(SiteScopedModel):
    """Base of access points, cameras and intercoms. record_health() writes its health fields."""

    # The `subject_type` of this model's device incidents.
    subject_type: ClassVar[SubjectType]

    name = models.CharField(_("name"), max_length=80, db_collation=NATURAL_COLLATION)
    active = models.BooleanField(_("active"), default=True)
    online = models.BooleanField(_("online"), default=True, editable=False)
    offline_since = models.DateTimeField(_("offline since"), null=True, editable=False)
    credentials_rejected = models.BooleanField(
        _("password rejected"), default=False, editable=False
    )
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.name


class TokenDevice(Device):
    """A device that authenticates to the server with a token. See lintel.devices.tokens."""

    token_hash = models.CharField(max_length=64, blank=True, editable=False, db_index=True)

    class Meta:
        abstract = True
