import pytest

from dev.processes import wait_until
from lintel.cameras.relay import reconcile_relay_paths
from lintel.cameras.tests.factories import CameraFactory
from tests.gateways.cameras.processes import (
    CAMERA_ADDRESS,
    CAMERA_CREDENTIALS,
    RELAY_API_URL,
    RELAY_HLS_URL,
    list_relay_paths,
    run_relay,
    run_rtsp_camera,
)


@pytest.fixture(autouse=True)
def configure_relay(network_namespace, settings):
    settings.MEDIAMTX_API_URL = RELAY_API_URL
    settings.MEDIAMTX_HLS_URL = RELAY_HLS_URL


@pytest.fixture
def camera(site):
    site.device_networks = ["192.168.10.0/24"]
    site.save()
    username, password = CAMERA_CREDENTIALS
    return CameraFactory(site=site, rtsp=True, username=username, password=password)


@pytest.fixture
def rtsp_server(network_namespace, exit_stack):
    network_namespace.add_address(CAMERA_ADDRESS)
    exit_stack.enter_context(run_rtsp_camera())


@pytest.fixture
def hook_server(network_namespace, start_server):
    return start_server(port=8000)


@pytest.fixture
def relay(network_namespace, exit_stack):
    return exit_stack.enter_context(run_relay())


@pytest.fixture
def prepare_stream(relay, staff_client):
    """Return a function that creates a camera's relay path and returns its `streamUrl`."""

    def create_relay_path(camera):
        reconcile_relay_paths()
        wait_until(lambda: str(camera.id) in list_relay_paths())
        return staff_client.get(f"/cameras/{camera.id}").json()["streamUrl"]

    return create_relay_path
