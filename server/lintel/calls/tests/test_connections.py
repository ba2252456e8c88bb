from datetime import timedelta

import pytest

from lintel.alerts.models import Incident
from lintel.calls.errors import ConnectionRevokedError
from lintel.calls.models import Intercom, PhoneConnection
from lintel.calls.services import intercoms, phones
from lintel.calls.tasks import check_intercoms
from lintel.calls.tests.factories import IntercomFactory
from lintel.calls.tests.queries import get_call_status
from lintel.calls.tests.samples import OFFER_SDP


def test_disconnection_of_answering_phone_ends_call(active_call, phone):
    phones.disconnect_phone(phone.sid)

    assert get_call_status(active_call) == ("ended", "missed", "phone_disconnected")


def test_disconnection_of_other_phone_keeps_call(active_call, second_phone):
    phones.disconnect_phone(second_phone.sid)

    assert get_call_status(active_call) == ("active", "answered", None)


def test_phone_connection_deletes_stale_rows_of_its_user(phone, clock):
    clock.shift(timedelta(days=2))

    phones.connect_phone(phones.Phone("new-sid", phone.user))

    assert list(PhoneConnection.objects.values_list("sid", flat=True)) == ["new-sid"]


def test_intercom_disconnection_ends_call(connection, ringing_call):
    intercoms.disconnect_intercom(connection)

    assert get_call_status(ringing_call) == ("ended", "missed", "intercom_disconnected")


def test_new_intercom_connection_ends_call_of_previous_one(intercom, ringing_call):
    intercoms.connect_intercom(intercom, "new-channel")

    assert get_call_status(ringing_call) == ("ended", "missed", "intercom_disconnected")


def test_closing_replaced_connection_keeps_call_of_new_one(intercom, connection):
    call = intercoms.start_call(intercoms.connect_intercom(intercom, "new-channel"), sdp=OFFER_SDP)

    intercoms.disconnect_intercom(connection)

    assert get_call_status(call) == ("ringing", None, None)


def test_replaced_connection_cannot_ring(intercom, connection):
    intercoms.connect_intercom(intercom, "new-channel")

    with pytest.raises(ConnectionRevokedError):
        intercoms.start_call(connection, sdp=OFFER_SDP)


@pytest.mark.parametrize("changes", [{"active": False}, {"token_hash": "new-hash"}])
def test_revoked_intercom_cannot_ring(connection, changes):
    Intercom.objects.update(**changes)

    with pytest.raises(ConnectionRevokedError):
        intercoms.start_call(connection, sdp=OFFER_SDP)


def test_connection_sets_intercom_online(site):
    intercoms.connect_intercom(IntercomFactory(site=site, online=False), "channel")

    assert Intercom.objects.get().online is True


def test_disconnection_sets_intercom_offline(connection):
    intercoms.disconnect_intercom(connection)

    assert Intercom.objects.get().online is False


def test_health_check_sets_intercom_with_expired_lease_offline(connection, clock):
    clock.shift(20)

    check_intercoms()

    assert Intercom.objects.get().online is False


def test_health_check_raises_incident_for_long_disconnection(connection, clock):
    intercoms.disconnect_intercom(connection)
    clock.shift(timedelta(minutes=10))

    check_intercoms()

    assert list(Incident.objects.values_list("kind", "subject_type")) == [
        ("device_offline", "intercom")
    ]
