import pytest
from rest_framework.exceptions import ValidationError

from lintel.calls.apps import check_ice_servers
from lintel.calls.errors import NotCallParticipantError
from lintel.calls.models import CallLog
from lintel.calls.services import intercoms, phones
from lintel.calls.tests.samples import ANSWER_SDP, CANDIDATE_PAYLOAD, CANDIDATE_VALUES, OFFER_SDP


def test_ring_publishes_offer_without_ice_servers(connection, capture_events):
    with capture_events() as events:
        intercoms.start_call(connection, sdp=OFFER_SDP)

    assert events["call_ringing"][0]["offer"] == {"sdp": OFFER_SDP, "iceServers": []}


def test_offer_includes_configured_ice_servers(connection, capture_events, settings):
    settings.ICE_SERVERS = [{"urls": ["stun:stun.example"]}]

    with capture_events() as events:
        intercoms.start_call(connection, sdp=OFFER_SDP)

    assert events["call_ringing"][0]["offer"]["iceServers"] == [{"urls": ["stun:stun.example"]}]


def test_system_check_rejects_invalid_ice_servers(settings):
    settings.ICE_SERVERS = [{"urls": "stun:stun.example"}]

    assert [error.id for error in check_ice_servers()] == ["calls.E001"]


def test_answer_publishes_name_of_user(ringing_call, phone, capture_events):
    with capture_events() as events:
        phones.answer_call(phone, call_id=ringing_call.id, sdp=ANSWER_SDP)

    assert events["call_answered"][0]["answeredByName"] == "Camila Rojas"


def test_answer_reaches_intercom(ringing_call, phone, capture_events, intercom_messages):
    with capture_events():
        phones.answer_call(phone, call_id=ringing_call.id, sdp=ANSWER_SDP)

    assert intercom_messages == [
        {"type": "answer", "callId": str(ringing_call.id), "sdp": ANSWER_SDP}
    ]


def test_early_intercom_candidate_is_sent_after_answer(
    connection, ringing_call, phone, capture_events
):
    intercoms.relay_candidate(connection, call_id=ringing_call.id, candidate=CANDIDATE_VALUES)

    with capture_events() as events:
        phones.answer_call(phone, call_id=ringing_call.id, sdp=ANSWER_SDP)

    assert events["call_candidate"] == [
        {"callId": str(ringing_call.id), "candidate": CANDIDATE_PAYLOAD}
    ]


def test_early_candidate_past_limit_is_refused(connection, ringing_call):
    CallLog.objects.update(pending_candidates=[CANDIDATE_VALUES] * 50)

    with pytest.raises(ValidationError):
        intercoms.relay_candidate(connection, call_id=ringing_call.id, candidate=CANDIDATE_VALUES)


def test_only_answering_phone_can_send_candidate(active_call, second_phone):
    with pytest.raises(NotCallParticipantError):
        phones.relay_candidate(second_phone, call_id=active_call.id, candidate=CANDIDATE_VALUES)


def test_ended_call_keeps_no_offer(connection, ringing_call):
    intercoms.hang_up_call(connection, call_id=ringing_call.id)

    assert CallLog.objects.get().offer_sdp == ""
