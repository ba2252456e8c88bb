from datetime import timedelta
from unittest.mock import patch

import pytest
from django.db import OperationalError

from lintel.core.rate_limits import RateLimit
from lintel.packages.tests.factories import PackageFactory
from lintel.visits.models import Visit
from lintel.visits.tests.factories import DenyListEntryFactory, ParkingSpaceFactory

PARKING_FIELDS = {"needs_parking": "on", "plate": "lm-903 p"}


def test_start_is_read_in_site_time_zone(post_invitation):
    post_invitation(start_at="2027-03-01T18:00")

    assert Visit.objects.get().start_at.isoformat() == "2027-03-01T21:00:00+00:00"


def test_default_start_is_current_site_time(resident_client, unit_url):
    assert 'value="2027-03-01T12:00"' in resident_client.get(f"{unit_url}invitations/new/").text


def test_duration_is_elapsed_time_across_daylight_saving_change(post_invitation):
    post_invitation(start_at="2027-04-03T12:00", duration_hours=24)

    visit = Visit.objects.get()
    assert visit.end_at - visit.start_at == timedelta(hours=24)


def test_invitation_is_published_to_desk(post_invitation, capture_events):
    with capture_events() as events:
        post_invitation()

    assert events["visit_updated"][0]["kind"] == "invitation"


def test_repeated_submission_creates_one_invitation(post_invitation):
    post_invitation()
    post_invitation()

    assert Visit.objects.count() == 1


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"visitor_name": " "}, "visitor_name"),
        ({"visitor_name": "\u200b"}, "visitor_name"),
        ({"visitor_name": "a\x00"}, "visitor_name"),
        ({"start_at": "2027-03-01T09:00"}, "start_at"),
        ({"start_at": "2027-06-01T09:00"}, "start_at"),
        ({"start_at": "9999-12-31T23:59"}, "start_at"),
        ({"start_at": "0001-01-01T00:00"}, "start_at"),
        ({"duration_hours": 25}, "duration_hours"),
        ({"needs_parking": "on", "plate": "a"}, "plate"),
    ],
)
def test_invalid_value_is_reported_on_its_field(post_invitation, fields, invalid_field):
    assert list(post_invitation(**fields).context["form"].errors) == [invalid_field]


def test_parking_space_is_assigned(post_invitation, site):
    ParkingSpaceFactory(site=site, label="V2")

    assert "Space V2" in post_invitation(**PARKING_FIELDS).text


def test_no_space_shows_warning(post_invitation):
    assert "No free space" in post_invitation(**PARKING_FIELDS).text


def test_time_mismatch_shows_warning(post_invitation):
    assert "Times do not fit" in post_invitation(**PARKING_FIELDS, start_at="2027-03-01T09:00").text


def test_lock_timeout_shows_warning(post_invitation):
    with patch("lintel.visits.services.parking.lock_site_parking", side_effect=OperationalError):
        response = post_invitation(**PARKING_FIELDS)

    assert "Could not confirm parking" in response.text


def test_parking_conflict_stores_nothing(post_invitation):
    post_invitation(**PARKING_FIELDS)

    assert not Visit.objects.exists()


def test_accepted_parking_issue_is_stored(post_invitation):
    post_invitation(**PARKING_FIELDS, accepted_parking_issue="no_space")

    assert Visit.objects.get().parking_issue == "no_space"


def test_deny_list_match_gets_ordinary_pass(post_invitation, site):
    DenyListEntryFactory(site=site, visitor_name="Hannah Weber")

    assert "Share pass" in post_invitation(visitor_name="Hannah Weber").text


def test_invitations_are_rate_limited(post_invitation):
    rate_limit = RateLimit("test", max_count=1, window_seconds=60)

    with patch("lintel.portal.views.invitations.INVITATION_RATE_LIMIT", rate_limit):
        post_invitation(visitor_name="Hannah Weber")
        response = post_invitation(visitor_name="Bruno Lima")

    assert response.status_code == 429


@pytest.mark.parametrize(
    ("state", "expected_state"), [("expected", "cancelled"), ("inside", "inside")]
)
def test_cancel_applies_only_before_entry(
    resident_client, unit_url, invitation, state, expected_state
):
    Visit.objects.update(state=state)

    resident_client.post(f"{unit_url}invitations/{invitation.id}/cancel/")

    assert Visit.objects.get().state == expected_state


def test_unit_page_query_count(
    resident_client, unit, unit_url, invitation, django_assert_num_queries
):
    PackageFactory.create_batch(3, site=unit.site, unit=unit)

    with django_assert_num_queries(4):
        resident_client.get(unit_url)
