from datetime import UTC, datetime, timedelta

from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Case, F, Q, Value, When
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from lintel.accounts.models import StaffUser
from lintel.core.lengths import (
    MAX_DOCUMENT_LENGTH,
    MAX_NAME_LENGTH,
    MAX_REASON_LENGTH,
    MAX_TYPED_PLATE_LENGTH,
)
from lintel.sites.models import SiteScopedModel
from lintel.units.models import Unit
from lintel.visits.models.parking import ParkingSpace

MAX_VISIT_DURATION = timedelta(hours=24)
PASS_CODE_LENGTH = 6
UNBOUNDED_TIME = datetime(9000, 1, 1, tzinfo=UTC)


class ParkingIssue(models.TextChoices):
    NONE = "none", _("None")
    NO_SPACE = "no_space", _("No free space")
    TIME_MISMATCH = "time_mismatch", _("Times do not fit")
    UNCONFIRMED = "unconfirmed", _("Unconfirmed")


class Visit(SiteScopedModel):
    class Kind(models.TextChoices):
        WALKIN = "walkin", _("Walk-in")
        INVITATION = "invitation", _("Invitation")

    class State(models.TextChoices):
        EXPECTED = "expected", _("Expected")
        INSIDE = "inside", _("Inside")
        LEFT = "left", _("Left")
        CANCELLED = "cancelled", _("Cancelled")

    kind = models.CharField(_("kind"), max_length=12, choices=Kind)
    visitor_name = models.CharField(_("visitor"), max_length=MAX_NAME_LENGTH)
    document = models.CharField(_("ID document"), max_length=MAX_DOCUMENT_LENGTH, blank=True)
    unit = models.ForeignKey(
        Unit, models.PROTECT, related_name="visits", db_index=False, verbose_name=_("unit")
    )
    reason = models.CharField(_("reason"), max_length=MAX_REASON_LENGTH, blank=True)
    # Empty for a walk-in.
    pass_code = models.CharField(_("pass code"), max_length=PASS_CODE_LENGTH, blank=True)

    start_at = models.DateTimeField(_("from"))
    end_at = models.DateTimeField(_("until"))
    state = models.CharField(_("state"), max_length=12, choices=State, default=State.EXPECTED)
    entered_at = models.DateTimeField(_("entry time"), null=True)
    left_at = models.DateTimeField(_("exit time"), null=True)
    is_entry_mail_pending = models.BooleanField(default=False, editable=False)
    is_overstay_alerted = models.BooleanField(default=False, editable=False)

    needs_parking = models.BooleanField(_("needs parking"), default=False)
    plate = models.CharField(_("plate as typed"), max_length=MAX_TYPED_PLATE_LENGTH, blank=True)
    plate_norm = models.CharField(_("licence plate"), max_length=10, blank=True)
    parking_space = models.ForeignKey(
        ParkingSpace, models.PROTECT, null=True, related_name="+", verbose_name=_("parking space")
    )
    parking_issue = models.CharField(
        _("parking problem"), max_length=16, choices=ParkingIssue, default=ParkingIssue.NONE
    )

    # Both are null for an invitation that a resident created.
    created_by = models.ForeignKey(
        StaffUser, models.PROTECT, null=True, related_name="+", verbose_name=_("registered by")
    )
    sent_by = models.ForeignKey(
        StaffUser, models.PROTECT, null=True, related_name="+", verbose_name=_("sent by")
    )
    registered_at = models.DateTimeField(_("registered"), default=timezone.now)
    created_at = models.DateTimeField(_("reached the server"), auto_now_add=True)
    updated_at = models.DateTimeField(auto_now=True)

    search_text = models.TextField(editable=False)
    # Descending, this puts current visits before history, so one index serves list and search.
    current_until = models.GeneratedField(
        expression=Case(When(state="inside", then=Value(UNBOUNDED_TIME)), default=F("end_at")),
        output_field=models.DateTimeField(),
        db_persist=True,
    )

    class Meta:
        verbose_name = _("visit")
        verbose_name_plural = _("visits")
        indexes = [
            models.Index(fields=["site", "-current_until", "-id"], name="visit_current_first"),
            models.Index(fields=["site", "-start_at", "-id"], name="visit_newest_first"),
            GinIndex(fields=["search_text"], opclasses=["gin_trgm_ops"], name="visit_search"),
            models.Index(fields=["unit", "-current_until"], name="visit_of_unit"),
            models.Index(fields=["end_at"], condition=Q(state="inside"), name="visit_inside"),
            models.Index(
                fields=["id"],
                condition=Q(is_entry_mail_pending=True),
                name="visit_entry_mail_pending",
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(
                    end_at__gt=F("start_at"), end_at__lte=F("start_at") + MAX_VISIT_DURATION
                ),
                name="visit_duration_valid",
            ),
            models.CheckConstraint(
                condition=Q(state__in=["expected", "inside"])
                | Q(state__in=["left", "cancelled"], parking_space=None),
                name="visit_state_valid",
            ),
            models.UniqueConstraint(
                fields=["site", "pass_code"],
                condition=~Q(pass_code=""),
                name="visit_pass_code_unique",
            ),
        ]

    def __str__(self) -> str:
        return self.visitor_name
