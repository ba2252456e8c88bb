from uuid import uuid4

import pytest

from lintel.accounts.tests.factories import StaffUserFactory
from lintel.units.tests.factories import UnitFactory
from lintel.visits.models import Visit
from lintel.visits.tests.factories import VisitFactory


def test_new_visit_is_expected(post_visit):
    response = post_visit()

    assert (response.status_code, response.json()["state"]) == (201, "expected")


def test_visit_that_starts_now_is_walkin(post_visit):
    assert post_visit().json()["kind"] == "walkin"


def test_visit_that_starts_later_is_invitation(post_visit):
    assert post_visit(startAt="2027-03-01T16:00:00Z").json()["kind"] == "invitation"


def test_visit_of_exactly_24_hours_is_valid(post_visit):
    assert post_visit(endAt="2027-03-02T15:00:00Z").status_code == 201


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"visitorName": "  "}, "visitorName"),
        ({"visitorName": "\u200b"}, "visitorName"),
        ({"visitorName": "a\x00b"}, "visitorName"),
        ({"visitorName": "x" * 121}, "visitorName"),
        ({"needsParking": True}, "plate"),
        ({"plate": "AB1"}, "plate"),
        ({"endAt": "2027-03-01T15:00:00Z"}, "endAt"),
        ({"endAt": "2027-03-02T15:00:01Z"}, "endAt"),
        ({"startAt": "2027-03-01T15:00:00"}, "startAt"),
        ({"startAt": "0001-01-01T00:00:00+14:00"}, "startAt"),
        ({"unitId": "1204"}, "unitId"),
        ({"id": "1"}, "id"),
    ],
)
def test_invalid_field_is_named_and_nothing_is_stored(post_visit, fields, invalid_field):
    response = post_visit(**fields)

    assert list(response.json()["fields"]) == [invalid_field]
    assert not Visit.objects.exists()


def test_error_message_escapes_lone_surrogate(staff_client):
    response = staff_client.post("/visits", r'{"kind": "\ud800"}', content_type="application/json")

    assert response.json()["fields"]["kind"] == [r'"\ud800" is not a valid choice.']


def test_unit_of_other_site_is_invalid(post_visit):
    assert list(post_visit(unitId=UnitFactory().id).json()["fields"]) == ["unitId"]


def test_repeated_id_returns_stored_visit(post_visit):
    visit_id = uuid4()
    post_visit(id=visit_id, visitorName="First")

    response = post_visit(id=visit_id, visitorName="Second")

    assert (response.status_code, response.json()["visitorName"]) == (200, "First")


def test_repeated_id_takes_precedence_over_validation(post_visit):
    visit_id = post_visit().json()["id"]

    assert post_visit(id=visit_id, visitorName="").status_code == 200


def test_repeated_id_takes_precedence_over_parking_conflict(parking_space, post_parked_visit):
    visit_id = post_parked_visit().json()["id"]

    assert post_parked_visit(id=visit_id).json()["parkingSpaceLabel"] == "A"


def test_id_of_other_site_is_invalid(post_visit):
    assert list(post_visit(id=VisitFactory().id).json()["fields"]) == ["id"]


def test_queued_write_stores_author_and_sender(post_visit, staff_user):
    author = StaffUserFactory(site=staff_user.site)

    post_visit(recordedBy=author.id)

    assert Visit.objects.values_list("created_by", "sent_by").get() == (author.id, staff_user.id)


def test_recorded_by_of_other_site_is_invalid(post_visit):
    assert list(post_visit(recordedBy=StaffUserFactory().id).json()["fields"]) == ["recordedBy"]


def test_new_visit_is_published(post_visit, capture_events):
    with capture_events() as events:
        response = post_visit()

    assert events["visit_updated"] == [response.json()]
