"""Fixtures that reach real daphne processes over HTTP and Socket.IO."""

from collections import defaultdict
from contextlib import ExitStack

import httpx
import pytest
import socketio

from dev.processes import run_daphne, wait_until
from lintel.access.tests.fake_controller import run_fake_controller
from tests.support.accounts import issue_access_token


class RecordingSocket(socketio.Client):
    """A Socket.IO client that keeps the payloads it receives, by event name."""

    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False, request_timeout=30)
        self.payloads_by_event = defaultdict(list)
        self.on("*", lambda event_name, payload: self.payloads_by_event[event_name].append(payload))

    def wait_for_event(self, event_name):
        """Remove and return the oldest payload of `event_name`."""
        return wait_until(lambda: self.payloads_by_event[event_name]).pop(0)


@pytest.fixture
def exit_stack(transactional_db):
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def start_server(exit_stack):
    return lambda **options: exit_stack.enter_context(run_daphne(**options))


@pytest.fixture
def server(start_server):
    return start_server()


@pytest.fixture
def controller(settings):
    settings.CONTROLLER_TIMEOUT_SECONDS = 60
    with run_fake_controller() as controller:
        yield controller


@pytest.fixture
def connect_http(exit_stack):
    def connect(server, user):
        client = httpx.Client(
            base_url=server.url,
            headers={"Authorization": f"Bearer {issue_access_token(user)}"},
            limits=httpx.Limits(max_connections=None),
            timeout=60,
            trust_env=False,
        )
        return exit_stack.enter_context(client)

    return connect


@pytest.fixture
def connect_socket(exit_stack):
    def connect(server, user):
        client = RecordingSocket()
        exit_stack.callback(client.disconnect)
        auth = {"token": issue_access_token(user)}
        client.connect(server.url, auth=auth, transports=["websocket"], wait_timeout=30)
        return client

    return connect
