from datetime import timedelta
from pathlib import Path

import pytest
from django.utils import timezone

from lintel.cameras.checks import check_connection
from lintel.cameras.models import Camera
from lintel.cameras.tests.factories import CameraFactory


@pytest.fixture
def checked_camera(camera):
    """A camera whose thumbnail was captured 30 seconds ago."""
    check_connection(camera)
    camera.thumbnail_at = timezone.now() - timedelta(seconds=30)
    camera.save()
    return camera


def test_frame_marks_camera_online(camera, hls_server, capture_events):
    hls_server.status_code = 503
    check_connection(camera)
    hls_server.status_code = 200

    with capture_events() as events:
        check_connection(camera)

    assert [payload["online"] for payload in events["camera_updated"]] == [True]


def test_failure_marks_camera_offline(camera, hls_server, capture_events):
    hls_server.status_code = 503

    with capture_events() as events:
        check_connection(camera)

    assert [payload["online"] for payload in events["camera_updated"]] == [False]


def test_first_thumbnail_is_published(camera, capture_events):
    with capture_events() as events:
        check_connection(camera)

    assert events["camera_updated"][0]["thumbnailUrl"].startswith(f"/cameras/{camera.id}/thumbnail")


def test_later_thumbnail_is_not_published(checked_camera, hls_server, capture_events):
    hls_server.set_segment(1)

    with capture_events() as events:
        check_connection(checked_camera)

    assert events == {}


def test_new_thumbnail_replaces_previous_file(checked_camera, hls_server, capture_events):
    previous_path = Path(checked_camera.thumbnail.path)
    hls_server.set_segment(1)

    with capture_events():
        check_connection(checked_camera)

    assert not previous_path.exists()
    assert Path(Camera.objects.get().thumbnail.path).exists()


def test_stream_that_stopped_advancing_is_frozen(checked_camera):
    assert check_connection(checked_camera) == "frozen"


def test_frame_repeated_within_segment_duration_is_not_frozen(camera, time_machine):
    time_machine.move_to("2027-01-08T12:00:00Z", tick=False)
    check_connection(camera)
    time_machine.shift(10)

    assert check_connection(camera) is None


def test_401_marks_credentials_rejected(camera, hls_server):
    hls_server.status_code = 401

    check_connection(camera)

    assert Camera.objects.get().credentials_rejected is True


def test_relayed_camera_needs_configured_relay(site):
    assert check_connection(CameraFactory(site=site, rtsp=True)) == "relay_not_configured"


def test_storage_failure_still_marks_camera_online(camera, settings):
    Path(settings.MEDIA_ROOT).write_text("A file in place of the directory.")
    camera.online = False
    camera.save()

    check_connection(camera)

    assert Camera.objects.get().online is True


def test_thumbnail_of_concurrently_edited_camera_is_discarded(camera):
    Camera.objects.get().save()

    check_connection(camera)

    assert Camera.objects.get().thumbnail_at is None


@pytest.mark.parametrize("scheme", ["http", "rtsp"])
def test_failure_logs_no_credential(scheme, site, hls_server, settings, caplog, capfd):
    settings.MEDIAMTX_API_URL = hls_server.url
    source_url = f"{scheme}://127.0.0.1:{hls_server.server_port}/missing?key=camera-secret"
    camera = CameraFactory(site=site, rtsp=True, source_url=source_url)

    check_connection(camera)

    assert caplog.messages == [f"Camera {camera.id} is offline: no_video."]
    assert "camera-secret" not in capfd.readouterr().err
