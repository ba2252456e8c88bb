import json

import pytest
from channels.testing import WebsocketCommunicator

from lintel.calls.consumers import IntercomConsumer
from lintel.calls.credentials import issue_intercom_secret
from lintel.calls.models import CallLog, Intercom
from lintel.calls.tests.samples import OFFER_SDP

TIMEOUT_SECONDS = 30
RING_MESSAGE = {"type": "ring", "sdp": OFFER_SDP}

pytestmark = pytest.mark.django_db(transaction=True)


def create_communicator(authorization):
    headers = [(b"authorization", authorization.encode())]
    return WebsocketCommunicator(IntercomConsumer.as_asgi(), "/ws/intercom", headers)


@pytest.fixture(autouse=True)
def token(intercom, settings, monkeypatch):
    settings.CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
    monkeypatch.setattr("lintel.calls.consumers.HEARTBEAT_INTERVAL_SECONDS", 0.05)
    return issue_intercom_secret(intercom)


@pytest.fixture
async def socket(token):
    communicator = create_communicator(f"Bearer {token}")
    await communicator.connect(TIMEOUT_SECONDS)
    await communicator.receive_json_from(TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


async def is_handshake_accepted(authorization):
    communicator = create_communicator(authorization)
    is_accepted, _ = await communicator.connect(TIMEOUT_SECONDS)
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)
    return is_accepted


@pytest.mark.parametrize("authorization", ["", "Bearer ", "Bearer wrong", "Bearer é"])
async def test_wrong_token_is_refused(authorization):
    assert await is_handshake_accepted(authorization) is False


@pytest.mark.parametrize("changes", [{"active": False}, {"protocol": "sip"}])
async def test_token_of_ineligible_intercom_is_refused(token, changes):
    await Intercom.objects.aupdate(**changes)

    assert await is_handshake_accepted(f"Bearer {token}") is False


async def test_ring_is_confirmed_with_call_id(socket):
    await socket.send_json_to(RING_MESSAGE)

    message = await socket.receive_json_from(TIMEOUT_SECONDS)

    call = await CallLog.objects.aget()
    assert (message["type"], message["callId"]) == ("ringing", str(call.id))


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [
        pytest.param({"bytes_data": b"{}"}, "parse_error", id="binary"),
        pytest.param({"text_data": "{"}, "parse_error", id="invalid JSON"),
        pytest.param({"text_data": "[]"}, "parse_error", id="array"),
        pytest.param({"text_data": "[" * 60_000}, "parse_error", id="deep nesting"),
        pytest.param({"text_data": '{"type": []}'}, "parse_error", id="unknown type"),
        pytest.param(
            {"text_data": json.dumps(RING_MESSAGE) + " " * 65_536}, "parse_error", id="oversized"
        ),
        pytest.param({"text_data": '{"type": "ring"}'}, "validation_failed", id="missing sdp"),
        pytest.param(
            {"text_data": json.dumps({"type": "ring", "sdp": "v=0\0"})},
            "validation_failed",
            id="null character",
        ),
    ],
)
async def test_malformed_message_is_refused(socket, frame, expected_code):
    await socket.send_to(**frame)

    assert (await socket.receive_json_from(TIMEOUT_SECONDS))["code"] == expected_code


async def test_message_past_rate_limit_is_refused(socket, monkeypatch):
    monkeypatch.setattr("lintel.realtime.limits.MAX_MESSAGES_PER_WINDOW", 0)

    await socket.send_json_to(RING_MESSAGE)

    assert (await socket.receive_json_from(TIMEOUT_SECONDS))["code"] == "throttled"


async def test_deactivation_closes_connection(socket):
    await Intercom.objects.aupdate(active=False)

    assert await socket.receive_output(TIMEOUT_SECONDS) == {"type": "websocket.close", "code": 4401}
