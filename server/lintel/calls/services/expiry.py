from typing import Any

from django.db import transaction
from django.utils import timezone

from lintel.calls.models import CallLog, IntercomConnection, PhoneConnection
from lintel.calls.services.state import end_call, lock_calls


def expire_calls(**scope: Any) -> None:
    """End each call matching the `scope` filters that timed out or lost a connection."""
    for call in CallLog.objects.filter(ended_at=None, **scope):
        if find_expiry_reason(call) is not None:
            expire_call(call)


@transaction.atomic
def expire_call(unlocked_call: CallLog) -> None:
    # Another process may have answered or ended the call since it was read.
    call = lock_calls().filter(id=unlocked_call.id, ended_at=None).first()
    if call is not None and (reason := find_expiry_reason(call)):
        end_call(call, reason)


def find_expiry_reason(call: CallLog) -> CallLog.EndReason | None:
    if call.state == CallLog.State.RINGING and call.expires_at <= timezone.now():
        return CallLog.EndReason.TIMEOUT
    if not IntercomConnection.objects.filter_live().filter(pk=call.intercom_channel).exists():
        return CallLog.EndReason.INTERCOM_DISCONNECTED
    answering_phones = PhoneConnection.objects.filter_live().filter(pk=call.phone_sid)
    if call.state == CallLog.State.ACTIVE and not answering_phones.exists():
        return CallLog.EndReason.PHONE_DISCONNECTED
    return None
