from pathlib import Path

import pytest

from lintel.cameras.checks import check_connection
from lintel.cameras.tests.factories import CameraFactory


def get_camera(client, camera):
    return client.get(f"/cameras/{camera.id}").json()


def list_names(client):
    return [camera["name"] for camera in client.get("/cameras").json()["results"]]


def test_list_sorts_names_naturally(site, staff_client):
    CameraFactory(site=site, name="Level 10")
    CameraFactory(site=site, name="Level 2")

    assert list_names(staff_client) == ["Level 2", "Level 10"]


def test_list_omits_inactive_camera(site, staff_client):
    CameraFactory(site=site, active=False)

    assert list_names(staff_client) == []


def test_list_takes_two_queries(site, staff_client, django_assert_num_queries):
    CameraFactory.create_batch(3, site=site, rtsp=True)

    with django_assert_num_queries(2):
        staff_client.get("/cameras")


def test_https_source_without_credentials_is_played_directly(site, staff_client):
    body = get_camera(staff_client, CameraFactory(site=site))

    assert body["streamUrl"] == "https://192.168.10.30/index.m3u8"
    assert body["streamUrlExpiresAt"] is None


@pytest.mark.parametrize(
    "fields",
    [
        {"source_url": "rtsp://192.168.10.30/stream1"},
        {"source_url": "http://192.168.10.30/index.m3u8"},
        {"source_url": "https://192.168.10.30/index.m3u8?key=secret"},
        {"username": "viewer"},
        {"password": "secret"},
        {"certificate": "PEM"},
    ],
    ids=str,
)
def test_other_source_is_relayed(fields, site, staff_client, settings):
    settings.CAMERA_DIRECT_SCHEMES = ["https"]
    settings.MEDIAMTX_HLS_URL = "https://desk.example/streams"
    camera = CameraFactory(site=site, **fields)

    stream_url = get_camera(staff_client, camera)["streamUrl"]

    assert stream_url.startswith(f"https://desk.example/streams/{camera.id}/index.m3u8?token=")


@pytest.mark.time_machine("2027-01-08T12:00:00Z", tick=False)
def test_relayed_stream_url_expires_in_five_minutes(site, staff_client):
    body = get_camera(staff_client, CameraFactory(site=site, rtsp=True))

    assert body["streamUrlExpiresAt"] == "2027-01-08T12:05:00Z"


@pytest.mark.parametrize("private_text", ["192.168.10.30", "viewer", "camera-secret"])
def test_response_omits_source_of_relayed_camera(private_text, site, staff_client):
    CameraFactory(site=site, rtsp=True)

    assert private_text not in staff_client.get("/cameras").text


def test_unchecked_camera_has_no_thumbnail_url(site, staff_client):
    assert get_camera(staff_client, CameraFactory(site=site))["thumbnailUrl"] is None


def test_thumbnail_url_serves_jpeg(camera, staff_client):
    check_connection(camera)
    thumbnail_url = get_camera(staff_client, camera)["thumbnailUrl"]

    response = staff_client.get(thumbnail_url, headers={"Accept": "image/*"})

    assert (response["Content-Type"], response.content[:2]) == ("image/jpeg", b"\xff\xd8")


def test_thumbnail_whose_file_is_deleted_is_not_found(camera, staff_client):
    check_connection(camera)
    Path(camera.thumbnail.path).unlink()

    assert staff_client.get(f"/cameras/{camera.id}/thumbnail").status_code == 404
