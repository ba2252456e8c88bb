import pytest

from lintel.cameras.relay import build_expected_paths, build_path
from lintel.cameras.tests.factories import CameraFactory


def test_rtsp_source_has_resolved_address(site):
    camera = CameraFactory(site=site, source_url="rtsp://localhost:8554/live?channel=1")

    assert build_path(camera)["source"] == "rtsp://127.0.0.1:8554/live?channel=1"


def test_source_has_percent_encoded_credentials(site):
    camera = CameraFactory(
        site=site, source_url="rtsp://127.0.0.1/1", username="a", password="%41@/"
    )

    assert build_path(camera)["source"] == "rtsp://a:%2541%40%2F@127.0.0.1/1"


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"source_url": "https://127.0.0.1/index.m3u8"}, id="direct"),
        pytest.param({"source_url": "rtsp://127.0.0.2/1"}, id="outside device_networks"),
        pytest.param({"source_url": "rtsp://127.0.0.1/1", "credentials_rejected": True}, id="401"),
    ],
)
def test_camera_has_no_path(fields, site):
    CameraFactory(site=site, **fields)

    assert build_expected_paths() == {}
