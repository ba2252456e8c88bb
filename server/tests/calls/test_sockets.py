"""Calls through real daphne processes, with Socket.IO phones and a WebSocket intercom."""

import json
from concurrent.futures import ThreadPoolExecutor

from dev.processes import wait_until
from lintel.accounts.tests.factories import StaffUserFactory
from lintel.calls.tasks import send_test_ring
from lintel.calls.tests.samples import ANSWER_SDP, CANDIDATE_PAYLOAD, OFFER_SDP
from lintel.realtime.publishing import publish_event

UNKNOWN_CALL = {"callId": "00000000-0000-4000-8000-000000000000"}


def send_event(phone, event_name, payload):
    """Return the acknowledgement's error code, or None if the server accepted the event."""
    error = phone.call(event_name, payload)["error"]
    return error and error["code"]


def answer_call(phone, call_id):
    return send_event(phone, "call_answer", {"callId": call_id, "sdp": ANSWER_SDP})


def test_call_is_signalled_across_two_processes(
    start_server, connect_socket, connect_intercom, staff_user
):
    phone = connect_socket(start_server(), staff_user)
    intercom = connect_intercom(start_server())

    call_id = intercom.start_call()
    assert phone.wait_for_event("call_ringing")["offer"]["sdp"] == OFFER_SDP

    answer_call(phone, call_id)
    assert intercom.wait_for_message("answer")["sdp"] == ANSWER_SDP

    send_event(phone, "call_candidate", {"callId": call_id, "candidate": CANDIDATE_PAYLOAD})
    assert intercom.wait_for_message("candidate")["candidate"] == CANDIDATE_PAYLOAD

    intercom.send_message("candidate", callId=call_id, candidate=None)
    assert phone.wait_for_event("call_candidate") == {"callId": call_id, "candidate": None}

    send_event(phone, "call_hangup", {"callId": call_id})
    assert intercom.wait_for_message("ended")["endReason"] == "phone_hangup"


def test_one_of_two_concurrent_answers_wins(start_server, connect_socket, connect_intercom, site):
    servers = [start_server(), start_server()]
    phones = [connect_socket(server, StaffUserFactory(site=site)) for server in servers]
    call_id = connect_intercom(servers[0]).start_call()

    with ThreadPoolExecutor() as executor:
        error_codes = set(executor.map(answer_call, phones, [call_id, call_id]))

    assert error_codes == {None, "call_answered"}


def test_decline_reaches_intercom(server, connect_socket, connect_intercom, staff_user):
    phone, intercom = connect_socket(server, staff_user), connect_intercom(server)

    send_event(phone, "call_decline", {"callId": intercom.start_call()})

    assert intercom.wait_for_message("ended")["endReason"] == "declined"


def test_closed_phone_socket_ends_call(server, connect_socket, connect_intercom, staff_user):
    phone, intercom = connect_socket(server, staff_user), connect_intercom(server)
    answer_call(phone, intercom.start_call())

    phone.eio.ws.abort()

    assert intercom.wait_for_message("ended")["endReason"] == "phone_disconnected"


def test_closed_intercom_socket_ends_call(server, connect_socket, connect_intercom, staff_user):
    phone, intercom = connect_socket(server, staff_user), connect_intercom(server)
    intercom.start_call()

    intercom.socket.close()

    assert phone.wait_for_event("call_ended")["endReason"] == "intercom_disconnected"


def test_killed_process_of_phone_ends_call(
    start_server, connect_socket, connect_intercom, staff_user
):
    phone_server = start_server()
    intercom = connect_intercom(start_server())
    answer_call(connect_socket(phone_server, staff_user), intercom.start_call())

    phone_server.process.kill()

    assert intercom.wait_for_message("ended")["endReason"] == "phone_disconnected"


def test_malformed_events_are_refused(server, connect_socket, staff_user):
    phone = connect_socket(server, staff_user)
    nested_payload = {"callId": json.loads("[" * 20 + "]" * 20)}

    assert send_event(phone, "disconnect", "reason") == "parse_error"
    assert send_event(phone, "unknown", UNKNOWN_CALL) == "parse_error"
    assert send_event(phone, "call_decline", None) == "parse_error"
    assert send_event(phone, "call_decline", b"binary") == "parse_error"
    assert send_event(phone, "call_decline", nested_payload) == "parse_error"
    assert send_event(phone, "call_decline", {"callId": b"binary"}) == "validation_failed"
    assert send_event(phone, "call_answer", UNKNOWN_CALL) == "validation_failed"
    assert send_event(phone, "call_decline", UNKNOWN_CALL) == "not_found"


def test_oversized_event_disconnects_only_its_sender(server, connect_socket, staff_user):
    sender, other_phone = connect_socket(server, staff_user), connect_socket(server, staff_user)

    sender.emit("call_answer", {"sdp": "x" * 65_536})
    wait_until(lambda: not sender.connected, timeout_seconds=90)

    assert send_event(other_phone, "call_decline", UNKNOWN_CALL) == "not_found"


def test_rate_limit_throttles_only_its_sender(server, connect_socket, staff_user):
    sender, other_phone = connect_socket(server, staff_user), connect_socket(server, staff_user)

    def is_throttled_after_burst():
        for _ in range(200):
            sender.emit("unknown")
        return send_event(sender, "call_decline", UNKNOWN_CALL) == "throttled"

    wait_until(is_throttled_after_burst)

    assert send_event(other_phone, "call_decline", UNKNOWN_CALL) == "not_found"


def test_test_ring_reaches_only_its_session(server, connect_socket, staff_user):
    requesting_phone = connect_socket(server, staff_user)
    session = staff_user.sessions.get()
    other_phone = connect_socket(server, staff_user)

    send_test_ring(session.id)
    publish_event(staff_user.site_id, "sentinel", {"id": 1})
    other_phone.wait_for_event("sentinel")

    assert set(requesting_phone.wait_for_event("test_ring")) == {"id", "expiresAt"}
    assert other_phone.payloads_by_event["test_ring"] == []
