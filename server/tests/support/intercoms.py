"""A WebSocket intercom that connects to a real daphne process."""

import json

import pytest
from websockets.sync.client import connect

from lintel.calls.credentials import issue_intercom_secret
from lintel.calls.tests.factories import IntercomFactory
from lintel.calls.tests.samples import OFFER_SDP


class IntercomClient:
    def __init__(self, socket):
        self.socket = socket

    def send_message(self, message_type, **payload):
        self.socket.send(json.dumps({"type": message_type, **payload}))

    def wait_for_message(self, message_type):
        while (message := json.loads(self.socket.recv(timeout=90)))["type"] != message_type:
            pass
        return message

    def start_call(self):
        self.send_message("ring", sdp=OFFER_SDP)
        return self.wait_for_message("ringing")["callId"]


@pytest.fixture
def connect_intercom(exit_stack, site):
    def connect_to(server):
        headers = {"Authorization": f"Bearer {issue_intercom_secret(IntercomFactory(site=site))}"}
        url = f"{server.url.replace('http', 'ws')}/ws/intercom"
        socket = connect(url, additional_headers=headers, proxy=None)
        return IntercomClient(exit_stack.enter_context(socket))

    return connect_to
