from django.db import models
from django.utils import timezone

from lintel.access.models.access_point import AccessPoint


class ControllerEvent(models.Model):
    """An event that a controller reported, kept to detect duplicates and forced openings."""

    class Kind(models.TextChoices):
        DENIED = "denied"
        FORCED = "forced"
        UNLOCK = "unlock"
        EXIT_REQUEST = "exit_request"
        DOOR_OPENED = "door_opened"
        DOOR_CLOSED = "door_closed"

    access_point = models.ForeignKey(
        AccessPoint, models.CASCADE, related_name="controller_events", db_index=False
    )
    kind = models.CharField(max_length=16, choices=Kind)
    device_event_id = models.CharField(max_length=120, blank=True)
    received_at = models.DateTimeField(default=timezone.now, db_index=True)
    # Set on a DOOR_OPENED event until it is classified as authorized or forced.
    needs_review = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                fields=["access_point", "kind", "received_at"], name="controller_event_recent"
            ),
            models.Index(
                fields=["received_at"],
                condition=models.Q(needs_review=True),
                name="controller_event_unreviewed",
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["access_point", "device_event_id"],
                condition=~models.Q(device_event_id=""),
                name="controller_event_id_unique",
            ),
        ]

    def __str__(self) -> str:
        return self.kind
