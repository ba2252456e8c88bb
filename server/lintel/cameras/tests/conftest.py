import pytest

from lintel.cameras.tests.factories import CameraFactory
from lintel.cameras.tests.hls_server import run_hls_server


@pytest.fixture(autouse=True)
def extend_capture_timeout(monkeypatch):
    monkeypatch.setattr("lintel.cameras.capture.decoding.CAPTURE_TIMEOUT_SECONDS", 60)


@pytest.fixture
def hls_server():
    with run_hls_server("127.0.0.1") as server:
        yield server


@pytest.fixture
def second_hls_server():
    with run_hls_server("127.0.0.1") as server:
        yield server


@pytest.fixture
def outside_hls_server():
    """A server on a loopback address outside the site's `device_networks`."""
    with run_hls_server("127.0.0.2") as server:
        yield server


@pytest.fixture
def camera(site, hls_server):
    return CameraFactory(site=site, source_url=f"{hls_server.url}/index.m3u8")
