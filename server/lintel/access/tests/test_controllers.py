"""Rules that apply to every driver."""

import gzip
import socket
from unittest.mock import patch

import pytest

from lintel.access.models import AccessPoint
from lintel.access.tests.fake_authentication import BasicScheme, DigestScheme
from lintel.access.tests.fake_controller import Reply

for_each_driver = pytest.mark.parametrize("driver", AccessPoint.Driver.values)
LOGIN_PAGE = Reply("<html><body>Sign in</body></html>")


@for_each_driver
def test_unrelated_page_does_not_confirm_opening(access_point, controller, open_door, driver):
    access_point.driver = driver
    controller.reply = LOGIN_PAGE

    with patch.object(controller.scheme, "is_authorized", return_value=True):
        assert open_door() == "unconfirmed"


@for_each_driver
def test_unrelated_page_fails_health_check(access_point, controller, check_health, driver):
    access_point.driver = driver
    controller.reply = LOGIN_PAGE

    with patch.object(controller.scheme, "is_authorized", return_value=True):
        assert check_health() == "unconfirmed"


def test_wrong_password_is_sent_once(access_point, controller, open_door):
    access_point.driver = "dahua"
    access_point.password = "wrong"
    controller.scheme = DigestScheme()

    assert open_door() == "credentials_rejected"
    assert ["Authorization" in headers for headers in controller.request_headers] == [False, True]


def test_basic_challenge_over_http_gets_no_credentials(access_point, controller, open_door):
    access_point.driver = "axis"
    controller.scheme = BasicScheme()

    assert open_door() == "credentials_rejected"
    assert ["Authorization" in headers for headers in controller.request_headers] == [False]


def test_unknown_digest_algorithm_is_failure(access_point, controller, open_door):
    access_point.driver = "axis"
    controller.scheme = DigestScheme("CRC32")

    assert open_door() == "unconfirmed"


@pytest.mark.parametrize("host", ["127.0.0.1", "localhost"])
@pytest.mark.parametrize("device_networks", [[], ["127.0.0.2/32"]])
def test_address_outside_device_networks_gets_no_request(
    access_point, controller, open_door, host, device_networks
):
    access_point.base_url = f"http://{host}:{controller.server_port}"
    access_point.site.device_networks = device_networks

    assert open_door() == "address_not_allowed"
    assert controller.request_headers == []


def test_connection_uses_checked_address_without_second_lookup(access_point, controller, open_door):
    access_point.base_url = f"http://door.invalid:{controller.server_port}"
    records = socket.getaddrinfo("127.0.0.1", None)

    with patch("socket.getaddrinfo", side_effect=[records, socket.gaierror()]):
        assert open_door() is None


def test_host_header_keeps_configured_name(access_point, controller, open_door):
    access_point.base_url = f"http://localhost:{controller.server_port}"

    open_door()

    assert controller.request_headers[0]["Host"] == f"localhost:{controller.server_port}"


def test_redirect_is_not_followed(controller, open_door):
    controller.replies_by_path["/open"] = Reply(status=307, headers={"Location": "/moved"})

    assert open_door() == "refused"
    assert len(controller.requests) == 1


def test_proxy_variable_is_ignored(controller, open_door, monkeypatch):
    monkeypatch.setenv("http_proxy", controller.url)
    monkeypatch.setenv("no_proxy", "")

    open_door()

    assert controller.requests[0].target == "/open"


def test_oversized_response_is_discarded(controller, open_door):
    controller.reply = Reply({"result": "ok", "padding": "x" * 256 * 1024})

    assert open_door() == "unconfirmed"


def test_response_is_not_decompressed(controller, open_door):
    controller.reply = Reply(
        gzip.compress(b'{"result": "ok"}'), headers={"Content-Encoding": "gzip"}
    )

    assert open_door() == "unconfirmed"


def test_truncated_response_is_not_retried(controller, open_door):
    controller.reply = Reply("{", headers={"Content-Length": 100})

    assert open_door() == "unconfirmed"
    assert len(controller.requests) == 1


def test_closed_port_is_unreachable(access_point, open_door):
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        access_point.base_url = f"http://127.0.0.1:{bound_socket.getsockname()[1]}"

        assert open_door() == "unreachable"


def test_unresolved_host_is_unreachable(open_door):
    with patch("socket.getaddrinfo", side_effect=socket.gaierror):
        assert open_door() == "unreachable"
