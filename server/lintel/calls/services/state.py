"""The call state machine: RINGING -> ACTIVE -> ENDED, or RINGING -> ENDED.

Every function runs in its caller's transaction, and `call` is a row that the caller has locked.
"""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from lintel.accounts.models import StaffUser
from lintel.alerts.models import Alert, SubjectType
from lintel.alerts.services import raise_alert
from lintel.calls.errors import CallAnsweredError, CallEndedError, CallNotFoundError
from lintel.calls.models import RING_TIMEOUT, CallLog, IntercomConnection
from lintel.calls.services import signalling

EndReason = CallLog.EndReason

# Every other reason is Outcome.MISSED.
OUTCOMES_BY_END_REASON = {
    EndReason.DECLINED: CallLog.Outcome.DECLINED,
    EndReason.PHONE_HANGUP: CallLog.Outcome.ANSWERED,
    EndReason.INTERCOM_HANGUP: CallLog.Outcome.ANSWERED,
}


def lock_calls() -> QuerySet[CallLog]:
    calls = CallLog.objects.select_related("intercom").select_for_update(of=["self"])
    # A fixed lock order prevents deadlocks between transactions that end several calls.
    return calls.order_by("id")


def lock_call_in_progress(call_id: UUID, **scope: Any) -> CallLog:
    """Lock the call that matches `call_id` and the `scope` filters. Raise if it has ended."""
    call = lock_calls().filter(id=call_id, **scope).first()
    if call is None:
        raise CallNotFoundError(call_id)
    if call.state == CallLog.State.ENDED:
        raise CallEndedError
    return call


def start_call(connection: IntercomConnection, offer_sdp: str) -> CallLog:
    now = timezone.now()
    call = CallLog.objects.create(
        site_id=connection.intercom.site_id,
        intercom=connection.intercom,
        intercom_channel=connection.channel_name,
        offer_sdp=offer_sdp,
        started_at=now,
        expires_at=now + RING_TIMEOUT,
    )
    signalling.send_call_to_phones(call, "call_ringing")
    signalling.send_call_to_intercom(call, "ringing")
    return call


def activate_call(call: CallLog, *, user: StaffUser, phone_sid: str, answer_sdp: str) -> None:
    if call.state != CallLog.State.RINGING:
        raise CallAnsweredError
    call.state = CallLog.State.ACTIVE
    call.outcome = CallLog.Outcome.ANSWERED
    call.answered_at = timezone.now()
    call.answered_by = user
    call.phone_sid = phone_sid
    call.save()

    signalling.send_answer_to_intercom(call, answer_sdp)
    signalling.send_call_to_phones(call, "call_answered")
    for candidate in call.pending_candidates:
        signalling.send_candidate_to_phone(call, candidate)


def end_call(call: CallLog, reason: CallLog.EndReason) -> None:
    call.state = CallLog.State.ENDED
    call.outcome = OUTCOMES_BY_END_REASON.get(reason, CallLog.Outcome.MISSED)
    call.end_reason = reason
    call.ended_at = timezone.now()
    call.offer_sdp = ""
    call.pending_candidates = []
    call.save()

    signalling.send_call_to_phones(call, "call_ended")
    signalling.send_call_to_intercom(call, "ended")
    if call.outcome == CallLog.Outcome.MISSED:
        raise_alert(build_missed_call_alert(call))


def end_calls(calls: QuerySet[CallLog], reason: CallLog.EndReason) -> None:
    """End each call in progress of `calls`, a filtered `lock_calls()`."""
    for call in calls.filter(ended_at=None):
        end_call(call, reason)


def build_missed_call_alert(call: CallLog) -> Alert:
    return Alert(
        site_id=call.site_id,
        kind=Alert.Kind.MISSED_CALL,
        subject_type=SubjectType.CALL_LOG,
        subject_id=call.id,
        location=call.intercom.name,
    )
