from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Coalesce
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from lintel.accounts.models import StaffUser
from lintel.core.lengths import MAX_NAME_LENGTH
from lintel.sites.models import SiteScopedModel
from lintel.units.models import Unit


class Package(SiteScopedModel):
    class State(models.TextChoices):
        RECEIVED = "received", _("Received")
        DELIVERED = "delivered", _("Delivered")

    unit = models.ForeignKey(Unit, models.PROTECT, related_name="packages", verbose_name=_("unit"))
    carrier = models.CharField(_("carrier"), max_length=60, blank=True)
    description = models.CharField(_("description"), max_length=200, blank=True)
    storage_location = models.CharField(_("storage location"), max_length=60, blank=True)
    tracking_number = models.CharField(_("tracking number"), max_length=64, blank=True)
    photo = models.FileField(max_length=200, blank=True, editable=False)
    thumbnail = models.FileField(max_length=200, blank=True, editable=False)
    state = models.CharField(_("state"), max_length=12, choices=State, default=State.RECEIVED)

    received_at = models.DateTimeField(_("received"), default=timezone.now)
    handled_by = models.ForeignKey(
        StaffUser, models.PROTECT, related_name="+", verbose_name=_("registered by")
    )
    sent_by = models.ForeignKey(
        StaffUser, models.PROTECT, related_name="+", verbose_name=_("sent by")
    )
    created_at = models.DateTimeField(_("reached the server"), auto_now_add=True)

    delivered_at = models.DateTimeField(_("handed over"), null=True)
    received_by = models.CharField(_("collected by"), max_length=MAX_NAME_LENGTH, blank=True)
    delivered_by = models.ForeignKey(
        StaffUser, models.PROTECT, null=True, related_name="+", verbose_name=_("handed over by")
    )
    hand_over_sent_by = models.ForeignKey(
        StaffUser, models.PROTECT, null=True, related_name="+", editable=False
    )
    hand_over_stored_at = models.DateTimeField(null=True, editable=False)

    reminded_at = models.DateTimeField(null=True, editable=False)
    updated_at = models.DateTimeField(auto_now=True)
    search_text = models.TextField(editable=False)
    state_changed_at = models.GeneratedField(
        expression=Coalesce("delivered_at", "received_at"),
        output_field=models.DateTimeField(),
        db_persist=True,
    )

    class Meta:
        verbose_name = _("package")
        verbose_name_plural = _("packages")
        indexes = [
            models.Index(fields=["site", "-received_at", "-id"], name="package_by_arrival"),
            models.Index(fields=["site", "-state_changed_at", "-id"], name="package_by_site"),
            models.Index(fields=["unit", "-state_changed_at", "-id"], name="package_by_unit"),
            models.Index(
                fields=["site", "-state_changed_at", "-id"],
                condition=Q(state="received"),
                name="package_pending",
            ),
            GinIndex(fields=["search_text"], opclasses=["gin_trgm_ops"], name="package_search"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(state="received", delivered_at__isnull=True)
                | Q(state="delivered", delivered_at__isnull=False),
                name="package_state_valid",
            ),
            models.CheckConstraint(
                condition=Q(delivered_at__gte=F("received_at")),
                name="package_delivered_after_received",
            ),
        ]

    def __str__(self) -> str:
        return self.description or self.carrier or str(_("package"))
