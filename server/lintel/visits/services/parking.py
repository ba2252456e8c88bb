"""Parking assignment. Each function runs inside the caller's transaction, which saves the visit."""

from django.conf import settings
from django.db import DatabaseError, connection
from django.utils import timezone

from lintel.core.errors import ConflictError
from lintel.core.locks import lock_row
from lintel.sites.models import Site
from lintel.visits.models import ParkingAssignment, ParkingIssue, ParkingSpace, Visit


class ParkingConflictError(ConflictError):
    default_code = "parking_conflict"

    def __init__(self, parking_issue: ParkingIssue) -> None:
        super().__init__(
            f"No parking space was assigned: {parking_issue}.", parking_issue=parking_issue.value
        )


def update_parking(visit: Visit, accepted_parking_issue: str | None) -> None:
    """Make the assignment match the visit's `needs_parking` and times.

    With `accepted_parking_issue`, stores that issue and attempts no assignment.
    Raises ParkingConflictError if the attempt fails.
    """
    visit.parking_issue = ParkingIssue.NONE
    if not visit.needs_parking:
        release_parking_space(visit)
    elif accepted_parking_issue:
        release_parking_space(visit)
        visit.parking_issue = accepted_parking_issue
    else:
        assign_parking_space(visit)


def assign_parking_space(visit: Visit) -> None:
    if visit.end_at <= timezone.now():
        raise ParkingConflictError(ParkingIssue.TIME_MISMATCH)

    previous_space = visit.parking_space
    try:
        lock_site_parking(visit)
        release_parking_space(visit)
        space = choose_free_space(visit, preferred_space=previous_space)
        ParkingAssignment.objects.create(
            site_id=visit.site_id,
            space=space,
            visit_id=visit.id,
            start_at=visit.start_at,
            end_at=visit.end_at,
        )
    except DatabaseError as error:
        raise ParkingConflictError(ParkingIssue.UNCONFIRMED) from error
    visit.parking_space = space


def release_parking_space(visit: Visit) -> None:
    if visit.parking_space_id is not None:
        ParkingAssignment.objects.filter(visit_id=visit.id).delete()
        visit.parking_space = None


def lock_site_parking(visit: Visit) -> None:
    """Serialize the site's assignments. The exclusion constraint alone causes deadlocks."""
    lock_timeout = f"{settings.PARKING_LOCK_TIMEOUT_MS}ms"
    with connection.cursor() as cursor:
        cursor.execute("SELECT set_config('lock_timeout', %s, true)", [lock_timeout])
    lock_row(Site, id=visit.site_id)


def choose_free_space(visit: Visit, *, preferred_space: ParkingSpace | None) -> ParkingSpace:
    overlapping_assignments = ParkingAssignment.objects.filter(
        site_id=visit.site_id, start_at__lt=visit.end_at, end_at__gt=visit.start_at
    )
    free_spaces = ParkingSpace.objects.filter(site_id=visit.site_id, active=True).exclude(
        id__in=overlapping_assignments.values("space_id")
    )
    if preferred_space is not None and free_spaces.contains(preferred_space):
        return preferred_space
    first_space = free_spaces.order_by("label").first()
    if first_space is None:
        raise ParkingConflictError(ParkingIssue.NO_SPACE)
    return first_space
