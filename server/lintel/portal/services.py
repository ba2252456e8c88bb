from django.db import transaction

from lintel.core.locks import lock_row
from lintel.portal.queries import select_invitations
from lintel.units.models import Resident, Unit
from lintel.visits.models import Visit
from lintel.visits.services.registration import create_visit


@transaction.atomic
def create_invitation(visit: Visit, *, accepted_parking_issue: str | None) -> Visit:
    """Store the unsaved `visit`, or return its duplicate if the form was submitted twice.

    Raises ParkingConflictError, and then stores nothing.
    """
    # The lock makes the second of two concurrent submissions see the first.
    lock_row(Unit, id=visit.unit_id)
    duplicates = select_invitations().filter(
        unit_id=visit.unit_id,
        state=Visit.State.EXPECTED,
        visitor_name=visit.visitor_name,
        start_at=visit.start_at,
        current_until=visit.end_at,
        plate=visit.plate,
        reason=visit.reason,
    )
    return duplicates.first() or create_visit(visit, accepted_parking_issue=accepted_parking_issue)


def set_mail_subscription(resident: Resident, *, receives_mail: bool) -> None:
    """Update each resident of the unit with this address, because they share each message."""
    recipients = Resident.objects.filter(unit_id=resident.unit_id, email__iexact=resident.email)
    recipients.update(receives_mail=receives_mail)
    resident.receives_mail = receives_mail
