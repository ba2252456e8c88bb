from uuid import uuid4

import psycopg
import pytest
from django.db import IntegrityError, connection

from lintel.visits.models import ParkingAssignment, Visit
from lintel.visits.tests.factories import ParkingSpaceFactory, VisitFactory

LATER_TIMES = {"startAt": "2027-03-01T17:00:00Z", "endAt": "2027-03-01T19:00:00Z"}


def test_plate_is_stored_as_typed_and_normalized(parking_space, post_parked_visit):
    visit = post_parked_visit(plate="ab-12 cd").json()

    assert (visit["plate"], visit["plateNorm"]) == ("ab-12 cd", "AB12CD")


def test_first_space_in_natural_order_is_assigned(site, post_parked_visit):
    ParkingSpaceFactory(site=site, label="V10")
    ParkingSpaceFactory(site=site, label="V2")

    assert post_parked_visit().json()["parkingSpaceLabel"] == "V2"


def test_inactive_space_is_not_assigned(site, post_parked_visit):
    ParkingSpaceFactory(site=site, active=False)

    assert post_parked_visit().json()["parkingIssue"] == "no_space"


def test_space_of_other_site_is_not_assigned(post_parked_visit):
    ParkingSpaceFactory()

    assert post_parked_visit().json()["parkingIssue"] == "no_space"


def test_overlapping_visit_gets_no_space(parked_visit_url, post_parked_visit):
    response = post_parked_visit(startAt="2027-03-01T16:59:00Z")

    assert (response.status_code, response.json()["parkingIssue"]) == (409, "no_space")


def test_adjacent_visit_gets_same_space(parked_visit_url, post_parked_visit):
    assert post_parked_visit(**LATER_TIMES).json()["parkingSpaceLabel"] == "A"


def test_conflict_stores_nothing(post_parked_visit):
    post_parked_visit()

    assert not Visit.objects.exists()


def test_accepted_issue_is_stored_without_assignment(parking_space, post_parked_visit):
    visit = post_parked_visit(acceptedParkingIssue="unconfirmed").json()

    assert (visit["parkingIssue"], visit["parkingSpaceId"]) == ("unconfirmed", None)


def test_ended_visit_gets_time_mismatch(parking_space, post_parked_visit):
    response = post_parked_visit(startAt="2027-03-01T14:00:00Z", endAt="2027-03-01T15:00:00Z")

    assert response.json()["parkingIssue"] == "time_mismatch"


def test_past_start_alone_is_valid(parking_space, post_parked_visit):
    assert post_parked_visit(startAt="2027-03-01T14:00:00Z").status_code == 201


def test_lock_timeout_is_unconfirmed(transactional_db, parking_space, post_parked_visit, settings):
    settings.PARKING_LOCK_TIMEOUT_MS = 10

    with psycopg.connect(**connection.get_connection_params()) as lock_holder:
        lock_holder.execute("SELECT FROM sites_site FOR NO KEY UPDATE")
        response = post_parked_visit()

    assert (response.status_code, response.json()["parkingIssue"]) == (409, "unconfirmed")


def test_database_rejects_overlapping_assignment(parked_visit_url, site):
    assignment = ParkingAssignment.objects.get()
    assignment.id = uuid4()
    assignment.visit = VisitFactory(site=site)

    with pytest.raises(IntegrityError, match="parking_assignment_no_overlap"):
        assignment.save()


def test_edit_keeps_space_that_still_fits(staff_client, parked_visit_url, site):
    ParkingSpaceFactory(site=site, label="0")

    response = staff_client.patch(parked_visit_url, {"endAt": "2027-03-01T18:00:00Z"})

    assert response.json()["parkingSpaceLabel"] == "A"


def test_edit_moves_to_free_space(staff_client, parked_visit_url, post_parked_visit, site):
    post_parked_visit(**LATER_TIMES)
    ParkingSpaceFactory(site=site, label="B")

    response = staff_client.patch(parked_visit_url, LATER_TIMES)

    assert response.json()["parkingSpaceLabel"] == "B"


def test_conflicting_edit_changes_nothing(staff_client, parked_visit_url, post_parked_visit):
    post_parked_visit(**LATER_TIMES)
    stored_visit = staff_client.get(parked_visit_url).json()

    staff_client.patch(parked_visit_url, LATER_TIMES)

    assert staff_client.get(parked_visit_url).json() == stored_visit
    assert ParkingAssignment.objects.count() == 2


def test_turning_parking_off_releases_space(staff_client, parked_visit_url):
    staff_client.patch(parked_visit_url, {"needsParking": False})

    assert not ParkingAssignment.objects.exists()


def test_cancellation_releases_space(staff_client, parked_visit_url):
    staff_client.delete(parked_visit_url)

    assert not ParkingAssignment.objects.exists()


def test_exit_releases_space(staff_client, parked_visit_url):
    staff_client.post(f"{parked_visit_url}/entry")
    staff_client.post(f"{parked_visit_url}/exit")

    assert not ParkingAssignment.objects.exists()


def test_retry_assigns_free_space(staff_client, parking_space, post_parked_visit):
    visit_id = post_parked_visit(acceptedParkingIssue="no_space").json()["id"]

    visit = staff_client.post(f"/visits/{visit_id}/retry-parking").json()

    assert (visit["parkingSpaceLabel"], visit["parkingIssue"]) == ("A", "none")


def test_retry_without_free_space_is_conflict(staff_client, post_parked_visit):
    visit_id = post_parked_visit(acceptedParkingIssue="unconfirmed").json()["id"]

    assert staff_client.post(f"/visits/{visit_id}/retry-parking").status_code == 409
