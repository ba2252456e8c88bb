import pytest

from lintel.access.tests.fake_authentication import DigestScheme
from lintel.access.tests.fake_controller import Reply


def build_capabilities(**switch):
    return Reply({"success": True, "result": {"switches": [{"switch": 2, **switch}]}})


@pytest.fixture(autouse=True)
def configure_driver(access_point, controller):
    access_point.driver = "2n"
    access_point.output_number = 2
    controller.scheme = DigestScheme()
    controller.reply = Reply({"success": True})
    controller.replies_by_path["/api/switch/caps"] = build_capabilities(
        enabled=True, mode="monostable"
    )


def test_open_triggers_monostable_switch(controller, open_door):
    open_door()

    assert controller.requests == [
        ("GET", "/api/switch/caps?switch=2", ""),
        ("GET", "/api/switch/ctrl?switch=2&action=trigger", ""),
    ]


def test_open_reports_success(open_door):
    assert open_door() is None


@pytest.mark.parametrize(
    ("switch", "expected_reason"),
    [({"enabled": True, "mode": "bistable"}, "not_monostable"), ({"enabled": False}, "refused")],
)
def test_unsuitable_switch_is_not_triggered(controller, open_door, switch, expected_reason):
    controller.replies_by_path["/api/switch/caps"] = build_capabilities(**switch)

    assert open_door() == expected_reason
    assert controller.requests == [("GET", "/api/switch/caps?switch=2", "")]


@pytest.mark.parametrize(
    ("error_code", "expected_reason"),
    [(4, "refused"), (14, "refused"), (9, "credentials_rejected"), (10, "credentials_rejected")],
)
def test_error_with_http_200_is_failure(controller, open_door, error_code, expected_reason):
    controller.reply = Reply({"success": False, "error": {"code": error_code}})

    assert open_door() == expected_reason


def test_health_check_only_reads(controller, check_health):
    check_health()

    assert controller.requests == [("GET", "/api/switch/caps?switch=2", "")]


def test_health_check_reports_success(check_health):
    assert check_health() is None
