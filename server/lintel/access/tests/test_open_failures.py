from uuid import UUID

import pytest

from lintel.accounts.tests.factories import StaffUserFactory
from lintel.alerts.models import Alert

EVENT_ID = UUID(int=1)


@pytest.fixture
def post_failure(staff_client, access_point):
    url = f"/access-points/{access_point.id}/open-failures"
    default_body = {"eventId": EVENT_ID, "at": "2024-03-01T14:00:00Z"}
    return lambda **body: staff_client.post(url, default_body | body)


def test_failure_is_logged_as_timeout_at_original_time(post_failure):
    event = post_failure().json()

    assert (event["failureReason"], event["at"]) == ("timeout", "2024-03-01T14:00:00Z")


def test_timeout_is_an_unconfirmed_alert(post_failure):
    post_failure()

    assert Alert.objects.get().kind == "remote_open_unconfirmed"


def test_logging_sends_no_command(controller, post_failure):
    post_failure()

    assert controller.request_headers == []


def test_record_of_server_is_kept(post_open, post_failure):
    post_open(eventId=EVENT_ID)

    assert post_failure().json()["result"] == "ok"


def test_delayed_request_after_logged_failure_sends_nothing(controller, post_open, post_failure):
    post_failure()

    assert post_open(eventId=EVENT_ID).json()["result"] == "failed"
    assert controller.request_headers == []


def test_repeated_failure_adds_one_alert(post_failure):
    post_failure()
    post_failure()

    assert Alert.objects.count() == 1


def test_actor_is_user_who_recorded_failure(site, post_failure):
    user = StaffUserFactory(site=site, name="Marcus Bell")

    assert post_failure(recordedBy=user.id).json()["actorName"] == "Marcus Bell"
