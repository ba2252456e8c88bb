from uuid import uuid4

import pytest

from lintel.access.models import AccessEvent
from lintel.access.tests.factories import AccessPointFactory
from lintel.access.tests.fake_controller import Reply
from lintel.calls.models import CallLog, Intercom
from lintel.calls.services import phones
from lintel.calls.tests.factories import IntercomFactory

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def intercom(site, controller):
    access_point = AccessPointFactory(site=site, base_url=controller.url)
    return IntercomFactory(site=site, access_point=access_point)


@pytest.fixture
def open_door(staff_client, ringing_call):
    return lambda **body: staff_client.post(f"/call-logs/{ringing_call.id}/open-door", body)


def test_answer_and_open_door_are_logged(active_call, open_door, staff_client):
    open_door()

    call = staff_client.get(f"/call-logs/{active_call.id}").json()
    assert (call["outcome"], call["doorOpened"]) == ("answered", True)


def test_door_opens_while_call_rings(open_door):
    assert open_door().json()["result"] == "ok"


def test_opening_creates_access_event(open_door, staff_user):
    open_door()

    assert list(AccessEvent.objects.values_list("kind", "actor")) == [
        ("remote_open", staff_user.id)
    ]


def test_opening_is_sent_to_intercom(open_door, capture_events, intercom_messages):
    with capture_events():
        open_door()

    assert [message["type"] for message in intercom_messages] == ["door_opened"]


def test_failed_opening_does_not_set_door_opened(open_door, controller):
    controller.reply = Reply(status=500)

    open_door()

    assert CallLog.objects.get().door_opened is False


def test_repeated_event_id_sends_one_command(open_door, controller):
    event_id = uuid4()

    open_door(eventId=event_id)
    open_door(eventId=event_id)

    assert len(controller.requests) == 1


def test_media_failure_keeps_door_opened(active_call, open_door, phone):
    open_door()

    phones.hang_up_call(phone, call_id=active_call.id, media_failed=True)

    assert CallLog.objects.get().door_opened is True


def test_expired_call_cannot_open_door(open_door, clock):
    clock.shift(30)

    assert open_door().json()["code"] == "call_ended"


def test_intercom_without_door_is_refused(open_door):
    Intercom.objects.update(access_point=None)

    assert open_door().json()["code"] == "no_linked_door"
