"""A camera redirects to a listener that is inside the namespace but outside the device networks."""

import socket
from select import select

import pytest

from lintel.cameras.checks import capture_thumbnail
from tests.gateways.cameras.processes import (
    DEPLOY_DIRECTORY,
    RELAY_USER_ID,
    decode_frame_sizes,
    get_status,
    list_relay_paths,
)
from tests.gateways.namespace import LAN_ADDRESS

pytestmark = [pytest.mark.gateway, pytest.mark.usefixtures("rtsp_server")]


@pytest.fixture
def load_egress_rules(network_namespace, tmp_path):
    """Return a function that loads deploy/camera-egress.nft with numeric user ids."""

    def load_rules(*, lintel_user_id):
        rules = (DEPLOY_DIRECTORY / "camera-egress.nft").read_text()
        rules = rules.replace('"mediamtx"', str(RELAY_USER_ID))
        rules_path = tmp_path / "camera-egress.nft"
        rules_path.write_text(rules.replace('"lintel"', str(lintel_user_id)))
        network_namespace.run_command("nft", "--file", rules_path)

    return load_rules


@pytest.fixture
def confined_relay(relay, hook_server, load_egress_rules):
    load_egress_rules(lintel_user_id=RELAY_USER_ID + 1)


@pytest.fixture
def confined_test_process(relay, load_egress_rules):
    load_egress_rules(lintel_user_id=0)


@pytest.fixture
def redirect_target(network_namespace, camera):
    camera.source_url = "rtsp://192.168.10.30/redirect"
    camera.save()
    with socket.create_server((LAN_ADDRESS, 8554)) as listener:
        yield listener


def has_pending_connection(listener):
    readable_sockets, _, _ = select([listener], [], [], 0)
    return bool(readable_sockets)


def test_relay_follows_redirect_without_rules(hook_server, camera, redirect_target, prepare_stream):
    get_status(prepare_stream(camera))

    assert has_pending_connection(redirect_target) is True


def test_rules_stop_redirect_of_relay(confined_relay, camera, redirect_target, prepare_stream):
    assert get_status(prepare_stream(camera)) == 404
    assert has_pending_connection(redirect_target) is False


def test_rules_let_relay_play_camera(confined_relay, camera, prepare_stream):
    assert decode_frame_sizes(prepare_stream(camera), 1) == [(320, 180)]


def test_capture_follows_redirect_without_rules(camera, redirect_target):
    capture_thumbnail(camera)

    assert has_pending_connection(redirect_target) is True


def test_rules_stop_redirect_of_capture(confined_test_process, camera, redirect_target):
    assert capture_thumbnail(camera) == "unreachable"
    assert has_pending_connection(redirect_target) is False


def test_rules_let_capture_reach_camera(confined_test_process, camera):
    assert capture_thumbnail(camera).jpeg_bytes[:2] == b"\xff\xd8"


def test_rules_let_lintel_reach_relay_api(confined_test_process):
    assert list_relay_paths() == []
