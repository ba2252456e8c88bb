import pytest
from django.utils import timezone

from dev.processes import wait_until
from lintel.calls.credentials import issue_intercom_secret
from lintel.calls.models import CallLog
from lintel.calls.services.intercoms import is_connected
from lintel.calls.tests.factories import IntercomFactory

pytestmark = [pytest.mark.gateway, pytest.mark.usefixtures("network_namespace")]


@pytest.fixture
def ringing_call_id(baresip, phone):
    baresip.dial_number()
    baresip.wait_for_event("CALL_RINGING")
    return phone.socket.wait_for_event("call_ringing")["id"]


@pytest.fixture
def active_call_id(baresip, phone):
    baresip.dial_number()
    call_id = phone.answer_next_call()
    baresip.wait_for_event("CALL_ESTABLISHED")
    return call_id


def test_call_carries_video_and_two_way_audio(baresip, phone, active_call_id):
    assert wait_until(lambda: phone.video_frame_count > 10)
    assert wait_until(lambda: phone.peak_amplitude > 500)
    assert wait_until(lambda: baresip.get_received_peak_amplitude() > 500)


def test_wrong_password_never_rings(start_baresip):
    baresip = start_baresip("wrong")

    baresip.dial_number()

    assert baresip.wait_for_event("CALL_CLOSED")["param"] == "407 Proxy Authentication Required"
    assert not CallLog.objects.exists()


def test_unreachable_hook_responds_503(baresip, server):
    server.process.kill()
    server.process.wait()

    baresip.dial_number()

    assert baresip.wait_for_event("CALL_CLOSED")["param"] == "503 Service Unavailable"


def test_intercom_can_ring_after_it_registers(start_baresip, sip_password, phone):
    baresip = start_baresip(sip_password, registration_seconds=2)
    baresip.wait_for_event("REGISTER_OK")

    baresip.dial_number()

    assert phone.socket.wait_for_event("call_ringing")["intercomName"] == "Main entrance"


def test_dialled_number_cannot_select_other_intercom(baresip, phone, intercom):
    other_intercom = IntercomFactory(protocol="sip")
    issue_intercom_secret(other_intercom)
    wait_until(lambda: is_connected(other_intercom))

    baresip.dial_number(other_intercom.sip_username)

    assert phone.socket.wait_for_event("call_ringing")["intercomId"] == str(intercom.id)


def test_decline_responds_603(baresip, phone, ringing_call_id):
    phone.send_event("call_decline", callId=ringing_call_id)

    assert baresip.wait_for_event("CALL_CLOSED")["param"] == "603 Decline"


def test_timeout_responds_480(baresip, ringing_call_id):
    CallLog.objects.update(expires_at=timezone.now())

    assert baresip.wait_for_event("CALL_CLOSED")["param"] == "480 Temporarily Unavailable"


def test_unusable_answer_ends_call(phone, ringing_call_id):
    phone.send_event("call_answer", callId=ringing_call_id, sdp="v=0\r\n")

    assert phone.socket.wait_for_event("call_ended")["endReason"] == "media_failed"


def test_cancel_stops_ringing(baresip, phone, ringing_call_id):
    baresip.send_command("hangup")

    assert phone.socket.wait_for_event("call_ended")["endReason"] == "cancelled"


def test_intercom_hangup_reaches_phone(baresip, phone, active_call_id):
    baresip.send_command("hangup")

    assert phone.socket.wait_for_event("call_ended")["endReason"] == "intercom_hangup"


def test_intercom_can_ring_again_after_phone_hangup(baresip, phone, active_call_id):
    phone.send_event("call_hangup", callId=active_call_id)
    baresip.wait_for_event("CALL_CLOSED")

    baresip.dial_until_ringing()

    assert phone.socket.wait_for_event("call_ringing")["id"] != active_call_id


def test_bridge_recovers_from_janus_restart(
    baresip, phone, intercom, ringing_call_id, restart_janus
):
    restart_janus()
    phone.socket.wait_for_event("call_ended")
    wait_until(lambda: is_connected(intercom))

    baresip.dial_number()

    assert phone.socket.wait_for_event("call_ringing")["id"] != ringing_call_id
