from uuid import uuid4

import pytest

from dev.processes import wait_until
from tests.faults.clients import list_values, post_until_acknowledged, start_check_ins


@pytest.fixture
def kill_and_restart_server(server, start_server, environment, phone):
    def kill_and_restart():
        server.process.kill()
        server.process.wait()
        phone.base_url = start_server(environment=environment).url

    return kill_and_restart


def test_kill_during_writes_stores_each_once(executor, phone, unit, kill_and_restart_server):
    check_ins = start_check_ins(executor, phone, unit)

    kill_and_restart_server()

    visit_ids = sorted(check_in.result() for check_in in check_ins)
    assert list_values(phone, "/visits", "id") == visit_ids
    assert list_values(phone, "/access-events", "visitId") == visit_ids


def test_kill_during_door_command_sends_no_second_command(
    executor, phone, controller, open_path, kill_and_restart_server
):
    controller.suspend_responses()
    opening = executor.submit(post_until_acknowledged, phone, open_path, {"eventId": str(uuid4())})
    wait_until(lambda: controller.requests)

    kill_and_restart_server()

    assert opening.result().json()["failureReason"] == "unconfirmed"
    assert len(controller.requests) == 1
