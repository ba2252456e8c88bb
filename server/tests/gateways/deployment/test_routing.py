import httpx
import pytest

from dev.processes import wait_until
from lintel.access.tests.fake_authentication import API_TOKEN
from lintel.access.tests.fake_controller import Reply
from tests.support.bodies import build_visit_body
from tests.support.services import reserve_port

pytestmark = pytest.mark.gateway

RELAY_HEADERS = {"Authorization": f"Bearer {API_TOKEN}"}
TOKEN_TARGETS = [
    "/controller-events?token=secret-token",
    "/streams/camera/index.m3u8?token=secret-token",
    "/residents/sign-in/secret-token/",
    "/residents/pass/secret-token/",
    "/residents/unsubscribe/secret-token/",
    "/residents//%70ass/secret-token",
    "/account/password/MQ/secret-token",
]


def send_raw_target(client, target):
    """Send a GET for `target` without the normalization that httpx applies to a URL."""
    return client.get("/", extensions={"target": target.encode()})


def read_logs_after(response, nginx, deployment):
    """Return the logs of nginx and daphne once they include the request of `response`."""
    wait_until(lambda: response.headers["X-Request-ID"] in nginx.read_logs())
    return nginx.read_logs() + deployment.log_path.read_text()


def test_http_redirects_to_https(nginx):
    response = httpx.get(f"http://127.0.0.1:{nginx.http_port}/console/", trust_env=False)

    assert response.headers["Location"] == "https://desk.example.com/console/"


@pytest.mark.parametrize(
    "target",
    [
        "/internal/ready",
        "//internal/ready",
        "/%69nternal/ready",
        "/%2569nternal/ready",
        "/internal%2Fready",
        "/INTERNAL/ready",
        "/./internal/ready",
        "/console/../internal/ready",
        "/streams/%2e%2e/internal/ready",
        "/internal/ready#/../../health",
        "https://127.0.0.1/internal/ready",
    ],
)
def test_internal_path_is_not_found(https_client, target):
    assert send_raw_target(https_client, target).json()["code"] == "not_found"


def test_root_path_header_does_not_expose_internal_path(https_client):
    response = https_client.get("/prefix/internal/ready", headers={"Daphne-Root-Path": "/prefix"})

    assert response.json()["code"] == "not_found"


def test_stream_request_reaches_relay_without_prefix(https_client, relay):
    https_client.get("/streams/camera/index.m3u8?_HLS_msn=7", headers=RELAY_HEADERS)

    assert relay.requests == [("GET", "/camera/index.m3u8?_HLS_msn=7", "")]


def test_redirect_of_relay_keeps_prefix(https_client, relay):
    relay.reply = Reply(status=302, headers={"Location": "/camera/"})

    response = https_client.get("/streams/camera", headers=RELAY_HEADERS)

    assert response.next_request.url.path == "/streams/camera/"


def test_request_id_links_logs_of_nginx_and_daphne(https_client, nginx, deployment):
    response = https_client.get("/visits")

    logs = read_logs_after(response, nginx, deployment)
    assert f"{response.headers['X-Request-ID']} GET /visits 401" in logs
    assert f"{response.headers['X-Request-ID']} django.request GET /visits 401" in logs


@pytest.mark.parametrize("target", TOKEN_TARGETS)
def test_token_is_not_logged(https_client, nginx, deployment, target):
    response = https_client.post(target, headers={"Referer": f"https://example.com{target}"})

    assert "secret-token" not in read_logs_after(response, nginx, deployment)


class TestWithoutDaphne:
    @pytest.fixture
    def daphne_ports(self):
        with reserve_port() as first_port, reserve_port() as second_port:
            yield [first_port, second_port]

    def test_response_is_json_error(self, https_client):
        response = https_client.post("/visits")

        assert (response.status_code, response.json()["code"]) == (503, "server_error")

    def test_failed_request_is_logged_without_token(self, https_client, nginx, deployment):
        response = https_client.get("/residents/pass/secret-token/")

        logs = read_logs_after(response, nginx, deployment)
        assert "GET /residents/pass/[token] 503" in logs
        assert "secret-token" not in logs


class TestWithOneDaphne:
    @pytest.fixture
    def daphne_ports(self, deployment):
        with reserve_port() as closed_port:
            yield [closed_port, deployment.daphne_ports[1]]

    def test_write_reaches_remaining_process(self, phone, unit):
        assert phone.post("/visits", json=build_visit_body(unit)).status_code == 201
