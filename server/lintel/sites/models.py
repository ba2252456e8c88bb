import uuid
from datetime import datetime, time
from zoneinfo import ZoneInfo

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils.translation import gettext_lazy as _

from lintel.sites.validators import validate_network, validate_timezone


class Site(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    name = models.CharField(_("name"), max_length=120)
    timezone = models.CharField(_("time zone"), max_length=64, validators=[validate_timezone])
    language = models.CharField(
        _("language of mail"), max_length=8, choices=settings.LANGUAGES, default="en"
    )
    configured = models.BooleanField(_("setup finished"), default=False)
    device_networks = ArrayField(
        models.CharField(max_length=43, validators=[validate_network]),
        verbose_name=_("device networks"),
        default=list,
        blank=True,
    )
    retention_days = models.PositiveSmallIntegerField(
        _("days to keep personal data"),
        default=365,
        validators=[MinValueValidator(1), MaxValueValidator(3650)],
    )
    created_at = models.DateTimeField(_("created"), auto_now_add=True)

    class Meta:
        verbose_name = _("site")
        verbose_name_plural = _("sites")

    def __str__(self) -> str:
        return self.name

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    def get_day_start(self, instant: datetime) -> datetime:
        """Return the start of the site's calendar day that contains `instant`."""
        return datetime.combine(instant.astimezone(self.zone_info).date(), time.min, self.zone_info)


class SiteScopedModel(models.Model):
    """Base of every row that belongs to one site."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    site = models.ForeignKey(Site, models.PROTECT, related_name="+", verbose_name=_("site"))

    class Meta:
        abstract = True
