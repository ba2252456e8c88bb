import pytest

from lintel.access.models import AccessPoint
from lintel.access.services.access_points import save_access_point
from lintel.access.services.health import check_connection
from lintel.access.tasks import check_access_points
from lintel.access.tests.factories import AccessPointFactory
from lintel.access.tests.fake_authentication import API_TOKEN
from lintel.access.tests.fake_controller import Reply


@pytest.fixture
def rejected_access_point(access_point):
    AccessPoint.objects.update(api_token="wrong")
    check_access_points()
    return AccessPoint.objects.get()


def test_failed_check_publishes_offline_door(clock, access_point, controller, capture_events):
    controller.reply = Reply(status=503)

    with capture_events() as events:
        check_access_points()

    [payload] = events["access_point_updated"]
    assert (payload["online"], payload["offlineSince"]) == (False, "2027-03-01T15:00:00Z")


def test_unchanged_health_publishes_nothing(access_point, capture_events):
    with capture_events() as events:
        check_access_points()

    assert events == {}


def test_each_door_gets_own_result(access_point, controller):
    AccessPointFactory(name="Pool gate", base_url=f"{controller.url}/pool")
    controller.replies_by_path["/pool/health"] = Reply(status=503)

    check_access_points()

    assert dict(AccessPoint.objects.values_list("name", "online")) == {
        "Main entrance": True,
        "Pool gate": False,
    }


def test_unexpected_error_does_not_stop_other_checks(access_point, controller):
    AccessPointFactory(base_url=controller.url, certificate="not PEM")
    AccessPoint.objects.update(online=False)

    check_access_points()

    assert AccessPoint.objects.get(online=True) == access_point


def test_inactive_door_is_not_checked(access_point, controller):
    AccessPoint.objects.update(active=False)

    check_access_points()

    assert controller.request_headers == []


def test_rejected_credentials_stop_checks(rejected_access_point, controller):
    check_access_points()

    assert len(controller.request_headers) == 1


def test_edited_credentials_resume_checks(rejected_access_point):
    rejected_access_point.api_token = API_TOKEN
    save_access_point(rejected_access_point, changed_fields=["api_token"])

    check_access_points()

    assert AccessPoint.objects.get().online


def test_edited_name_does_not_resume_checks(rejected_access_point):
    save_access_point(rejected_access_point, changed_fields=["name"])

    assert AccessPoint.objects.get().credentials_rejected


def test_connection_test_opens_no_door(access_point, controller):
    assert check_connection(access_point) is None
    assert controller.requests == [("GET", "/health?door=1", "")]


def test_successful_connection_test_resumes_checks(access_point):
    AccessPoint.objects.update(credentials_rejected=True)

    check_connection(access_point)

    assert not AccessPoint.objects.get().credentials_rejected
