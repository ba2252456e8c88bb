import httpx

from dev.processes import wait_until
from dev.simulators.intercoms.rows import create_simulated_intercom
from tests.support.webrtc import run_webrtc_phone


def test_simulator_exchanges_media_with_phone(
    server, start_simulator, connect_socket, exit_stack, staff_user
):
    simulator = start_simulator("intercoms", SERVER_PORT=str(httpx.URL(server.url).port))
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
    simulator = start_simulator("intercoms", SERVER_PORT=str(server_port))
    simulator.post(f"/{intercom.id}/ring")

    server.process.kill()
    server.process.wait()
    start_server(port=server_port)
    simulator.post(f"/{intercom.id}/ring")

    assert simulator.post(f"/{intercom.id}/cancel").json()["endReason"] == "cancelled"
