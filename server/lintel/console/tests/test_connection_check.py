"""The check runs after the form's transaction commits, so these tests use real transactions."""

import pytest

from lintel.access.tests.fake_authentication import API_TOKEN
from lintel.access.tests.fake_controller import Reply
from lintel.console.tests.pages import list_messages

pytestmark = pytest.mark.django_db(transaction=True)


def run_connection_check(client, model_path, **values):
    form_values = {"name": "Lobby", "active": True, "_test_connection": "", **values}
    return list_messages(client.post(f"/console/{model_path}/add/", form_values))[-1]


def check_door(client, base_url):
    driver_values = {
        "driver": "generic",
        "api_token": API_TOKEN,
        "output_number": 1,
        "pulse_seconds": 3,
    }
    return run_connection_check(
        client, "access/accesspoint", type="door", base_url=base_url, **driver_values
    )


def test_reachable_controller_is_reported(controller, console_client):
    assert check_door(console_client, controller.url) == "The connection works."


def test_check_sends_no_open_command(controller, console_client):
    check_door(console_client, controller.url)

    assert controller.requests == [("GET", "/health?door=1", "")]


def test_rejected_token_is_reported(controller, console_client):
    controller.reply = Reply(status=401)

    message = check_door(console_client, controller.url)

    assert message == "The connection failed. The password or token was rejected."


def test_camera_without_stream_is_reported(controller, console_client):
    controller.reply = Reply(status=404)

    message = run_connection_check(
        console_client, "cameras/camera", source_url=f"{controller.url}/index.m3u8"
    )

    assert message.startswith("The connection failed.")


def test_disconnected_intercom_is_reported(console_client):
    message = run_connection_check(console_client, "calls/intercom", protocol="websocket")

    assert "The intercom has not connected." in message
