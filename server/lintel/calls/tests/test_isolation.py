from unittest.mock import patch

import pytest

from lintel.calls.errors import CallNotFoundError
from lintel.calls.services import intercoms, phones
from lintel.calls.tasks import send_test_ring
from lintel.calls.tests.factories import IntercomFactory
from lintel.calls.tests.samples import ANSWER_SDP

COVERED_ROUTES = {"sip-ha1", "test-ring"}


@pytest.mark.parametrize(
    ("service", "values"),
    [
        (phones.answer_call, {"sdp": ANSWER_SDP}),
        (phones.decline_call, {}),
        (phones.hang_up_call, {}),
        (phones.relay_candidate, {"candidate": None}),
    ],
)
def test_phone_cannot_reach_call_of_other_site(ringing_call, outsider_phone, service, values):
    with pytest.raises(CallNotFoundError):
        service(outsider_phone, call_id=ringing_call.id, **values)


@pytest.mark.parametrize(
    ("service", "values"),
    [(intercoms.hang_up_call, {}), (intercoms.relay_candidate, {"candidate": None})],
)
def test_intercom_cannot_reach_call_of_other_intercom(site, ringing_call, service, values):
    other_connection = intercoms.connect_intercom(IntercomFactory(site=site), "other-channel")

    with pytest.raises(CallNotFoundError):
        service(other_connection, call_id=ringing_call.id, **values)


def test_staff_token_cannot_read_ha1(intercom, staff_client, settings):
    settings.SIP_HOOK_SECRET = "hook-secret"

    assert staff_client.get(f"/internal/sip/ha1/{intercom.sip_username}").status_code == 403


def test_test_ring_is_scheduled_for_requesting_session(staff_user, staff_client):
    with patch.object(send_test_ring, "apply_async") as apply_async:
        staff_client.post("/push/test-ring")

    assert apply_async.call_args.args == ((staff_user.sessions.get().id,),)
