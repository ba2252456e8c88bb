from datetime import datetime

import pytest

from lintel.alerts.models import Alert
from lintel.visits.tasks import raise_overstay_alerts
from lintel.visits.tests.factories import VisitFactory

THREE_HOURS_AGO = datetime.fromisoformat("2027-03-01T12:00:00Z")


@pytest.fixture
def overstayed_visit(site):
    """A visit that is inside and ended at 14:00 UTC, one hour ago."""
    return VisitFactory(site=site, state="inside", start_at=THREE_HOURS_AGO)


@pytest.fixture
def alerted_visit_url(overstayed_visit):
    raise_overstay_alerts()
    return f"/visits/{overstayed_visit.id}"


def test_overstay_publishes_alert_about_visit(overstayed_visit, capture_events):
    with capture_events() as payloads_by_event:
        raise_overstay_alerts()

    [alert] = payloads_by_event["alert"]
    assert (alert["kind"], alert["subjectId"]) == ("overstay", str(overstayed_visit.id))


def test_overstay_alerts_once(alerted_visit_url):
    raise_overstay_alerts()

    assert Alert.objects.count() == 1


def test_visit_before_its_end_raises_no_alert(site):
    VisitFactory(site=site, state="inside")

    raise_overstay_alerts()

    assert not Alert.objects.exists()


@pytest.mark.parametrize("state", ["expected", "left", "cancelled"])
def test_visitor_who_is_not_inside_raises_no_alert(site, state):
    VisitFactory(site=site, state=state, start_at=THREE_HOURS_AGO)

    raise_overstay_alerts()

    assert not Alert.objects.exists()


def test_overstay_after_extension_alerts_again(staff_client, alerted_visit_url, time_machine):
    staff_client.patch(alerted_visit_url, {"endAt": "2027-03-01T16:00:00Z"})
    time_machine.move_to("2027-03-01T16:00:00Z", tick=False)

    raise_overstay_alerts()

    assert Alert.objects.count() == 2


def test_extension_to_past_time_does_not_alert_again(staff_client, alerted_visit_url):
    staff_client.patch(alerted_visit_url, {"endAt": "2027-03-01T14:30:00Z"})

    raise_overstay_alerts()

    assert Alert.objects.count() == 1
