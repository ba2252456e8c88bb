"""The call operations of an intercom, shared by its WebSocket consumer and the SIP bridge."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from channels.db import database_sync_to_async
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from lintel.calls.errors import ConnectionRevokedError, IntercomBusyError
from lintel.calls.models import CallLog, Intercom, IntercomConnection
from lintel.calls.services import signalling, state
from lintel.calls.services.expiry import expire_calls
from lintel.devices.health import Health, record_health

MAX_PENDING_CANDIDATES = 50


@asynccontextmanager
async def open_connection(
    intercom: Intercom, channel_name: str
) -> AsyncIterator[IntercomConnection]:
    connection = await database_sync_to_async(connect_intercom)(intercom, channel_name)
    try:
        yield connection
    finally:
        await database_sync_to_async(disconnect_intercom)(connection)


@transaction.atomic
def connect_intercom(intercom: Intercom, channel_name: str) -> IntercomConnection:
    """Make `channel_name` the only connection of `intercom`, and end the previous one's call."""
    lock_intercom(intercom.id)
    for previous_connection in IntercomConnection.objects.filter(intercom=intercom):
        disconnect_intercom(previous_connection)
    connection = IntercomConnection(intercom=intercom, channel_name=channel_name)
    connection.save()
    update_health(intercom.id)
    return connection


@transaction.atomic
def disconnect_intercom(connection: IntercomConnection) -> None:
    lock_intercom(connection.intercom_id)
    IntercomConnection.objects.filter(pk=connection.pk).delete()
    calls = state.lock_calls().filter(intercom_channel=connection.channel_name)
    state.end_calls(calls, CallLog.EndReason.INTERCOM_DISCONNECTED)
    update_health(connection.intercom_id)


def renew_connection(connection: IntercomConnection) -> None:
    """Renew the lease and expire the intercom's call, so that a call ends without a worker too."""
    renew_lease(connection)
    expire_calls(intercom_id=connection.intercom_id)


@transaction.atomic
def renew_lease(connection: IntercomConnection) -> None:
    """Renew `connection` and reload its intercom, or raise ConnectionRevokedError."""
    intercom = lock_intercom(connection.intercom_id)
    if intercom is None or not intercom.active:
        raise ConnectionRevokedError
    if intercom.secret_hash != connection.intercom.secret_hash:
        raise ConnectionRevokedError
    if not IntercomConnection.objects.filter(pk=connection.pk).update(renewed_at=timezone.now()):
        raise ConnectionRevokedError
    connection.intercom = intercom


@transaction.atomic
def start_call(connection: IntercomConnection, *, sdp: str) -> CallLog:
    renew_connection(connection)
    if connection.intercom.calls.filter(ended_at=None).exists():
        raise IntercomBusyError
    return state.start_call(connection, sdp)


@transaction.atomic
def hang_up_call(
    connection: IntercomConnection, *, call_id: UUID, media_failed: bool = False
) -> None:
    call = state.lock_call_in_progress(call_id, intercom_channel=connection.channel_name)
    if media_failed:
        state.end_call(call, CallLog.EndReason.MEDIA_FAILED)
    elif call.state == CallLog.State.RINGING:
        state.end_call(call, CallLog.EndReason.CANCELLED)
    else:
        state.end_call(call, CallLog.EndReason.INTERCOM_HANGUP)


@transaction.atomic
def relay_candidate(
    connection: IntercomConnection, *, call_id: UUID, candidate: signalling.Candidate
) -> None:
    """Send `candidate` to the answering phone, or store it until a phone answers."""
    call = state.lock_call_in_progress(call_id, intercom_channel=connection.channel_name)
    if call.state == CallLog.State.ACTIVE:
        signalling.send_candidate_to_phone(call, candidate)
        return
    if len(call.pending_candidates) >= MAX_PENDING_CANDIDATES:
        raise ValidationError({"candidate": f"Exceeded {MAX_PENDING_CANDIDATES} candidates."})
    call.pending_candidates.append(candidate)
    call.save(update_fields=["pending_candidates"])


def is_connected(intercom: Intercom) -> bool:
    return IntercomConnection.objects.filter_live().filter(intercom=intercom).exists()


@transaction.atomic
def update_health(intercom_id: UUID) -> None:
    intercom = lock_intercom(intercom_id)
    if intercom and intercom.active:
        record_health(intercom, Health.ONLINE if is_connected(intercom) else Health.OFFLINE)


def lock_intercom(intercom_id: UUID) -> Intercom | None:
    return Intercom.objects.select_for_update(no_key=True).filter(id=intercom_id).first()
