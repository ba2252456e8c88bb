import pytest

from lintel.access.tests.fake_authentication import DigestScheme
from lintel.access.tests.fake_controller import Reply

FAULT = {"Fault": "env:Sender", "FaultCode": "ter:InvalidArgVal", "FaultSubCode": "ter:NotFound"}


@pytest.fixture(autouse=True)
def configure_driver(access_point, controller):
    access_point.driver = "axis"
    access_point.door_identifier = "Door0"
    controller.scheme = DigestScheme()


def test_open_sends_access_door(controller, open_door):
    controller.reply = Reply({})

    open_door()

    assert controller.requests == [
        ("POST", "/vapix/doorcontrol", {"tdc:AccessDoor": {"Token": "Door0"}})
    ]


def test_open_reports_success(controller, open_door):
    controller.reply = Reply({})

    assert open_door() is None


@pytest.mark.parametrize(
    ("reply", "expected_reason"),
    [
        (Reply(FAULT), "refused"),
        (Reply(FAULT, status=400), "refused"),
        (Reply({"error": "unknown"}), "unconfirmed"),
    ],
)
def test_open_reports_failure(controller, open_door, reply, expected_reason):
    controller.reply = reply

    assert open_door() == expected_reason


def test_health_check_only_reads(controller, check_health):
    controller.reply = Reply({"DoorState": {"DoorMode": "Locked", "Alarm": "Normal"}})

    check_health()

    assert controller.requests == [
        ("POST", "/vapix/doorcontrol", {"tdc:GetDoorState": {"Token": "Door0"}})
    ]


def test_health_check_reports_success(controller, check_health):
    controller.reply = Reply({"DoorState": {"DoorMode": "Locked", "Alarm": "Normal"}})

    assert check_health() is None
