import pytest

from lintel.alerts.models import Alert
from lintel.calls.errors import (
    CallAnsweredError,
    CallEndedError,
    IntercomBusyError,
    NotCallParticipantError,
)
from lintel.calls.services import intercoms, phones
from lintel.calls.tests.queries import get_call_status
from lintel.calls.tests.samples import ANSWER_SDP, OFFER_SDP


def test_new_call_rings_without_outcome(ringing_call):
    assert get_call_status(ringing_call) == ("ringing", None, None)


def test_intercom_cannot_ring_during_its_call(connection, ringing_call):
    with pytest.raises(IntercomBusyError):
        intercoms.start_call(connection, sdp=OFFER_SDP)


def test_answer_activates_call(active_call):
    assert get_call_status(active_call) == ("active", "answered", None)


def test_second_answer_is_refused(active_call, second_phone):
    with pytest.raises(CallAnsweredError):
        phones.answer_call(second_phone, call_id=active_call.id, sdp=ANSWER_SDP)


def test_answer_to_cancelled_call_is_refused(connection, ringing_call, phone):
    intercoms.hang_up_call(connection, call_id=ringing_call.id)

    with pytest.raises(CallEndedError):
        phones.answer_call(phone, call_id=ringing_call.id, sdp=ANSWER_SDP)


def test_call_rings_while_one_user_has_not_declined(ringing_call, phone, second_phone):
    phones.decline_call(phone, call_id=ringing_call.id)

    assert get_call_status(ringing_call) == ("ringing", None, None)


def test_call_is_declined_once_every_user_has_declined(ringing_call, phone, second_phone):
    phones.decline_call(phone, call_id=ringing_call.id)
    phones.decline_call(second_phone, call_id=ringing_call.id)

    assert get_call_status(ringing_call) == ("ended", "declined", "declined")


def test_decline_ignores_disconnected_user(ringing_call, phone, second_phone):
    phones.disconnect_phone(second_phone.sid)

    phones.decline_call(phone, call_id=ringing_call.id)

    assert get_call_status(ringing_call) == ("ended", "declined", "declined")


def test_decline_ignores_user_of_other_site(ringing_call, phone, outsider_phone):
    phones.decline_call(phone, call_id=ringing_call.id)

    assert get_call_status(ringing_call) == ("ended", "declined", "declined")


def test_repeated_decline_is_stored_once(ringing_call, phone, second_phone):
    phones.decline_call(phone, call_id=ringing_call.id)
    phones.decline_call(phone, call_id=ringing_call.id)

    ringing_call.refresh_from_db()
    assert ringing_call.declined_by == [phone.user.id]


def test_decline_of_answered_call_is_refused(active_call, second_phone):
    with pytest.raises(CallAnsweredError):
        phones.decline_call(second_phone, call_id=active_call.id)


def test_cancelled_call_is_missed(connection, ringing_call):
    intercoms.hang_up_call(connection, call_id=ringing_call.id)

    assert get_call_status(ringing_call) == ("ended", "missed", "cancelled")


def test_phone_hangup_ends_call_as_answered(active_call, phone):
    phones.hang_up_call(phone, call_id=active_call.id)

    assert get_call_status(active_call) == ("ended", "answered", "phone_hangup")


def test_intercom_hangup_ends_call_as_answered(connection, active_call):
    intercoms.hang_up_call(connection, call_id=active_call.id)

    assert get_call_status(active_call) == ("ended", "answered", "intercom_hangup")


def test_only_answering_phone_can_hang_up(active_call, second_phone):
    with pytest.raises(NotCallParticipantError):
        phones.hang_up_call(second_phone, call_id=active_call.id)


def test_media_failure_ends_call_as_missed(active_call, phone):
    phones.hang_up_call(phone, call_id=active_call.id, media_failed=True)

    assert get_call_status(active_call) == ("ended", "missed", "media_failed")


def test_media_failure_keeps_answering_user(active_call, phone):
    phones.hang_up_call(phone, call_id=active_call.id, media_failed=True)

    active_call.refresh_from_db()
    assert active_call.answered_by == phone.user


def test_missed_call_raises_alert(connection, ringing_call):
    intercoms.hang_up_call(connection, call_id=ringing_call.id)

    assert list(Alert.objects.values_list("kind", "subject_id", "location")) == [
        ("missed_call", ringing_call.id, "Main entrance")
    ]


def test_answered_call_raises_no_alert(active_call, phone):
    phones.hang_up_call(phone, call_id=active_call.id)

    assert not Alert.objects.exists()
