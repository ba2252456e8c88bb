from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from lintel.access.models import AccessPoint
from lintel.access.tests.factories import AccessPointFactory
from lintel.alerts.models import Alert, Incident
from lintel.cameras.tests.factories import CameraFactory
from lintel.devices.tokens import issue_device_token

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def send_task():
    with patch("celery.Celery.send_task") as send_task:
        yield send_task


@pytest.fixture
def camera(access_point):
    camera = CameraFactory(site=access_point.site)
    AccessPoint.objects.update(camera=camera)
    return camera


def test_forced_event_opens_incident(post_event, staff_client):
    post_event("forced")

    [incident] = staff_client.get("/incidents?state=open").json()["results"]

    assert (incident["kind"], incident["source"]) == ("forced_door", "access")


def test_event_and_alert_refer_to_incident(post_event, capture_events):
    with capture_events() as events:
        post_event("forced")

    [incident], [event], [alert] = events["incident"], events["access_event"], events["alert"]
    assert event["incidentId"] == alert["subjectId"] == incident["id"]


def test_second_event_attaches_to_open_incident(post_event):
    post_event("forced", id=1)
    post_event("forced", id=2)

    assert Incident.objects.get().occurrence_count == 2


def test_event_after_acknowledgement_opens_new_incident(post_event):
    post_event("forced", id=1)
    Incident.objects.update(state="acknowledged")

    post_event("forced", id=2)

    assert Incident.objects.count() == 2


@pytest.mark.parametrize(("delay_seconds", "expected_audible"), [(59, False), (60, True)])
def test_alert_is_audible_once_a_minute(post_event, clock, delay_seconds, expected_audible):
    post_event("forced")
    clock.shift(delay_seconds)

    post_event("forced")

    assert Alert.objects.latest("at").is_audible is expected_audible


def test_alert_of_second_door_is_audible_in_same_minute(anonymous_client, site, post_event):
    token = issue_device_token(AccessPointFactory(site=site, name="Pool gate"))
    post_event("forced")

    anonymous_client.get(f"/controller-events?token={token}&kind=forced")

    assert Alert.objects.get(location="Pool gate").is_audible


def test_incident_names_camera_of_door(camera, post_event):
    post_event("forced")

    assert Incident.objects.get().camera_id == camera.id


def test_snapshot_is_requested(camera, post_event, send_task, capture_events):
    with capture_events() as events:
        post_event("forced")

    assert send_task.call_args.args == (
        "lintel.cameras.tasks.store_incident_snapshot",
        (events["incident"][0]["id"],),
    )


def test_broker_outage_does_not_fail_event(transactional_db, camera, post_event, send_task):
    send_task.side_effect = OperationalError

    assert post_event("forced").status_code == 200
