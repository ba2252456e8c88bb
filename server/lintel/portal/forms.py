from datetime import UTC, datetime, timedelta
from typing import Any

from django import forms
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django.utils.translation import ngettext

from lintel.core.lengths import (
    MAX_EMAIL_LENGTH,
    MAX_NAME_LENGTH,
    MAX_REASON_LENGTH,
    MAX_TYPED_PLATE_LENGTH,
)
from lintel.core.validators import validate_visible_text
from lintel.units.models import Resident
from lintel.visits.models import ParkingIssue, Visit
from lintel.visits.plates import MAX_PLATE_LENGTH, MIN_PLATE_LENGTH, is_valid_plate

DURATIONS_IN_HOURS = [1, 2, 3, 4, 6, 8, 12, 24]
MAX_START_OFFSET = timedelta(days=90)


class SignInForm(forms.Form):
    email = forms.EmailField(
        label=_("Email"),
        max_length=MAX_EMAIL_LENGTH,
        widget=forms.EmailInput({"autocomplete": "email", "enterkeyhint": "send"}),
    )

    def clean_email(self) -> str:
        return str(self.cleaned_data["email"]).lower()


def list_duration_choices() -> list[tuple[int, str]]:
    return [
        (hours, ngettext("%(hours)d hour", "%(hours)d hours", hours) % {"hours": hours})
        for hours in DURATIONS_IN_HOURS
    ]


class InvitationForm(forms.Form):
    """Reads and shows `start_at` in the current time zone, which the view sets to the site's."""

    visitor_name = forms.CharField(
        label=_("Visitor's name"),
        max_length=MAX_NAME_LENGTH,
        validators=[validate_visible_text],
        widget=forms.TextInput({"autocapitalize": "words"}),
    )
    reason = forms.CharField(
        label=_("Note for the desk (optional)"), max_length=MAX_REASON_LENGTH, required=False
    )
    start_at = forms.DateTimeField(
        label=_("Arrives"),
        initial=timezone.now,
        widget=forms.DateTimeInput({"type": "datetime-local"}, format="%Y-%m-%dT%H:%M"),
    )
    duration_hours = forms.TypedChoiceField(
        label=_("Stays for up to"), choices=list_duration_choices, coerce=int, initial=4
    )
    needs_parking = forms.BooleanField(label=_("Needs parking"), required=False)
    plate = forms.CharField(
        label=_("Licence plate"),
        max_length=MAX_TYPED_PLATE_LENGTH,
        required=False,
        widget=forms.TextInput({"autocapitalize": "characters", "spellcheck": "false"}),
    )
    # TIME_MISMATCH cannot be accepted, because the pass would already be expired.
    accepted_parking_issue = forms.ChoiceField(
        choices=[(issue, issue) for issue in (ParkingIssue.NO_SPACE, ParkingIssue.UNCONFIRMED)],
        required=False,
    )

    def clean_start_at(self) -> datetime:
        start_at: datetime = self.cleaned_data["start_at"]
        if abs(start_at - timezone.now()) > MAX_START_OFFSET:
            raise forms.ValidationError(
                _("Choose a date in the next %(days)d days."),
                params={"days": MAX_START_OFFSET.days},
            )
        # In UTC, adding the duration gives elapsed time across a daylight saving change.
        return start_at.astimezone(UTC)

    def clean_plate(self) -> str:
        if not self.cleaned_data["needs_parking"]:
            return ""
        plate: str = self.cleaned_data["plate"]
        if not is_valid_plate(plate):
            raise forms.ValidationError(
                _("Enter a plate of %(min)d to %(max)d letters and digits."),
                params={"min": MIN_PLATE_LENGTH, "max": MAX_PLATE_LENGTH},
            )
        return plate

    def clean(self) -> dict[str, Any]:
        # A request for a space gets the parking service's TIME_MISMATCH warning instead.
        if not self.errors and not self.requests_space and self.end_at <= timezone.now():
            self.add_error("start_at", _("That visit would already be over. Choose a later time."))
        return self.cleaned_data

    @property
    def requests_space(self) -> bool:
        values = self.cleaned_data
        return bool(values["needs_parking"]) and not values["accepted_parking_issue"]

    @property
    def end_at(self) -> datetime:
        start_at: datetime = self.cleaned_data["start_at"]
        return start_at + timedelta(hours=self.cleaned_data["duration_hours"])

    def build_visit(self, resident: Resident) -> Visit:
        values = self.cleaned_data
        return Visit(
            site=resident.site,
            unit=resident.unit,
            kind=Visit.Kind.INVITATION,
            visitor_name=values["visitor_name"],
            reason=values["reason"],
            start_at=values["start_at"],
            end_at=self.end_at,
            needs_parking=values["needs_parking"],
            plate=values["plate"],
        )
