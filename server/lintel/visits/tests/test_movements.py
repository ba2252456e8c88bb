from uuid import uuid4

import pytest

from lintel.access.models import AccessEvent
from lintel.access.tests.factories import AccessPointFactory
from lintel.visits.tests.factories import VisitFactory


@pytest.fixture
def visit_url(site):
    return f"/visits/{VisitFactory(site=site).id}"


@pytest.fixture
def inside_visit_url(staff_client, visit_url):
    staff_client.post(f"{visit_url}/entry", {"at": "2027-03-01T14:00:00Z"})
    return visit_url


@pytest.fixture
def left_visit_url(staff_client, inside_visit_url):
    staff_client.post(f"{inside_visit_url}/exit", {"at": "2027-03-01T14:30:00Z"})
    return inside_visit_url


def list_event_kinds():
    return list(AccessEvent.objects.order_by("at").values_list("kind", flat=True))


def test_entry_moves_visit_inside(staff_client, visit_url):
    assert staff_client.post(f"{visit_url}/entry").json()["state"] == "inside"


def test_exit_moves_visit_to_left(staff_client, inside_visit_url):
    assert staff_client.post(f"{inside_visit_url}/exit").json()["state"] == "left"


def test_entry_and_exit_each_create_event(left_visit_url):
    assert list_event_kinds() == ["visitor_entry", "visitor_exit"]


def test_exit_of_expected_visit_is_invalid(staff_client, visit_url):
    assert staff_client.post(f"{visit_url}/exit").json()["code"] == "invalid_transition"


def test_entry_after_exit_is_invalid(staff_client, left_visit_url):
    assert staff_client.post(f"{left_visit_url}/entry").status_code == 409


def test_second_entry_is_ignored(staff_client, inside_visit_url):
    response = staff_client.post(f"{inside_visit_url}/entry")

    assert (response.status_code, AccessEvent.objects.count()) == (200, 1)


def test_second_exit_is_ignored(staff_client, left_visit_url):
    response = staff_client.post(f"{left_visit_url}/exit")

    assert (response.status_code, AccessEvent.objects.count()) == (200, 2)


def test_entry_timed_before_recorded_exit_is_ignored(staff_client, left_visit_url):
    response = staff_client.post(f"{left_visit_url}/entry", {"at": "2027-03-01T14:01:00Z"})

    assert (response.status_code, AccessEvent.objects.count()) == (200, 2)


def test_repeated_event_id_returns_stored_visit(staff_client, visit_url):
    body = {"eventId": uuid4()}
    staff_client.post(f"{visit_url}/entry", body)
    staff_client.post(f"{visit_url}/exit")

    assert staff_client.post(f"{visit_url}/entry", body).json()["state"] == "left"


def test_movement_keeps_original_time(staff_client, inside_visit_url):
    assert staff_client.get(inside_visit_url).json()["enteredAt"] == "2027-03-01T14:00:00Z"


def test_exit_time_is_clamped_to_entry_time(staff_client, inside_visit_url):
    response = staff_client.post(f"{inside_visit_url}/exit", {"at": "2027-03-01T13:00:00Z"})

    assert response.json()["leftAt"] == "2027-03-01T14:00:00Z"


def test_future_movement_time_is_clamped(staff_client, visit_url):
    response = staff_client.post(f"{visit_url}/entry", {"at": "2027-03-01T16:00:00Z"})

    assert response.json()["enteredAt"] == "2027-03-01T15:00:00Z"


@pytest.mark.parametrize(
    ("needs_parking", "has_default_barrier", "expected_name"),
    [(True, True, "Barrier"), (True, False, "Door"), (False, True, "Door")],
)
def test_event_names_linked_access_point(
    staff_client, site, needs_parking, has_default_barrier, expected_name
):
    AccessPointFactory(site=site, name="Door", type="door", is_default=True)
    AccessPointFactory(site=site, name="Barrier", type="barrier", is_default=has_default_barrier)
    visit = VisitFactory(site=site, needs_parking=needs_parking)

    staff_client.post(f"/visits/{visit.id}/entry")

    assert AccessEvent.objects.get().access_point.name == expected_name


def test_delete_cancels_expected_visit(staff_client, visit_url):
    staff_client.delete(visit_url)

    assert staff_client.get(visit_url).json()["state"] == "cancelled"


def test_delete_of_visit_inside_is_invalid(staff_client, inside_visit_url):
    assert staff_client.delete(inside_visit_url).status_code == 409


def test_entry_of_cancelled_visit_is_invalid(staff_client, visit_url):
    staff_client.delete(visit_url)

    assert staff_client.post(f"{visit_url}/entry").status_code == 409


def test_times_cannot_change_after_exit(staff_client, left_visit_url):
    assert staff_client.patch(left_visit_url, {"endAt": "2027-03-01T20:00:00Z"}).status_code == 409
