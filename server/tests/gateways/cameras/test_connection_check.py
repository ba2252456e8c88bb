import pytest
from PIL import Image

from lintel.cameras.checks import check_connection
from tests.gateways.cameras.processes import CAMERA_HLS_URL

pytestmark = [pytest.mark.gateway, pytest.mark.usefixtures("rtsp_server")]


@pytest.mark.parametrize("source_url", ["rtsp://192.168.10.30/stream1", CAMERA_HLS_URL])
def test_check_stores_thumbnail(source_url, camera):
    camera.source_url = source_url

    assert check_connection(camera) is None
    assert Image.open(camera.thumbnail).size == (320, 180)


def test_wrong_rtsp_password_is_reported(camera):
    camera.password = "wrong"

    assert check_connection(camera) == "credentials_rejected"
