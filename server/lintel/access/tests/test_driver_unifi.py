import pytest

from lintel.access.tests.fake_controller import Reply


@pytest.fixture(autouse=True)
def configure_driver(access_point):
    access_point.driver = "unifi"
    access_point.door_identifier = "4f1c"


def test_open_sends_unlock(controller, open_door):
    controller.reply = Reply({"code": "SUCCESS", "data": "success", "msg": "success"})

    open_door()

    assert controller.requests == [("PUT", "/api/v1/developer/doors/4f1c/unlock", {})]


def test_open_reports_success(controller, open_door):
    controller.reply = Reply({"code": "SUCCESS", "data": "success", "msg": "success"})

    assert open_door() is None


def test_door_identifier_stays_one_path_segment(access_point, controller, check_health):
    access_point.door_identifier = "4f1c/unlock?"

    check_health()

    assert controller.requests[0].target == "/api/v1/developer/doors/4f1c%2Funlock%3F"


@pytest.mark.parametrize(
    ("reply", "expected_reason"),
    [
        (Reply({"code": "CODE_ACCESS_TOKEN_INVALID"}), "credentials_rejected"),
        (Reply({"code": "CODE_DEVICE_DEVICE_OFFLINE"}), "unreachable"),
        (Reply({"code": "CODE_OPERATION_FORBIDDEN"}), "refused"),
        (Reply(status=429), "refused"),
    ],
)
def test_open_reports_failure(controller, open_door, reply, expected_reason):
    controller.reply = reply

    assert open_door() == expected_reason


def test_health_check_only_reads(controller, check_health):
    controller.reply = Reply({"code": "SUCCESS", "data": {"id": "4f1c", "is_bind_hub": True}})

    check_health()

    assert controller.requests == [("GET", "/api/v1/developer/doors/4f1c", "")]


def test_health_check_reports_success(controller, check_health):
    controller.reply = Reply({"code": "SUCCESS", "data": {"id": "4f1c", "is_bind_hub": True}})

    assert check_health() is None


def test_door_without_hub_is_unreachable(controller, check_health):
    controller.reply = Reply({"code": "SUCCESS", "data": {"id": "4f1c", "is_bind_hub": False}})

    assert check_health() == "unreachable"
