from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from django import forms
from django.core.validators import MaxValueValidator, MinValueValidator
from django.utils.translation import gettext_lazy as _

from lintel.core.fields import MAX_YEAR, MIN_YEAR
from lintel.sites.admin_base.widgets import NativeDateInput


class DayField(forms.DateField):
    default_validators = [
        MinValueValidator(date(MIN_YEAR, 1, 1)),
        MaxValueValidator(date(MAX_YEAR, 12, 31)),
    ]
    widget = NativeDateInput


class ExportForm(forms.Form):
    first_day = DayField(label=_("First day"))
    last_day = DayField(label=_("Last day"))

    def clean(self) -> None:
        if not self.errors and self.cleaned_data["last_day"] < self.cleaned_data["first_day"]:
            self.add_error("last_day", _("The last day cannot be before the first day."))

    def get_interval(self, zone: ZoneInfo) -> tuple[datetime, datetime]:
        """Return the half-open interval that covers both days in `zone`."""
        start_at = datetime.combine(self.cleaned_data["first_day"], time.min, zone)
        last_day_start = datetime.combine(self.cleaned_data["last_day"], time.min, zone)
        return start_at, last_day_start + timedelta(days=1)
