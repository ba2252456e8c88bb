"""Remote opening. The primary key of the AccessEvent guarantees one command per `event_id`."""

from asyncio import CancelledError
from datetime import datetime, timedelta
from uuid import UUID

from asgiref.sync import async_to_sync
from django.conf import settings
from django.db import connection, transaction
from django.utils import timezone

from lintel.access.controllers import send_open_command
from lintel.access.models import AccessEvent, AccessPoint, FailureReason
from lintel.access.queries import select_access_events, select_controllers
from lintel.access.services.events import record_access_event
from lintel.access.services.health import record_controller_health
from lintel.accounts.models import StaffUser
from lintel.core.errors import IdUnavailableError

ABANDONED_ATTEMPT_MARGIN = timedelta(minutes=1)


def open_access_point(
    access_point_id: UUID,
    *,
    actor: StaffUser,
    event_id: UUID,
    expires_at: datetime | None = None,
) -> AccessEvent:
    """Send one open command and return its event. Must be called outside a transaction.

    A repeated `event_id` sends nothing and returns the stored event, which is UNCONFIRMED while
    the first request is pending.
    """
    access_point = select_controllers().get(id=access_point_id, site=actor.get_site())
    now = timezone.now()
    # Committed before the command is sent, so that a crash cannot leave an unlogged opening.
    with transaction.atomic(durable=True):
        event, is_new = get_or_create_attempt(
            event_id,
            access_point,
            failure_reason=FailureReason.UNCONFIRMED,
            actor=actor,
            sent_by=actor,
            at=now,
            pending_since=now,
        )
    if not is_new:
        return event

    failure_reason = request_opening(access_point, expires_at)
    complete_attempt(event, failure_reason)
    has_recovered = failure_reason is None and not access_point.online
    if has_recovered or failure_reason == FailureReason.CREDENTIALS_REJECTED:
        record_controller_health(access_point, failure_reason)
    return event


def request_opening(access_point: AccessPoint, expires_at: datetime | None) -> FailureReason | None:
    if not access_point.active:
        return FailureReason.INACTIVE
    # Controllers lock out a caller that repeats rejected credentials.
    if access_point.credentials_rejected:
        return FailureReason.CREDENTIALS_REJECTED
    # Return the connection to the pool: the command can block for CONTROLLER_TIMEOUT_SECONDS.
    if not connection.in_atomic_block:
        connection.close()
    try:
        return async_to_sync(send_open_command)(access_point, expires_at)
    except CancelledError:
        # Django cancels the command when the client disconnects. It must still be logged.
        return FailureReason.UNCONFIRMED


@transaction.atomic
def complete_attempt(event: AccessEvent, failure_reason: FailureReason | None) -> None:
    event.result = AccessEvent.Result.FAILED if failure_reason else AccessEvent.Result.OK
    event.failure_reason = failure_reason or ""
    event.pending_since = None
    record_access_event(event)


@transaction.atomic
def complete_abandoned_attempts() -> None:
    """Publish, as UNCONFIRMED, each attempt whose process or request ended before its result."""
    timeout = timedelta(seconds=settings.CONTROLLER_TIMEOUT_SECONDS)
    cutoff = timezone.now() - timeout - ABANDONED_ATTEMPT_MARGIN
    events = select_access_events().select_for_update(of=["self"], skip_locked=True)
    for event in events.filter(pending_since__lt=cutoff):
        complete_attempt(event, FailureReason.UNCONFIRMED)


@transaction.atomic
def log_open_failure(
    access_point: AccessPoint,
    *,
    event_id: UUID,
    at: datetime,
    recorded_by: StaffUser,
    sent_by: StaffUser,
) -> AccessEvent:
    """Log an open request that timed out in the app. A stored event of `event_id` is kept."""
    event, is_new = get_or_create_attempt(
        event_id,
        access_point,
        failure_reason=FailureReason.TIMEOUT,
        actor=recorded_by,
        sent_by=sent_by,
        at=at,
    )
    if is_new:
        record_access_event(event)
    return event


def get_or_create_attempt(
    event_id: UUID, access_point: AccessPoint, **fields: object
) -> tuple[AccessEvent, bool]:
    """Raises IdUnavailableError if another door or kind of event has `event_id`."""
    event, is_new = AccessEvent.objects.get_or_create(
        id=event_id,
        defaults={
            "site_id": access_point.site_id,
            "access_point": access_point,
            "kind": AccessEvent.Kind.REMOTE_OPEN,
            "result": AccessEvent.Result.FAILED,
            **fields,
        },
    )
    if event.access_point_id != access_point.id or event.kind != AccessEvent.Kind.REMOTE_OPEN:
        raise IdUnavailableError("event_id", event_id)
    return event, is_new
