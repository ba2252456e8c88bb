import pytest

from dev.processes import is_port_open, wait_until
from lintel.cameras.checks import check_connection
from lintel.devices.tests.certificates import generate_certificate
from tests.gateways.cameras.processes import CAMERA_ADDRESS, decode_frame_sizes
from tests.gateways.namespace import run_socat

pytestmark = pytest.mark.gateway


@pytest.fixture
def https_camera(camera, rtsp_server, tmp_path):
    """A camera that serves HLS with a self-signed certificate."""
    certificate, private_key = generate_certificate()
    pem_path = tmp_path / "camera.pem"
    pem_path.write_text(certificate + private_key)
    camera.source_url = f"https://{CAMERA_ADDRESS}/stream1/index.m3u8"
    camera.certificate = certificate
    camera.save()
    with run_socat(f"OPENSSL-LISTEN:443,cert={pem_path},verify=0", f"TCP:{CAMERA_ADDRESS}:80"):
        wait_until(lambda: is_port_open(443))
        yield camera


def test_camera_with_certificate_plays(https_camera, hook_server, prepare_stream):
    assert decode_frame_sizes(prepare_stream(https_camera), 1) == [(320, 180)]


def test_check_trusts_stored_certificate(https_camera):
    assert check_connection(https_camera) is None


def test_check_refuses_other_certificate(https_camera):
    https_camera.certificate, _ = generate_certificate()

    assert check_connection(https_camera) == "unreachable"
