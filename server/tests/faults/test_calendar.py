"""America/Santiago changes its offset at midnight.

On 2027-04-03, 23:00 to 24:00 occurs twice. On 2027-09-05, 00:00 to 01:00 does not occur.
"""

from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from lintel.visits.tests.factories import ParkingSpaceFactory
from tests.faults.clients import list_values
from tests.support.bodies import build_visit_body

DAY_STARTS = {
    "ordinary midnight": "2027-03-11T03:00:00Z",
    "after the repeated hour": "2027-04-04T04:00:00Z",
    "skipped midnight": "2027-09-05T04:00:00Z",
}
OFFSET_CHANGES = {"clocks go back": "2027-04-04T03:00:00Z"}


def parametrize_instant(instants):
    return pytest.mark.parametrize("instant", list(instants.values()), ids=list(instants))


@pytest.fixture(autouse=True)
def cross_instant(time_machine, instant):
    """Start one minute before `instant`, and return a function that moves one minute past it."""
    time_machine.move_to(datetime.fromisoformat(instant) - timedelta(minutes=1), tick=False)
    return lambda: time_machine.shift(timedelta(minutes=2))


@pytest.fixture
def post_visit(staff_client, unit):
    return lambda **fields: staff_client.post("/visits", build_visit_body(unit) | fields).json()


@pytest.fixture
def visit_path(post_visit):
    """A visit that ends 30 seconds before `instant`."""
    end_at = timezone.now() + timedelta(seconds=30)
    return f"/visits/{post_visit(startAt=end_at - timedelta(hours=1), endAt=end_at)['id']}"


@parametrize_instant(DAY_STARTS)
def test_finished_visit_leaves_list_when_day_ends(staff_client, visit_path, cross_instant):
    staff_client.post(f"{visit_path}/entry")
    staff_client.post(f"{visit_path}/exit")
    assert list_values(staff_client, "/visits", "state") == ["left"]

    cross_instant()

    assert list_values(staff_client, "/visits", "state") == []


@parametrize_instant(OFFSET_CHANGES)
def test_finished_visit_stays_listed_in_repeated_hour(staff_client, visit_path, cross_instant):
    staff_client.post(f"{visit_path}/entry")
    staff_client.post(f"{visit_path}/exit")

    cross_instant()

    assert list_values(staff_client, "/visits", "state") == ["left"]


@parametrize_instant(DAY_STARTS | OFFSET_CHANGES)
def test_visitor_inside_stays_listed(staff_client, visit_path, cross_instant):
    staff_client.post(f"{visit_path}/entry")

    cross_instant()

    assert list_values(staff_client, "/visits", "state") == ["inside"]


@parametrize_instant(DAY_STARTS | OFFSET_CHANGES)
def test_replayed_entry_is_logged_once(staff_client, visit_path, cross_instant):
    entry = {"eventId": uuid4(), "at": timezone.now()}
    staff_client.post(f"{visit_path}/entry", entry)

    cross_instant()

    assert staff_client.post(f"{visit_path}/entry", entry).status_code == 200
    assert len(staff_client.get("/access-events").json()["results"]) == 1


@parametrize_instant(DAY_STARTS | OFFSET_CHANGES)
def test_parking_space_is_not_assigned_twice(site, post_visit, cross_instant):
    ParkingSpaceFactory(site=site)
    post_visit(needsParking=True, plate="AB1234")

    cross_instant()

    assert post_visit(needsParking=True, plate="CD5678")["parkingIssue"] == "no_space"


@parametrize_instant(DAY_STARTS | OFFSET_CHANGES)
def test_expired_door_command_is_not_sent(staff_client, controller, open_path, cross_instant):
    command = {"expiresAt": timezone.now() + timedelta(seconds=8)}

    cross_instant()

    assert staff_client.post(open_path, command).json()["result"] == "failed"
    assert controller.requests == []
