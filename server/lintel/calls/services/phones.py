"""The call operations of a phone's Socket.IO connection."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from lintel.accounts.models import StaffUser
from lintel.calls.errors import CallAnsweredError, NotCallParticipantError
from lintel.calls.models import CallLog, PhoneConnection
from lintel.calls.services import signalling, state
from lintel.calls.services.expiry import expire_calls

# Far longer than CONNECTION_TIMEOUT, so that open sockets outlast a database outage.
STALE_CONNECTION_RETENTION = timedelta(days=1)


@dataclass(frozen=True)
class Phone:
    sid: str
    user: StaffUser


def connect_phone(phone: Phone) -> None:
    # A killed process leaves its rows behind.
    stale_cutoff = timezone.now() - STALE_CONNECTION_RETENTION
    PhoneConnection.objects.filter(user=phone.user, renewed_at__lt=stale_cutoff).delete()
    PhoneConnection.objects.create(sid=phone.sid, user=phone.user)


def renew_connections(sids: Collection[str]) -> None:
    PhoneConnection.objects.filter(sid__in=sids).update(renewed_at=timezone.now())


@transaction.atomic
def disconnect_phone(sid: str) -> None:
    PhoneConnection.objects.filter(sid=sid).delete()
    state.end_calls(state.lock_calls().filter(phone_sid=sid), CallLog.EndReason.PHONE_DISCONNECTED)


def answer_call(phone: Phone, *, call_id: UUID, sdp: str) -> None:
    """Connect `phone` to the ringing call. The row lock lets only the first answer succeed."""
    # Outside the transaction: the error for an expired call must not roll back its expiry.
    expire_calls(id=call_id, site_id=phone.user.site_id)
    with transaction.atomic():
        call = state.lock_call_in_progress(call_id, site_id=phone.user.site_id)
        state.activate_call(call, user=phone.user, phone_sid=phone.sid, answer_sdp=sdp)


def decline_call(phone: Phone, *, call_id: UUID) -> None:
    """Record the user's decline, and end the call once every connected user has declined."""
    expire_calls(id=call_id, site_id=phone.user.site_id)
    with transaction.atomic():
        call = state.lock_call_in_progress(call_id, site_id=phone.user.site_id)
        if call.state != CallLog.State.RINGING:
            raise CallAnsweredError
        if phone.user.id not in call.declined_by:
            call.declined_by.append(phone.user.id)
            call.save(update_fields=["declined_by"])

        site_phones = PhoneConnection.objects.filter_live().filter(user__site_id=call.site_id)
        if not site_phones.exclude(user_id__in=call.declined_by).exists():
            state.end_call(call, CallLog.EndReason.DECLINED)


@transaction.atomic
def hang_up_call(phone: Phone, *, call_id: UUID, media_failed: bool = False) -> None:
    reason = CallLog.EndReason.MEDIA_FAILED if media_failed else CallLog.EndReason.PHONE_HANGUP
    state.end_call(lock_answered_call(phone, call_id), reason)


@transaction.atomic
def relay_candidate(phone: Phone, *, call_id: UUID, candidate: signalling.Candidate) -> None:
    signalling.send_candidate_to_intercom(lock_answered_call(phone, call_id), candidate)


def lock_answered_call(phone: Phone, call_id: UUID) -> CallLog:
    call = state.lock_call_in_progress(call_id, site_id=phone.user.site_id)
    if call.phone_sid != phone.sid:
        raise NotCallParticipantError
    return call
