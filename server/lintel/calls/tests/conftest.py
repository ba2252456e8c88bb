from unittest.mock import patch

import pytest
from channels.layers import get_channel_layer

from lintel.accounts.tests.factories import StaffUserFactory
from lintel.calls.services import intercoms, phones
from lintel.calls.tests.factories import IntercomFactory
from lintel.calls.tests.samples import ANSWER_SDP, OFFER_SDP


def connect_phone(sid, user):
    phone = phones.Phone(sid, user)
    phones.connect_phone(phone)
    return phone


@pytest.fixture
def intercom_messages():
    """The messages that services send to intercoms inside a `capture_events` block."""
    messages = []

    async def record_message(channel_name, event):
        messages.append(event["message"])

    with patch.object(get_channel_layer(), "send", record_message):
        yield messages


@pytest.fixture
def intercom(site):
    return IntercomFactory(site=site)


@pytest.fixture
def connection(intercom, intercom_messages, clock):
    return intercoms.connect_intercom(intercom, "intercom-channel")


@pytest.fixture
def phone(staff_user, clock):
    return connect_phone("first-sid", staff_user)


@pytest.fixture
def second_phone(site, clock):
    return connect_phone("second-sid", StaffUserFactory(site=site))


@pytest.fixture
def outsider_phone(db, clock):
    return connect_phone("outsider-sid", StaffUserFactory())


@pytest.fixture
def ringing_call(connection):
    return intercoms.start_call(connection, sdp=OFFER_SDP)


@pytest.fixture
def active_call(ringing_call, phone):
    phones.answer_call(phone, call_id=ringing_call.id, sdp=ANSWER_SDP)
    return ringing_call
