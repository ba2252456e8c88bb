"""Derives FORCED from a door contact that opened without an unlock or exit request."""

from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from lintel.access.models import INCONCLUSIVE_REASONS, AccessEvent, ControllerEvent
from lintel.access.queries import lock_access_point
from lintel.access.services.forced import record_forced_opening

# A controller reports each event in its own request, so an opening can arrive before its cause.
REVIEW_DELAY = timedelta(seconds=2)
# Exceeds the longest pulse_seconds plus the time that an open command can take.
UNLOCK_WINDOW = timedelta(seconds=40)
CONTACT_BOUNCE_WINDOW = timedelta(seconds=2)

UNLOCK_KINDS = [ControllerEvent.Kind.UNLOCK, ControllerEvent.Kind.EXIT_REQUEST]
# The failure_reason of an open command that did, or may have, unlocked the door.
POSSIBLY_OPENED_REASONS = ["", *INCONCLUSIVE_REASONS]


def review_door_openings() -> None:
    cutoff = timezone.now() - REVIEW_DELAY
    for opening in ControllerEvent.objects.filter(needs_review=True, received_at__lte=cutoff):
        review_door_opening(opening)


@transaction.atomic
def review_door_opening(opening: ControllerEvent) -> None:
    access_point = lock_access_point(opening.access_point_id)
    unreviewed = ControllerEvent.objects.filter(id=opening.id, needs_review=True)
    is_claimed = unreviewed.update(needs_review=False) == 1
    if is_claimed and not is_authorized_opening(opening):
        record_forced_opening(access_point, opening.received_at)


def is_authorized_opening(opening: ControllerEvent) -> bool:
    opened_at = opening.received_at
    unlock_period = (opened_at - UNLOCK_WINDOW, opened_at + REVIEW_DELAY)
    controller_events = ControllerEvent.objects.filter(access_point_id=opening.access_point_id)
    unlocks = controller_events.filter(kind__in=UNLOCK_KINDS, received_at__range=unlock_period)
    bounces = controller_events.filter(
        kind=ControllerEvent.Kind.DOOR_CLOSED,
        received_at__range=(opened_at - CONTACT_BOUNCE_WINDOW, opened_at),
    )
    open_commands = AccessEvent.objects.filter(
        access_point_id=opening.access_point_id,
        kind=AccessEvent.Kind.REMOTE_OPEN,
        at__range=unlock_period,
        failure_reason__in=POSSIBLY_OPENED_REASONS,
    )
    return unlocks.exists() or open_commands.exists() or bounces.exists()
