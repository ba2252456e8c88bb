from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.utils import timezone

from lintel.access.models import AccessEvent, AccessPoint
from lintel.access.tasks import complete_abandoned_attempts
from lintel.access.tests.factories import AccessEventFactory
from lintel.access.tests.fake_controller import Reply
from lintel.alerts.models import Alert


@pytest.fixture
def abandoned_event(post_open):
    with (
        patch("lintel.access.services.opening.send_open_command", side_effect=MemoryError),
        pytest.raises(MemoryError),
    ):
        post_open()
    return AccessEvent.objects.get()


def test_confirmed_command_is_ok(post_open):
    assert post_open().json() == {"result": "ok"}


def test_confirmed_command_is_logged_ok(post_open, staff_client):
    post_open()

    [event] = staff_client.get("/access-events").json()["results"]

    assert (event["kind"], event["result"], event["failureReason"]) == ("remote_open", "ok", None)


def test_history_names_door_and_actor(post_open, staff_client):
    post_open()

    [event] = staff_client.get("/access-events").json()["results"]

    assert (event["accessPointName"], event["actorName"]) == ("Main entrance", "Camila Rojas")


def test_only_final_result_is_published(post_open, capture_events):
    with capture_events() as events:
        post_open()

    assert [event["result"] for event in events["access_event"]] == ["ok"]


def test_opening_adds_silent_alert(post_open, capture_events):
    with capture_events() as events:
        post_open()

    [alert] = events["alert"]
    assert (alert["kind"], alert["isAudible"]) == ("remote_open", False)


def test_opening_takes_constant_query_count(post_open, django_assert_num_queries):
    # Six of these create and release savepoints.
    with django_assert_num_queries(12):
        post_open()


def test_refused_command_names_reason(controller, post_open):
    controller.reply = Reply({"result": "failed"})

    assert post_open().json() == {"result": "failed", "failureReason": "refused"}


def test_failed_command_has_own_alert_kind(controller, post_open):
    controller.reply = Reply({"result": "failed"})

    post_open()

    assert Alert.objects.get().kind == "remote_open_failed"


def test_hung_controller_is_logged_failed_at_timeout(controller, post_open, settings):
    settings.CONTROLLER_TIMEOUT_SECONDS = 0.05
    controller.suspend_responses()

    post_open()

    assert AccessEvent.objects.values_list("result", "failure_reason").get() == (
        "failed",
        "timeout",
    )


def test_expires_at_bounds_command(clock, controller, post_open, settings):
    settings.CONTROLLER_TIMEOUT_SECONDS = float("inf")
    controller.suspend_responses()

    assert post_open(expiresAt="2027-03-01T15:00:00.050Z").json()["failureReason"] == "timeout"


def test_expired_request_sends_nothing(clock, controller, post_open):
    response = post_open(expiresAt="2027-03-01T15:00:00Z")

    assert response.json() == {"result": "failed", "failureReason": "expired"}
    assert controller.request_headers == []


def test_repeated_event_id_pulses_once(controller, post_open):
    event_id = uuid4()
    post_open(eventId=event_id)

    assert post_open(eventId=event_id).json() == {"result": "ok"}
    assert len(controller.requests) == 1


def test_event_id_of_other_door_is_rejected(site, post_open):
    event = AccessEventFactory(site=site, kind="remote_open")

    assert list(post_open(eventId=event.id).json()["fields"]) == ["eventId"]


def test_inactive_door_gets_no_command(controller, post_open):
    AccessPoint.objects.update(active=False)

    assert post_open().json()["failureReason"] == "inactive"
    assert controller.request_headers == []


def test_rejected_credentials_are_not_sent_again(controller, post_open):
    AccessPoint.objects.update(api_token="wrong")
    post_open()

    assert post_open().json()["failureReason"] == "credentials_rejected"
    assert len(controller.request_headers) == 1


def test_confirmed_command_sets_door_online(post_open):
    AccessPoint.objects.update(online=False, offline_since=timezone.now())

    post_open()

    assert AccessPoint.objects.get().online


def test_crash_leaves_logged_attempt(abandoned_event):
    assert (abandoned_event.result, abandoned_event.failure_reason) == ("failed", "unconfirmed")


def test_history_omits_attempt_within_timeout(clock, abandoned_event, staff_client):
    complete_abandoned_attempts()

    assert staff_client.get("/access-events").json()["results"] == []


def test_abandoned_attempt_is_published_once(clock, abandoned_event, capture_events):
    clock.shift(timedelta(minutes=3))

    with capture_events() as events:
        complete_abandoned_attempts()
        complete_abandoned_attempts()

    assert [event["failureReason"] for event in events["access_event"]] == ["unconfirmed"]
