"""Entry and exit. Two guards may record the same movement; the second changes nothing."""

from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from django.db import transaction

from lintel.access.models import AccessEvent
from lintel.access.services.access_points import find_linked_access_point
from lintel.access.services.events import record_access_event
from lintel.accounts.models import StaffUser
from lintel.visits.models import Visit
from lintel.visits.services.deny_list import DenyListOverride, enforce_deny_list
from lintel.visits.services.parking import release_parking_space
from lintel.visits.services.storage import lock_visit, require_state, save_visit


@dataclass(frozen=True)
class Movement:
    event_id: UUID
    at: datetime
    recorded_by: StaffUser
    sent_by: StaffUser


@transaction.atomic
def mark_entry(
    visit_id: UUID, movement: Movement, deny_list_override: DenyListOverride | None = None
) -> Visit:
    visit = lock_visit(visit_id, movement.sent_by.get_site())
    precedes_exit = visit.left_at is not None and movement.at < visit.left_at
    if visit.state == Visit.State.INSIDE or precedes_exit:
        return visit
    require_state(visit, Visit.State.EXPECTED)
    enforce_deny_list(visit, deny_list_override)

    visit.state = Visit.State.INSIDE
    visit.entered_at = movement.at
    visit.is_entry_mail_pending = True
    save_visit(visit)
    record_movement(visit, AccessEvent.Kind.VISITOR_ENTRY, movement)
    return visit


@transaction.atomic
def mark_exit(visit_id: UUID, movement: Movement) -> Visit:
    visit = lock_visit(visit_id, movement.sent_by.get_site())
    if visit.state == Visit.State.LEFT:
        return visit
    require_state(visit, Visit.State.INSIDE)

    # A queued exit can be older than the entry that another phone recorded.
    if visit.entered_at is not None and movement.at < visit.entered_at:
        movement = replace(movement, at=visit.entered_at)
    visit.state = Visit.State.LEFT
    visit.left_at = movement.at
    release_parking_space(visit)
    save_visit(visit)
    record_movement(visit, AccessEvent.Kind.VISITOR_EXIT, movement)
    return visit


def record_movement(visit: Visit, kind: AccessEvent.Kind, movement: Movement) -> None:
    site = movement.sent_by.get_site()
    record_access_event(
        AccessEvent(
            id=movement.event_id,
            site=site,
            access_point=find_linked_access_point(site, needs_parking=visit.needs_parking),
            kind=kind,
            actor=movement.recorded_by,
            sent_by=movement.sent_by,
            visit=visit,
            at=movement.at,
        )
    )
