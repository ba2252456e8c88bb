from django.db import models
from django.utils.translation import gettext_lazy as _

from lintel.accounts.models import StaffUser
from lintel.core.collations import NATURAL_COLLATION
from lintel.sites.models import SiteScopedModel


class AccessPoint(SiteScopedModel):
    class Type(models.TextChoices):
        DOOR = "door", _("Door")
        BARRIER = "barrier", _("Barrier")

    name = models.CharField(_("name"), max_length=80, db_collation=NATURAL_COLLATION)
    type = models.CharField(_("type"), max_length=8, choices=Type, default=Type.DOOR)
    online = models.BooleanField(_("online"), default=True)
    is_default = models.BooleanField(_("visitors use it by default"), default=False)

    class Meta:
        verbose_name = _("door")
        verbose_name_plural = _("doors")
        constraints = [
            models.UniqueConstraint(
                fields=["site", "type"],
                condition=models.Q(is_default=True),
                name="access_point_one_default_per_type",
            ),
        ]

    def __str__(self) -> str:
        return self.name


class AccessEvent(SiteScopedModel):
    class Kind(models.TextChoices):
        REMOTE_OPEN = "remote_open", _("Opened from the app")
        VISITOR_ENTRY = "visitor_entry", _("Visitor entered")
        VISITOR_EXIT = "visitor_exit", _("Visitor left")
        DENIED = "denied", _("Access denied")
        FORCED = "forced", _("Door forced open")

    class Result(models.TextChoices):
        OK = "ok", _("OK")
        FAILED = "failed", _("Failed")

    # Null for a visitor's movement at a site without a default door.
    access_point = models.ForeignKey(
        AccessPoint, models.PROTECT, null=True, related_name="events", verbose_name=_("door")
    )
    kind = models.CharField(_("event"), max_length=16, choices=Kind)
    result = models.CharField(_("result"), max_length=8, choices=Result, default=Result.OK)
    actor = models.ForeignKey(
        StaffUser, models.PROTECT, null=True, related_name="+", verbose_name=_("staff member")
    )
    sent_by = models.ForeignKey(
        StaffUser, models.PROTECT, null=True, related_name="+", verbose_name=_("sent by")
    )
    visit = models.ForeignKey(
        "visits.Visit", models.PROTECT, null=True, related_name="events", verbose_name=_("visit")
    )
    at = models.DateTimeField(_("time"))
    created_at = models.DateTimeField(_("reached the server"), auto_now_add=True)

    class Meta:
        verbose_name = _("access event")
        verbose_name_plural = _("access events")
        indexes = [models.Index(fields=["site", "-at", "-id"], name="access_event_feed")]

    def __str__(self) -> str:
        return self.get_kind_display()
