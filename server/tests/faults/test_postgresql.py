import subprocess
from uuid import uuid4

import psycopg
import pytest
from django.db import connection

from dev.processes import build_database_url, wait_until
from tests.faults.clients import (
    RECOVERY_TIMEOUT_SECONDS,
    check_in_visitor,
    list_values,
    post_until_acknowledged,
    start_check_ins,
)
from tests.support.servers import RecordingSocket
from tests.support.services import run_postgresql

pytestmark = pytest.mark.gateway

POOL_SIZE = 10


@pytest.fixture
def postgresql(exit_stack):
    return exit_stack.enter_context(run_postgresql())


@pytest.fixture
def environment(environment, postgresql):
    return environment | {"DATABASE_URL": postgresql.build_url()}


@pytest.fixture(autouse=True)
def copy_test_database(postgresql, phone, unit, open_path):
    """Copy the schema and the rows of the requested fixtures to the private server."""
    source_url = build_database_url(connection.settings_dict["NAME"])
    dump = subprocess.check_output(["pg_dump", "--format=custom", source_url])
    command = ["pg_restore", "--no-owner", "--dbname", postgresql.build_url()]
    subprocess.run(command, input=dump, check=True)


@pytest.fixture
def socket(exit_stack, server, phone):
    """A socket of the session of `phone`, which is the only one on the private server."""
    socket = RecordingSocket()
    exit_stack.callback(socket.disconnect)
    auth = {"token": phone.headers["Authorization"].removeprefix("Bearer ")}
    socket.connect(server.url, auth=auth, transports=["websocket"], wait_timeout=30)
    return socket


def fill_connection_pool(postgresql, executor, phone):
    """Block POOL_SIZE requests on a table lock, so that each takes its own connection."""
    waiting_query = "SELECT count(*) FROM pg_locks WHERE NOT granted"
    with psycopg.connect(postgresql.build_url()) as database:
        database.execute("LOCK TABLE visits_visit")
        responses = executor.map(phone.get, ["/visits"] * POOL_SIZE)
        wait_until(lambda: database.execute(waiting_query).fetchone() == (POOL_SIZE,))
    assert {response.status_code for response in responses} == {200}


def test_restart_during_writes_stores_each_once(postgresql, executor, phone, unit):
    check_ins = start_check_ins(executor, phone, unit)

    postgresql.crash()
    postgresql.start()

    visit_ids = sorted(check_in.result() for check_in in check_ins)
    assert list_values(phone, "/visits", "id") == visit_ids
    assert list_values(phone, "/access-events", "visitId") == visit_ids


def test_restart_during_door_command_logs_one_opening(
    postgresql, executor, phone, controller, open_path
):
    controller.suspend_responses()
    opening = executor.submit(post_until_acknowledged, phone, open_path, {"eventId": str(uuid4())})
    wait_until(lambda: controller.requests)

    postgresql.crash()
    postgresql.start()
    controller.resume_responses()
    opening.result()

    assert list_values(phone, "/access-events", "result") == ["ok"]
    assert len(controller.requests) == 1


def test_first_request_after_restart_succeeds_with_full_pool(postgresql, executor, phone):
    fill_connection_pool(postgresql, executor, phone)

    postgresql.crash()
    postgresql.start()

    assert phone.get("/visits").status_code == 200


def test_socket_receives_events_after_restart(postgresql, socket, phone, unit):
    postgresql.crash()
    postgresql.start()

    visit_id = check_in_visitor(phone, unit)

    assert socket.wait_for_event("visit_updated")["id"] == visit_id


def test_revoked_socket_is_disconnected_after_restart(postgresql, socket):
    postgresql.crash()
    postgresql.start()

    with psycopg.connect(postgresql.build_url()) as database:
        database.execute("UPDATE accounts_staffuser SET is_active = false")

    assert wait_until(lambda: not socket.connected, timeout_seconds=RECOVERY_TIMEOUT_SECONDS)


def test_readiness_reports_outage(postgresql, phone):
    postgresql.crash()

    assert phone.get("/internal/ready").json()["postgresql"] is False
