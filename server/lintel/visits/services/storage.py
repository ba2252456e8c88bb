"""Loading, validating and saving a visit, shared by every write."""

from uuid import UUID

from rest_framework.exceptions import ValidationError

from lintel.core.errors import InvalidTransitionError
from lintel.core.locks import lock_row
from lintel.core.search import build_search_text
from lintel.core.serializers import serialize_row
from lintel.realtime.publishing import publish_event
from lintel.sites.models import Site
from lintel.visits.models import MAX_VISIT_DURATION, Visit
from lintel.visits.plates import MAX_PLATE_LENGTH, MIN_PLATE_LENGTH, is_valid_plate, normalize_plate
from lintel.visits.queries import select_visits
from lintel.visits.serializers import VisitSerializer


def lock_visit(visit_id: UUID, site: Site) -> Visit:
    # Locking through a join can return a stale joined row after a wait, so the lock stands alone.
    lock_row(Visit, id=visit_id, site=site)
    return select_visits().get(id=visit_id)


def require_state(visit: Visit, *expected_states: Visit.State) -> None:
    if visit.state not in expected_states:
        raise InvalidTransitionError(
            expected_state="' or '".join(expected_states), actual_state=visit.state
        )


def validate_visit(visit: Visit) -> None:
    errors = {}
    if visit.end_at <= visit.start_at:
        errors["end_at"] = "endAt must be after startAt."
    elif visit.end_at - visit.start_at > MAX_VISIT_DURATION:
        errors["end_at"] = "endAt must be at most 24 hours after startAt."
    if (visit.needs_parking or visit.plate) and not is_valid_plate(visit.plate):
        errors["plate"] = (
            f"plate must have {MIN_PLATE_LENGTH} to {MAX_PLATE_LENGTH} letters and digits."
        )
    if errors:
        raise ValidationError(errors)


def save_visit(visit: Visit) -> None:
    """Update the derived columns, save `visit` and publish it on commit."""
    visit.plate_norm = normalize_plate(visit.plate)
    visit.search_text = build_search_text(visit.visitor_name, visit.plate_norm)
    visit.save()
    publish_event(visit.site_id, "visit_updated", serialize_row(VisitSerializer, visit))
