from unittest.mock import patch

import pytest
from django.core.exceptions import ValidationError

from lintel.cameras.models import Camera
from lintel.cameras.services import save_camera
from lintel.cameras.tasks import apply_camera_change
from lintel.cameras.tests.factories import CameraFactory
from lintel.cameras.validators import is_valid_source_url, validate_source_url


@pytest.fixture(autouse=True)
def enqueue_task():
    with patch("lintel.cameras.services.enqueue_task") as mock:
        yield mock


def test_new_camera_is_enqueued_for_relay_and_check(site, enqueue_task):
    save_camera(CameraFactory.build(site=site))

    enqueue_task.assert_called_once_with(apply_camera_change, str(Camera.objects.get().id))


def test_deactivation_is_published(site, capture_events):
    camera = CameraFactory(site=site)
    camera.active = False

    with capture_events() as events:
        save_camera(camera, changed_fields=["active"])

    assert [payload["active"] for payload in events["camera_updated"]] == [False]


@pytest.mark.parametrize(("field_name", "expected"), [("password", False), ("name", True)])
def test_only_connection_change_clears_credentials_rejected(field_name, expected, site):
    save_camera(CameraFactory(site=site, credentials_rejected=True), changed_fields=[field_name])

    assert Camera.objects.get().credentials_rejected is expected


def test_edit_keeps_concurrent_rejection_of_credentials(site):
    camera = CameraFactory(site=site)
    Camera.objects.update(credentials_rejected=True)

    save_camera(camera, changed_fields=["name"])

    assert Camera.objects.get().credentials_rejected is True


def test_edit_publishes_concurrently_recorded_health(site, capture_events):
    camera = CameraFactory(site=site, online=False)
    Camera.objects.update(online=True)

    with capture_events() as events:
        save_camera(camera, changed_fields=["name"])

    assert [payload["online"] for payload in events["camera_updated"]] == [True]


def test_edit_keeps_concurrently_stored_thumbnail(site):
    camera = CameraFactory(site=site)
    Camera.objects.update(thumbnail="new.jpg")

    save_camera(camera, changed_fields=["name"])

    assert Camera.objects.get().thumbnail.name == "new.jpg"


@pytest.mark.parametrize(
    "source_url",
    [
        "rtsp://192.168.10.30:554/live?channel=1",
        "rtsp://[fd00::30]/1",
        "https://nvr.example/1.m3u8",
    ],
)
def test_source_url_is_accepted(source_url):
    assert is_valid_source_url(source_url) is True


@pytest.mark.parametrize(
    "source_url",
    [
        "192.168.10.30",
        "file:///video.ts",
        "rtsp:///stream1",
        "rtsp://viewer:secret@192.168.10.30/stream1",
        "rtsp://192.168.10.30:70000/stream1",
        "rtsp://192.168.10.30/stream1\r\nHeader: value",
    ],
)
def test_source_url_is_rejected(source_url):
    with pytest.raises(ValidationError):
        validate_source_url(source_url)
