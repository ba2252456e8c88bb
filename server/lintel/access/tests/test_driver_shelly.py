import pytest

from lintel.access.tests.fake_authentication import DigestScheme
from lintel.access.tests.fake_controller import Reply


def build_request(method, parameters):
    return ("POST", "/rpc", {"id": 1, "src": "lintel", "method": method, "params": parameters})


@pytest.fixture(autouse=True)
def configure_driver(access_point, controller):
    access_point.driver = "shelly"
    access_point.username = ""
    controller.scheme = DigestScheme("SHA-256")


def test_open_sends_pulse_that_device_times(controller, open_door):
    controller.reply = Reply({"id": 1, "result": {"was_on": False}})

    open_door()

    assert controller.requests == [
        build_request("Switch.Set", {"id": 0, "on": True, "toggle_after": 3})
    ]


def test_open_reports_success(controller, open_door):
    controller.reply = Reply({"id": 1, "result": {"was_on": False}})

    assert open_door() is None


@pytest.mark.parametrize(
    ("reply", "expected_reason"),
    [
        (Reply({"id": 1, "error": {"code": -105, "message": "Bad id"}}), "refused"),
        (Reply({"id": 1, "error": {"code": 401, "message": "{}"}}), "credentials_rejected"),
        (Reply(status=429), "refused"),
    ],
)
def test_open_reports_failure(controller, open_door, reply, expected_reason):
    controller.reply = reply

    assert open_door() == expected_reason


def test_health_check_only_reads(controller, check_health):
    controller.reply = Reply({"id": 1, "result": {"id": 0, "output": False}})

    check_health()

    assert controller.requests == [build_request("Switch.GetStatus", {"id": 0})]


def test_health_check_reports_success(controller, check_health):
    controller.reply = Reply({"id": 1, "result": {"id": 0, "output": False}})

    assert check_health() is None
