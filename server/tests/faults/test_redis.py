import pytest
from websockets.exceptions import ConnectionClosed

from dev.processes import wait_until
from lintel.calls.models import CallLog
from tests.faults.clients import list_values, wait_until_ready
from tests.support.bodies import build_visit_body
from tests.support.services import run_redis

pytestmark = pytest.mark.gateway


@pytest.fixture
def redis(exit_stack):
    return exit_stack.enter_context(run_redis())


@pytest.fixture
def environment(environment, redis):
    return environment | {"REDIS_URL": redis.url}


@pytest.fixture
def socket(connect_socket, server, staff_user, phone, unit):
    """A socket that has received an event, which shows that its process is subscribed."""
    socket = connect_socket(server, staff_user)
    phone.post("/visits", json=build_visit_body(unit))
    socket.wait_for_event("visit_updated")
    return socket


@pytest.fixture
def reconnect_socket(socket, connect_socket, server, staff_user):
    def reconnect():
        wait_until(lambda: not socket.connected)
        return connect_socket(server, staff_user)

    return reconnect


def test_write_is_stored_during_outage(redis, phone, unit):
    redis.crash()

    response = phone.post("/visits", json=build_visit_body(unit))

    assert list_values(phone, "/visits", "id") == [response.json()["id"]]


def test_door_opens_once_during_outage(redis, phone, controller, open_path):
    redis.crash()

    assert phone.post(open_path).json()["result"] == "ok"
    assert len(controller.requests) == 1


def test_readiness_reports_outage(redis, phone):
    redis.crash()

    availability = phone.get("/internal/ready").json()

    assert availability == {"postgresql": True, "redis": False, "worker": False}


def test_restart_makes_phone_reconnect_and_events_resume(redis, reconnect_socket, phone, unit):
    redis.crash()
    redis.start()
    new_socket = reconnect_socket()

    visit = phone.post("/visits", json=build_visit_body(unit)).json()

    assert new_socket.wait_for_event("visit_updated") == visit


def test_outage_ends_call(redis, server, socket, connect_intercom):
    call_id = connect_intercom(server).start_call()

    redis.crash()

    call = wait_until(CallLog.objects.filter(id=call_id, state="ended").first)
    assert call.end_reason == "intercom_disconnected"


def test_reconnected_intercom_rings_after_restart(
    redis, server, reconnect_socket, connect_intercom
):
    intercom = connect_intercom(server)
    intercom.start_call()
    redis.crash()
    with pytest.raises(ConnectionClosed):
        intercom.wait_for_message("ended")
    redis.start()
    new_socket = reconnect_socket()

    call_id = connect_intercom(server).start_call()

    assert new_socket.wait_for_event("call_ringing")["id"] == call_id


def test_worker_resumes_after_restart(redis, phone, run_worker):
    with run_worker():
        wait_until_ready(phone)

        redis.crash()
        redis.start()

        assert wait_until_ready(phone)
