import pytest

from lintel.alerts.models import Alert
from lintel.calls.errors import CallEndedError
from lintel.calls.services import intercoms, phones
from lintel.calls.tasks import expire_calls
from lintel.calls.tests.queries import get_call_status
from lintel.calls.tests.samples import ANSWER_SDP


def test_call_still_rings_after_29_seconds(connection, ringing_call, clock):
    clock.shift(29)
    intercoms.renew_lease(connection)

    expire_calls()

    assert get_call_status(ringing_call) == ("ringing", None, None)


def test_call_is_missed_after_30_seconds(ringing_call, clock):
    clock.shift(30)

    expire_calls()

    assert get_call_status(ringing_call) == ("ended", "missed", "timeout")


def test_repeated_expiry_raises_one_alert(ringing_call, clock):
    clock.shift(30)

    expire_calls()
    expire_calls()

    assert Alert.objects.count() == 1


def test_late_answer_expires_call(ringing_call, phone, clock):
    clock.shift(30)

    with pytest.raises(CallEndedError):
        phones.answer_call(phone, call_id=ringing_call.id, sdp=ANSWER_SDP)

    assert get_call_status(ringing_call) == ("ended", "missed", "timeout")


def test_list_request_expires_call(ringing_call, staff_client, clock):
    clock.shift(30)

    assert staff_client.get("/call-logs").json()["results"][0]["outcome"] == "missed"


def test_intercom_heartbeat_expires_call(connection, ringing_call, clock):
    clock.shift(30)

    intercoms.renew_connection(connection)

    assert get_call_status(ringing_call) == ("ended", "missed", "timeout")


def test_active_call_continues_while_both_leases_are_renewed(connection, active_call, phone, clock):
    clock.shift(600)
    intercoms.renew_lease(connection)
    phones.renew_connections([phone.sid])

    expire_calls()

    assert get_call_status(active_call) == ("active", "answered", None)


def test_expired_phone_lease_ends_call(connection, active_call, clock):
    clock.shift(20)
    intercoms.renew_lease(connection)

    expire_calls()

    assert get_call_status(active_call) == ("ended", "missed", "phone_disconnected")


def test_expired_intercom_lease_ends_call(active_call, phone, clock):
    clock.shift(20)
    phones.renew_connections([phone.sid])

    expire_calls()

    assert get_call_status(active_call) == ("ended", "missed", "intercom_disconnected")
