import pytest

from lintel.access.tests.fake_controller import Reply


def test_open_sends_one_pulse(controller, open_door):
    open_door()

    assert controller.requests == [("POST", "/open", {"door": 1, "pulseSeconds": 3})]


def test_open_reports_success(open_door):
    assert open_door() is None


def test_path_of_base_url_is_kept(access_point, controller, open_door):
    access_point.base_url += "/relays/lobby"

    open_door()

    assert controller.requests[0].target == "/relays/lobby/open"


@pytest.mark.parametrize(
    ("reply", "expected_reason"),
    [
        (Reply({"result": "failed"}), "refused"),
        (Reply(status=404), "refused"),
        (Reply({"result": "ok"}, status=502), "unconfirmed"),
        (Reply({}), "unconfirmed"),
        (Reply("[" * 100_000), "unconfirmed"),
    ],
)
def test_open_reports_failure(controller, open_door, reply, expected_reason):
    controller.reply = reply

    assert open_door() == expected_reason


def test_wrong_token_is_rejected(access_point, open_door):
    access_point.api_token = "wrong"

    assert open_door() == "credentials_rejected"


def test_health_check_only_reads(controller, check_health):
    check_health()

    assert controller.requests == [("GET", "/health?door=1", "")]


def test_health_check_reports_success(check_health):
    assert check_health() is None
