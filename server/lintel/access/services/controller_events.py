from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from lintel.access.models import AccessEvent, AccessPoint, ControllerEvent
from lintel.access.queries import lock_access_point
from lintel.access.services.door_contacts import REVIEW_DELAY
from lintel.access.services.events import record_access_event
from lintel.access.services.forced import record_forced_opening
from lintel.access.tasks import review_door_openings
from lintel.core.task_queue import enqueue_task

MERGE_WINDOW = timedelta(seconds=2)


@dataclass(frozen=True)
class ControllerReport:
    access_point_id: UUID
    kind: str
    device_event_id: str = ""
    is_replay: bool = False


@transaction.atomic
def record_controller_event(report: ControllerReport) -> None:
    """Store `report` and what follows from it. A duplicate changes nothing."""
    access_point = lock_access_point(report.access_point_id)
    if is_duplicate(access_point, report):
        return

    is_opening = report.kind == ControllerEvent.Kind.DOOR_OPENED
    event = access_point.controller_events.create(
        kind=report.kind,
        device_event_id=report.device_event_id,
        needs_review=is_opening and access_point.reports_every_unlock,
    )
    if event.needs_review:
        enqueue_task(review_door_openings, countdown=REVIEW_DELAY.total_seconds())
    elif event.kind == ControllerEvent.Kind.FORCED:
        record_forced_opening(access_point, event.received_at)
    elif event.kind == ControllerEvent.Kind.DENIED:
        record_access_event(
            AccessEvent(
                site_id=access_point.site_id,
                access_point=access_point,
                kind=AccessEvent.Kind.DENIED,
                result=AccessEvent.Result.FAILED,
                at=event.received_at,
            )
        )


def is_duplicate(access_point: AccessPoint, report: ControllerReport) -> bool:
    events = access_point.controller_events.filter(device_event_id=report.device_event_id)
    if not report.device_event_id:
        events = events.filter(kind=report.kind, received_at__gt=timezone.now() - MERGE_WINDOW)
    return events.exists()
