import pytest

from lintel.access.tests.fake_authentication import DigestScheme
from lintel.access.tests.fake_controller import Reply

OPEN_TARGET = "/cgi-bin/accessControl.cgi?action=openDoor&UserID=101&Type=Remote&channel=1"


@pytest.fixture(autouse=True)
def configure_driver(access_point, controller):
    access_point.driver = "dahua"
    controller.scheme = DigestScheme()


def test_open_sends_open_door(controller, open_door):
    controller.reply = Reply("OK\r\n")

    open_door()

    assert controller.requests == [("GET", OPEN_TARGET, "")]


@pytest.mark.parametrize("algorithm", ["MD5", "SHA-256"])
def test_open_reports_success(controller, open_door, algorithm):
    controller.scheme = DigestScheme(algorithm)
    controller.reply = Reply("OK\r\n")

    assert open_door() is None


@pytest.mark.parametrize(
    ("reply", "expected_reason"),
    [
        (Reply("Error\r\n"), "refused"),
        (Reply("Error\r\nBad Request!", status=400), "refused"),
        (Reply(status=404), "refused"),
        (Reply(""), "unconfirmed"),
    ],
)
def test_open_reports_failure(controller, open_door, reply, expected_reason):
    controller.reply = reply

    assert open_door() == expected_reason


def test_health_check_only_reads(controller, check_health):
    controller.reply = Reply("type=ASI7213X\r\n")

    check_health()

    assert controller.requests == [("GET", "/cgi-bin/magicBox.cgi?action=getDeviceType", "")]


def test_health_check_reports_success(controller, check_health):
    controller.reply = Reply("type=ASI7213X\r\n")

    assert check_health() is None
