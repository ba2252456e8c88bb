from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from lintel.alerts.models import Incident
from lintel.alerts.tests.factories import IncidentFactory
from lintel.cameras.models import Camera
from lintel.cameras.tasks import check_camera_batch, check_cameras, store_incident_snapshot
from lintel.cameras.tests.factories import CameraFactory


@pytest.fixture(autouse=True)
def run_batches_synchronously():
    with patch.object(
        check_camera_batch, "apply_async", lambda args, expires: check_camera_batch(*args)
    ):
        yield


@pytest.fixture
def incident(camera):
    return IncidentFactory(site=camera.site, camera_id=camera.id)


def test_check_cameras_stores_thumbnails_of_every_batch(site, hls_server):
    CameraFactory.create_batch(9, site=site, source_url=f"{hls_server.url}/index.m3u8")

    check_cameras()

    assert Camera.objects.exclude(thumbnail="").count() == 9


@pytest.mark.parametrize("fields", [{"active": False}, {"credentials_rejected": True}], ids=str)
def test_check_cameras_skips_camera(fields, camera, hls_server):
    Camera.objects.update(**fields)

    check_cameras()

    assert hls_server.authorization_by_path == {}


def test_unexpected_error_sets_only_its_camera_offline(camera, second_hls_server):
    # The HTTP client raises an ExceptionGroup for a port above 65535.
    second_hls_server.set_playlist("http://127.0.0.1:70000/segment.ts")
    CameraFactory(name="Pool", source_url=f"{second_hls_server.url}/index.m3u8")

    check_cameras()

    assert dict(Camera.objects.values_list("name", "online")) == {"Lobby": True, "Pool": False}


def test_relay_failure_does_not_stop_checks(camera, second_hls_server, settings):
    settings.MEDIAMTX_API_URL = second_hls_server.url

    check_cameras()

    assert Camera.objects.get().thumbnail_at is not None


def test_snapshot_is_attached_to_incident(incident):
    store_incident_snapshot(str(incident.id))

    with Incident.objects.get().snapshot.open() as snapshot:
        assert snapshot.read(2) == b"\xff\xd8"


def test_incident_keeps_first_snapshot(incident):
    Incident.objects.update(snapshot="first.jpg")

    store_incident_snapshot(str(incident.id))

    assert Incident.objects.get().snapshot.name == "first.jpg"


def test_incident_of_offline_camera_has_no_snapshot(incident, hls_server):
    hls_server.status_code = 503

    store_incident_snapshot(str(incident.id))

    assert Incident.objects.get().snapshot.name == ""


def test_late_task_stores_no_snapshot(incident):
    Incident.objects.update(at=timezone.now() - timedelta(seconds=61))

    store_incident_snapshot(str(incident.id))

    assert Incident.objects.get().snapshot.name == ""
