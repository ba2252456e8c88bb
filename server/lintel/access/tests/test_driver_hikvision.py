import pytest

from lintel.access.tests.fake_authentication import DigestScheme
from lintel.access.tests.fake_controller import Reply

NAMESPACE = "http://www.isapi.org/ver20/XMLSchema"
LOCKOUT = "<userCheck><lockStatus>lock</lockStatus><unlockTime>1800</unlockTime></userCheck>"


def build_status(status_code, namespace=NAMESPACE):
    return (
        '<?xml version="1.0" encoding="UTF-8"?>'
        f'<ResponseStatus xmlns="{namespace}">'
        f"<statusCode>{status_code}</statusCode></ResponseStatus>"
    )


@pytest.fixture(autouse=True)
def configure_driver(access_point, controller):
    access_point.driver = "hikvision"
    controller.scheme = DigestScheme()


def test_open_sends_remote_control_command(controller, open_door):
    open_door()

    assert controller.requests == [
        (
            "PUT",
            "/ISAPI/AccessControl/RemoteControl/door/1",
            "<RemoteControlDoor><cmd>open</cmd></RemoteControlDoor>",
        )
    ]


@pytest.mark.parametrize(
    "reply",
    [
        Reply(build_status(1)),
        Reply(build_status(1, "http://www.hikvision.com/ver10/XMLSchema")),
        Reply(build_status(1, "")),
        Reply({"statusCode": 1, "statusString": "OK"}),
    ],
)
def test_status_code_1_is_success(controller, open_door, reply):
    controller.reply = reply

    assert open_door() is None


@pytest.mark.parametrize(
    ("reply", "expected_reason"),
    [
        (Reply(build_status(2)), "refused"),
        (Reply({"statusCode": 3}), "refused"),
        (Reply(build_status(4), status=403), "refused"),
        (Reply(LOCKOUT, status=403), "credentials_rejected"),
        (Reply("<ResponseStatus>"), "unconfirmed"),
    ],
)
def test_open_reports_failure(controller, open_door, reply, expected_reason):
    controller.reply = reply

    assert open_door() == expected_reason


def test_health_check_only_reads(controller, check_health):
    controller.reply = Reply(f'<DeviceInfo xmlns="{NAMESPACE}"><model>K2604</model></DeviceInfo>')

    check_health()

    assert controller.requests == [("GET", "/ISAPI/System/deviceInfo", "")]


def test_health_check_reports_success(controller, check_health):
    controller.reply = Reply(f'<DeviceInfo xmlns="{NAMESPACE}"><model>K2604</model></DeviceInfo>')

    assert check_health() is None
