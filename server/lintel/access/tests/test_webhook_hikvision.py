import json

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from lintel.access.models import AccessEvent
from lintel.access.tests.factories import AccessPointFactory


def build_notification(date_time="2027-03-01T12:00:00-03:00", **event):
    return {
        "dateTime": date_time,
        "eventType": "AccessControllerEvent",
        "AccessControllerEvent": {"majorEventType": 5, "subEventType": 9, "serialNo": 41, **event},
    }


def build_picture(byte_count=1000):
    return SimpleUploadedFile("Picture.jpg", b"\xff" * byte_count, "image/jpeg")


@pytest.fixture
def post_parts(anonymous_client, webhook_url):
    return lambda **parts: anonymous_client.post(webhook_url, parts, format="multipart")


@pytest.fixture
def post_notification(post_parts):
    return lambda **fields: post_parts(event_log=json.dumps(build_notification(**fields)))


@pytest.mark.parametrize(
    ("sub_event_type", "expected_kind"),
    [(6, "denied"), (9, "denied"), (76, "denied"), (27, "forced")],
)
def test_event_type_is_mapped(post_notification, sub_event_type, expected_kind):
    post_notification(subEventType=sub_event_type)

    assert AccessEvent.objects.get().kind == expected_kind


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"subEventType": 21}, id="unlock"),
        pytest.param({"subEventType": 23}, id="exit button"),
        pytest.param({"subEventType": 25}, id="normal opening"),
        pytest.param({"majorEventType": 3}, id="other major type"),
        pytest.param({"currentEvent": False}, id="replay"),
        pytest.param({"doorNo": 2}, id="unknown door"),
    ],
)
def test_notification_is_acknowledged_without_event(post_notification, fields):
    response = post_notification(**fields)

    assert (response.status_code, AccessEvent.objects.count()) == (200, 0)


def test_heartbeat_is_acknowledged(post_parts):
    heartbeat = {"dateTime": "2027-03-01T12:00:00-03:00", "eventType": "heartBeat"}

    assert post_parts(event_log=json.dumps(heartbeat)).status_code == 200


def test_json_body_is_accepted(anonymous_client, webhook_url):
    anonymous_client.post(webhook_url, build_notification())

    assert AccessEvent.objects.get().kind == "denied"


def test_notification_with_picture_is_accepted(post_parts):
    post_parts(
        AccessControllerEvent=json.dumps(build_notification()), Picture=build_picture(500_000)
    )

    assert AccessEvent.objects.get().kind == "denied"


def test_repeated_notification_creates_nothing(clock, post_notification):
    post_notification()
    clock.shift(60)
    post_notification()

    assert AccessEvent.objects.count() == 1


def test_serial_number_can_recur_at_other_time(post_notification):
    post_notification()
    post_notification(date_time="2027-03-02T12:00:00-03:00")

    assert AccessEvent.objects.count() == 2


def test_door_number_selects_door_of_same_controller(site, controller, post_notification):
    AccessPointFactory(site=site, name="Pool gate", base_url=controller.url, output_number=2)

    post_notification(doorNo=2)

    assert AccessEvent.objects.get().access_point.name == "Pool gate"


@pytest.mark.parametrize("text", ["{", "[]", '{"AccessControllerEvent": 5}'])
def test_malformed_notification_is_400(post_parts, text):
    assert post_parts(event_log=text).status_code == 400


def test_body_without_text_part_is_400(post_parts):
    assert post_parts(Picture=build_picture()).status_code == 400


def test_oversized_body_is_413(post_parts):
    assert post_parts(Picture=build_picture(2 * 1024 * 1024)).status_code == 413
