from dataclasses import replace
from datetime import timedelta

import pytest

from lintel.access.models import AccessEvent, AccessPoint, ControllerEvent
from lintel.access.tasks import delete_old_controller_events
from lintel.access.tests.factories import AccessPointFactory
from lintel.access.webhook import views
from lintel.access.webhook.urls import build_webhook_url
from lintel.devices.tokens import issue_device_token

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def exhaust_denial_limit(monkeypatch, post_event):
    monkeypatch.setattr(views, "EVENT_RATE_LIMIT", replace(views.EVENT_RATE_LIMIT, max_count=1))
    post_event("denied")


def test_denial_adds_audible_alert(post_event, capture_events):
    with capture_events() as events:
        post_event("denied")

    [alert] = events["alert"]
    assert (alert["kind"], alert["isAudible"]) == ("denied", True)


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_action_url_records_event(anonymous_client, webhook_url, method):
    anonymous_client.generic(method, f"{webhook_url}&kind=denied")

    assert AccessEvent.objects.get().kind == "denied"


def test_bearer_token_is_accepted(anonymous_client, access_point):
    headers = {"Authorization": f"Bearer {issue_device_token(access_point)}"}

    response = anonymous_client.post("/controller-events", {"kind": "denied"}, headers=headers)

    assert response.status_code == 200


def test_webhook_url_is_absolute(settings):
    settings.PUBLIC_URL = "https://desk.example"

    assert build_webhook_url("abc") == "https://desk.example/controller-events?token=abc"


@pytest.mark.parametrize("query", ["", "token=", "token=wrong", "token=%00"])
def test_invalid_token_is_401(anonymous_client, access_point, query):
    assert anonymous_client.get(f"/controller-events?kind=forced&{query}").status_code == 401


def test_token_of_inactive_door_is_401(post_event):
    AccessPoint.objects.update(active=False)

    assert post_event("forced").status_code == 401


def test_rejected_request_does_not_log_token(post_event, caplog):
    post_event("unknown")

    assert caplog.messages == ["Bad Request: /controller-events"]


def test_unknown_kind_names_field(post_event):
    assert list(post_event("unknown").json()["fields"]) == ["kind"]


def test_repeated_id_creates_nothing(post_event, clock):
    post_event("denied", id=17)
    clock.shift(timedelta(days=1))
    post_event("denied", id=17)

    assert AccessEvent.objects.count() == 1


def test_events_with_distinct_ids_do_not_merge(post_event):
    post_event("denied", id=17)
    post_event("denied", id=18)

    assert AccessEvent.objects.count() == 2


def test_id_is_unique_only_per_door(anonymous_client, site, post_event):
    token = issue_device_token(AccessPointFactory(site=site))
    post_event("denied", id=17)

    anonymous_client.get(f"/controller-events?token={token}&kind=denied&id=17")

    assert AccessEvent.objects.count() == 2


def test_replay_creates_nothing(post_event):
    response = post_event("forced", replay=True)

    assert (response.status_code, AccessEvent.objects.count()) == (200, 0)


@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(1.9, 1), (2.1, 2)])
def test_event_without_id_merges_for_two_seconds(post_event, clock, delay_seconds, expected_count):
    post_event("denied")
    clock.shift(delay_seconds)
    post_event("denied")

    assert AccessEvent.objects.count() == expected_count


def test_events_of_different_kinds_do_not_merge(post_event):
    post_event("denied")
    post_event("forced")

    assert AccessEvent.objects.count() == 2


def test_event_past_rate_limit_is_429(exhaust_denial_limit, post_event):
    assert post_event("denied").status_code == 429


def test_denials_do_not_exhaust_limit_of_forced_events(exhaust_denial_limit, post_event):
    assert post_event("forced").status_code == 200


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_controller_event_is_kept_for_30_days(post_event, clock, age_days, expected_count):
    post_event("unlock")
    clock.shift(timedelta(days=age_days))

    delete_old_controller_events()

    assert ControllerEvent.objects.count() == expected_count
