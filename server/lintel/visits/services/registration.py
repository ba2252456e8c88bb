from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from lintel.sites.models import Site
from lintel.visits.models import Visit
from lintel.visits.pass_codes import allocate_pass_code
from lintel.visits.services.deny_list import DenyListOverride, enforce_deny_list
from lintel.visits.services.parking import release_parking_space, update_parking
from lintel.visits.services.storage import lock_visit, require_state, save_visit, validate_visit

# A visit that starts within this time of its registration is a walk-in.
WALKIN_TOLERANCE = timedelta(minutes=5)
PARKING_FIELDS = {"needs_parking", "start_at", "end_at"}


@transaction.atomic
def create_visit(
    visit: Visit,
    *,
    accepted_parking_issue: str | None = None,
    deny_list_override: DenyListOverride | None = None,
) -> Visit:
    """Validate and store the unsaved `visit`, with its parking assignment.

    Raises ValidationError, DenyListMatchError or ParkingConflictError, and then stores nothing.
    """
    validate_visit(visit)
    # Residents must not learn who is on the deny list, so their invitations are checked at entry.
    if visit.created_by_id is not None:
        enforce_deny_list(visit, deny_list_override)
    if not visit.kind:
        starts_later = visit.start_at > visit.registered_at + WALKIN_TOLERANCE
        visit.kind = Visit.Kind.INVITATION if starts_later else Visit.Kind.WALKIN
    if visit.kind == Visit.Kind.INVITATION:
        visit.pass_code = allocate_pass_code(visit.site_id)
    update_parking(visit, accepted_parking_issue)
    save_visit(visit)
    return visit


@transaction.atomic
def update_visit(
    visit_id: UUID,
    changes: dict[str, Any],
    *,
    site: Site,
    accepted_parking_issue: str | None = None,
    deny_list_override: DenyListOverride | None = None,
) -> Visit:
    """Apply `changes`. PARKING_FIELDS can change only until the visitor leaves."""
    visit = lock_visit(visit_id, site)
    require_state(visit, Visit.State.EXPECTED, Visit.State.INSIDE, Visit.State.LEFT)

    changed_fields = {name for name, value in changes.items() if getattr(visit, name) != value}
    for name in changed_fields:
        setattr(visit, name, changes[name])
    validate_visit(visit)
    enforce_deny_list(visit, deny_list_override)

    if visit.end_at > timezone.now():
        visit.is_overstay_alerted = False
    if changed_fields & PARKING_FIELDS:
        require_state(visit, Visit.State.EXPECTED, Visit.State.INSIDE)
        update_parking(visit, accepted_parking_issue)
    save_visit(visit)
    return visit


@transaction.atomic
def retry_parking(visit_id: UUID, *, site: Site) -> Visit:
    visit = lock_visit(visit_id, site)
    require_state(visit, Visit.State.EXPECTED, Visit.State.INSIDE)
    if visit.needs_parking and visit.parking_space is None:
        update_parking(visit, accepted_parking_issue=None)
        save_visit(visit)
    return visit


@transaction.atomic
def cancel_visit(visit_id: UUID, *, site: Site) -> None:
    visit = lock_visit(visit_id, site)
    if visit.state == Visit.State.CANCELLED:
        return
    require_state(visit, Visit.State.EXPECTED)
    visit.state = Visit.State.CANCELLED
    release_parking_space(visit)
    save_visit(visit)
