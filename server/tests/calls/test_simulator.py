import sys

import httpx
import pytest

from dev.processes import find_free_port, is_port_open, run_process, wait_until
from dev.simulators.intercoms.rows import create_simulated_intercom
from tests.support.webrtc import run_webrtc_phone


@pytest.fixture
def start_simulator(exit_stack):
    def start(server_port):
        port = find_free_port()
        environment = {"SERVER_PORT": str(server_port), "SIMULATOR_PORT": str(port)}
        command = [sys.executable, "manage.py", "run_simulators"]
        exit_stack.enter_context(run_process(command, environment))
        wait_until(lambda: is_port_open(port), timeout_seconds=90)
        base_url = f"http://127.0.0.1:{port}/intercoms"
        return exit_stack.enter_context(
            httpx.Client(base_url=base_url, timeout=60, trust_env=False)
        )

    return start


def test_simulator_exchanges_media_with_phone(
    server, start_simulator, connect_socket, exit_stack, staff_user
):
    simulator = start_simulator(httpx.URL(server.url).port)
    body = {"siteId": str(staff_user.site_id), "name": "Main entrance"}
    intercom_id = simulator.post("/", json=body).json()["id"]
    socket = connect_socket(server, staff_user)
    phone = exit_stack.enter_context(run_webrtc_phone(socket, "127.0.0.1"))

    simulator.post(f"/{intercom_id}/ring")
    phone.answer_next_call()

    assert wait_until(lambda: phone.video_frame_count > 5)
    assert wait_until(lambda: phone.peak_amplitude > 500)
    assert wait_until(lambda: simulator.get(intercom_id).json()["receivedAudioFrameCount"] > 5)


def test_stored_intercom_reconnects_after_server_restart(
    server, start_server, start_simulator, site
):
    intercom = create_simulated_intercom(site=site, name="Main entrance")
    server_port = httpx.URL(server.url).port
    simulator = start_simulator(server_port)
    simulator.post(f"/{intercom.id}/ring")

    server.process.kill()
    server.process.wait()
    start_server(port=server_port)
    simulator.post(f"/{intercom.id}/ring")

    assert simulator.post(f"/{intercom.id}/cancel").json()["endReason"] == "cancelled"
