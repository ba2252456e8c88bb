from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import uuid4

import time_machine
from django.utils import timezone

from lintel.accounts.models import StaffUser
from lintel.units.models import Unit
from lintel.visits.models import ParkingSpace, Visit
from lintel.visits.services.movements import Movement, mark_entry, mark_exit
from lintel.visits.services.registration import cancel_visit, create_visit


class DemoVisit(NamedTuple):
    visitor_name: str
    unit_label: str
    reason: str
    start_offset_minutes: int
    state: Visit.State
    plate: str = ""
    document: str = ""
    parking_issue: str | None = None


DEMO_VISITS = [
    DemoVisit("Rosa Contreras", "702", "Cleaning", -10_200, Visit.State.LEFT),
    DemoVisit("Diego Paredes", "305", "Plumber", -4_400, Visit.State.LEFT, "FR-TK 62"),
    DemoVisit("Lucía Romero", "1101", "Piano lesson", -170, Visit.State.LEFT),
    DemoVisit("Priya Nair", "803", "Family visit", -150, Visit.State.INSIDE, "KJ·TR·48"),
    DemoVisit("Owen Clarke", "206", "Internet repair", -110, Visit.State.LEFT, "PX 4471"),
    DemoVisit("Mateo Díaz", "1204", "Dinner", -50, Visit.State.INSIDE, "AB-12 CD", "12.345.678-5"),
    DemoVisit("Tomás Silva", "1502", "", -5, Visit.State.EXPECTED, "GHXW21", "", "unconfirmed"),
    DemoVisit("Yuki Tanaka", "607", "Viewing", 30, Visit.State.EXPECTED),
    DemoVisit("Bruno Lima", "904", "", 45, Visit.State.CANCELLED),
    DemoVisit("Hannah Weber", "408", "Birthday", 90, Visit.State.EXPECTED, "LM 903 P"),
    DemoVisit("Amara Okoye", "1305", "Physiotherapy", 1_500, Visit.State.EXPECTED, "DT-55-RS"),
]


def seed_visits(staff_user: StaffUser) -> None:
    site = staff_user.get_site()
    ParkingSpace.objects.bulk_create(
        ParkingSpace(site=site, label=f"V{number}") for number in range(1, 7)
    )
    now = timezone.now().replace(second=0, microsecond=0)
    for demo_visit in DEMO_VISITS:
        start_at = now + timedelta(minutes=demo_visit.start_offset_minutes)
        # Parking cannot be assigned for a time that has passed.
        with time_machine.travel(min(start_at, now)):
            visit = register_visit(demo_visit, start_at, staff_user)
        advance_state(visit, demo_visit.state, staff_user)


def register_visit(demo_visit: DemoVisit, start_at: datetime, staff_user: StaffUser) -> Visit:
    site = staff_user.get_site()
    visit = Visit(
        site=site,
        visitor_name=demo_visit.visitor_name,
        document=demo_visit.document,
        unit=Unit.objects.get(site=site, label=demo_visit.unit_label),
        reason=demo_visit.reason,
        start_at=start_at,
        end_at=start_at + timedelta(hours=2),
        needs_parking=bool(demo_visit.plate),
        plate=demo_visit.plate,
        created_by=staff_user,
        sent_by=staff_user,
    )
    return create_visit(visit, accepted_parking_issue=demo_visit.parking_issue)


def advance_state(visit: Visit, state: Visit.State, staff_user: StaffUser) -> None:
    def build_movement(minutes_after_start: int) -> Movement:
        at = visit.start_at + timedelta(minutes=minutes_after_start)
        return Movement(event_id=uuid4(), at=at, recorded_by=staff_user, sent_by=staff_user)

    if state == Visit.State.CANCELLED:
        cancel_visit(visit.id, site=visit.site)
    if state in (Visit.State.INSIDE, Visit.State.LEFT):
        mark_entry(visit.id, build_movement(2))
    if state == Visit.State.LEFT:
        mark_exit(visit.id, build_movement(55))
