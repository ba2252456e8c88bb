import time
from contextlib import closing
from http.client import HTTPSConnection

import pytest

from tests.gateways.deployment.nginx import run_nginx
from tests.support.services import reserve_port

pytestmark = pytest.mark.gateway

STREAM_PATH = "/streams/camera/index.m3u8"
MAX_REQUEST_COUNT = 20_000


@pytest.fixture
def nginx(exit_stack, tmp_path):
    """Without upstream servers, which would answer more slowly than the rates under test."""
    https_port, closed_port = [exit_stack.enter_context(reserve_port()) for _ in range(2)]
    return exit_stack.enter_context(
        run_nginx(
            tmp_path, https_port=https_port, daphne_ports=[closed_port] * 2, relay_port=closed_port
        )
    )


@pytest.fixture
def connection(nginx, ssl_context):
    """httpx is too slow to exceed 500 requests a second on a busy machine."""
    with closing(HTTPSConnection("127.0.0.1", nginx.https_port, context=ssl_context)) as connection:
        yield connection


def send_until_throttled(connection, path):
    """Return the number of requests that nginx accepted before its first 429."""
    for accepted_count in range(MAX_REQUEST_COUNT):
        connection.request("GET", path)
        response = connection.getresponse()
        response.read()
        if response.status == 429:
            return accepted_count
    pytest.fail(f"nginx accepted {MAX_REQUEST_COUNT} requests for {path}.")


@pytest.mark.parametrize("path", ["/visits", STREAM_PATH])
def test_throttling_starts_after_burst(connection, path):
    assert send_until_throttled(connection, path) >= 2000


@pytest.mark.parametrize(("path", "requests_per_second"), [("/visits", 100), (STREAM_PATH, 500)])
def test_throttled_client_keeps_sustained_rate(connection, path, requests_per_second):
    send_until_throttled(connection, path)

    time.sleep(1.1)

    assert send_until_throttled(connection, path) >= requests_per_second


def test_stream_requests_do_not_count_toward_general_limit(connection):
    send_until_throttled(connection, STREAM_PATH)

    assert send_until_throttled(connection, "/visits") >= 2000
