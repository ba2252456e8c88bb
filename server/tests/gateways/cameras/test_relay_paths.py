import pytest

from dev.processes import wait_until
from lintel.cameras.relay import reconcile_relay_paths
from tests.gateways.cameras.processes import get_status, list_relay_paths, run_relay

pytestmark = pytest.mark.gateway


@pytest.fixture
def relayed_camera(camera, prepare_stream):
    prepare_stream(camera)
    return camera


def test_path_is_restored_after_relay_restart(relayed_camera, relay):
    relay.kill()
    relay.wait()

    with run_relay():
        reconcile_relay_paths()

        assert wait_until(list_relay_paths) == [str(relayed_camera.id)]


def test_path_of_deactivated_camera_is_deleted(relayed_camera):
    relayed_camera.active = False
    relayed_camera.save()

    reconcile_relay_paths()

    assert wait_until(lambda: list_relay_paths() == [])


def test_current_path_is_not_replaced(relayed_camera, caplog):
    caplog.set_level("INFO", logger="httpx")

    reconcile_relay_paths()

    assert [record.args[0] for record in caplog.records] == ["GET"]


def test_relay_logs_no_credential(camera, hook_server, capfd, staff_client):
    camera.source_url = "http://192.168.10.30:81/index.m3u8?key=camera-secret"
    camera.save()

    with run_relay():
        reconcile_relay_paths()
        wait_until(list_relay_paths)
        get_status(staff_client.get(f"/cameras/{camera.id}").json()["streamUrl"])

    assert "camera-secret" not in "".join(capfd.readouterr())
