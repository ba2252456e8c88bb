from concurrent.futures import ThreadPoolExecutor
from http.client import HTTPConnection
from uuid import uuid4

import pytest

from dev.processes import wait_until
from lintel.access.models import AccessEvent
from lintel.access.tests.factories import AccessPointFactory
from lintel.alerts.models import Incident
from lintel.devices.tokens import issue_device_token


@pytest.fixture
def server(start_server):
    # A suspended controller stays pending until the test resumes it, on a machine of any speed.
    return start_server(environment={"CONTROLLER_TIMEOUT_SECONDS": "600"})


@pytest.fixture
def client(server, connect_http, staff_user):
    return connect_http(server, staff_user)


@pytest.fixture
def access_point(site, controller):
    return AccessPointFactory(site=site, base_url=controller.url)


@pytest.fixture
def open_url(access_point):
    return f"/access-points/{access_point.id}/open"


@pytest.fixture
def post_forced_events(client, access_point):
    def post_in_parallel(event_ids):
        url = f"/controller-events?token={issue_device_token(access_point)}&kind=forced"
        with ThreadPoolExecutor(len(event_ids)) as executor:
            for response in executor.map(
                client.post, (f"{url}&id={event_id}" for event_id in event_ids)
            ):
                response.raise_for_status()

    return post_in_parallel


def test_visit_list_responds_while_50_open_commands_hang(client, controller, open_url):
    controller.suspend_responses()

    with ThreadPoolExecutor(50) as executor:
        responses = executor.map(client.post, [open_url] * 50)
        wait_until(lambda: len(controller.requests) == 50)
        status_code = client.get("/visits").status_code
        pending_count = AccessEvent.objects.exclude(pending_since=None).count()
        controller.resume_responses()

    assert (status_code, pending_count) == (200, 50)
    assert {response.json()["result"] for response in responses} == {"ok"}


def test_parallel_requests_with_one_event_id_pulse_once(client, controller, open_url):
    body = {"eventId": str(uuid4())}

    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(lambda url: client.post(url, json=body), [open_url] * 20))

    assert {response.status_code for response in responses} == {200}
    assert len(controller.requests) == 1


def test_attempt_is_logged_when_client_disconnects(client, controller, open_url):
    controller.suspend_responses()
    connection = HTTPConnection(client.base_url.host, client.base_url.port)
    connection.request("POST", open_url, headers=client.headers)
    wait_until(lambda: controller.requests)

    connection.close()

    [event] = wait_until(lambda: client.get("/access-events").json()["results"])
    assert event["failureReason"] == "unconfirmed"


def test_opening_reaches_socket(server, client, connect_socket, staff_user, open_url):
    socket = connect_socket(server, staff_user)

    client.post(open_url)

    assert socket.wait_for_event("access_event")["result"] == "ok"


def test_parallel_forced_events_count_once_each_in_one_incident(post_forced_events):
    post_forced_events([1, 2, 3, 4, 5] * 4)

    assert Incident.objects.get().occurrence_count == 5
