from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateTimeRangeField, RangeOperators
from django.db import models
from django.utils.translation import gettext_lazy as _

from lintel.core.collations import NATURAL_COLLATION
from lintel.sites.models import SiteScopedModel


class ParkingSpace(SiteScopedModel):
    label = models.CharField(_("label"), max_length=20, db_collation=NATURAL_COLLATION)
    active = models.BooleanField(_("active"), default=True)

    class Meta:
        verbose_name = _("parking space")
        verbose_name_plural = _("parking spaces")
        constraints = [
            models.UniqueConstraint(fields=["site", "label"], name="parking_space_label_unique"),
        ]

    def __str__(self) -> str:
        return self.label


class HalfOpenInterval(models.Func):
    function = "TSTZRANGE"
    output_field = DateTimeRangeField()


class ParkingAssignment(SiteScopedModel):
    space = models.ForeignKey(ParkingSpace, models.PROTECT, related_name="assignments")
    visit = models.OneToOneField("visits.Visit", models.CASCADE, related_name="+")
    start_at = models.DateTimeField()
    end_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(fields=["site", "end_at"], name="parking_assignment_end")]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(end_at__gt=models.F("start_at")),
                name="parking_assignment_ends_after_start",
            ),
            ExclusionConstraint(
                name="parking_assignment_no_overlap",
                expressions=[
                    ("space", RangeOperators.EQUAL),
                    (HalfOpenInterval("start_at", "end_at"), RangeOperators.OVERLAPS),
                ],
            ),
        ]

    def __str__(self) -> str:
        return f"{self.space_id} [{self.start_at}, {self.end_at})"
