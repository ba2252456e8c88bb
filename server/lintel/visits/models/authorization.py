from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils.translation import gettext_lazy as _

from lintel.core.lengths import (
    MAX_DOCUMENT_LENGTH,
    MAX_NAME_LENGTH,
    MAX_REASON_LENGTH,
    MAX_TYPED_PLATE_LENGTH,
)
from lintel.sites.models import SiteScopedModel
from lintel.units.models import Unit
from lintel.visits.plates import normalize_plate, validate_plate


class Weekday(models.IntegerChoices):
    """ISO 8601 weekday numbers."""

    MONDAY = 1, _("Monday")
    TUESDAY = 2, _("Tuesday")
    WEDNESDAY = 3, _("Wednesday")
    THURSDAY = 4, _("Thursday")
    FRIDAY = 5, _("Friday")
    SATURDAY = 6, _("Saturday")
    SUNDAY = 7, _("Sunday")


class RecurringAuthorization(SiteScopedModel):
    """A pre-approved visitor. Dates are inclusive; dates and times are in the site's time zone."""

    visitor_name = models.CharField(_("visitor"), max_length=MAX_NAME_LENGTH)
    document = models.CharField(_("ID document"), max_length=MAX_DOCUMENT_LENGTH, blank=True)
    plate = models.CharField(
        _("licence plate"),
        max_length=MAX_TYPED_PLATE_LENGTH,
        blank=True,
        validators=[validate_plate],
    )
    unit = models.ForeignKey(Unit, models.CASCADE, related_name="+", verbose_name=_("unit"))
    reason = models.CharField(_("reason"), max_length=MAX_REASON_LENGTH, blank=True)

    weekdays = ArrayField(models.PositiveSmallIntegerField(choices=Weekday), verbose_name=_("days"))
    start_time = models.TimeField(
        _("from (time)"), null=True, blank=True, help_text=_("Leave both times empty for all day.")
    )
    end_time = models.TimeField(_("until (time)"), null=True, blank=True)
    valid_from = models.DateField(_("first day"))
    valid_until = models.DateField(
        _("last day"), null=True, blank=True, help_text=_("Leave empty for no end date.")
    )

    class Meta:
        verbose_name = _("regular visitor")
        verbose_name_plural = _("regular visitors")
        indexes = [models.Index(fields=["site", "visitor_name", "id"], name="authorization_name")]
        constraints = [
            models.CheckConstraint(
                condition=Q(valid_until=None) | Q(valid_until__gte=F("valid_from")),
                name="authorization_dates_valid",
                violation_error_message=_("The last day cannot be before the first day."),
            ),
            models.CheckConstraint(
                condition=Q(start_time=None, end_time=None)
                | Q(start_time__isnull=False, end_time__isnull=False, end_time__gt=F("start_time")),
                name="authorization_times_valid",
                violation_error_message=_(
                    "Enter both times, with the end after the start, or leave both empty."
                ),
            ),
        ]

    def __str__(self) -> str:
        return self.visitor_name

    @property
    def plate_norm(self) -> str:
        return normalize_plate(self.plate)
