"""The call events that phones send over Socket.IO."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Callable
from typing import Any

from channels.db import database_sync_to_async
from django.db import Error as DatabaseError
from rest_framework.exceptions import APIException, ParseError
from rest_framework.serializers import Serializer

from lintel.accounts.models import StaffSession
from lintel.accounts.sockets import StaffNamespace
from lintel.calls import payloads
from lintel.calls.errors import DatabaseUnavailableError
from lintel.calls.models import HEARTBEAT_INTERVAL_SECONDS
from lintel.calls.services import phones
from lintel.core.exception_handler import build_error_body
from lintel.core.serializers import serialize_row
from lintel.realtime.limits import MessageRateLimiter
from lintel.realtime.periodic import run_periodically
from lintel.realtime.publishing import render_payload
from lintel.realtime.serializers import AcknowledgementSerializer, validate_payload

CLIENT_EVENTS: dict[str, tuple[type[Serializer[Any]], Callable[..., None]]] = {
    "call_answer": (payloads.CallAnswerSerializer, phones.answer_call),
    "call_candidate": (payloads.CallCandidateSerializer, phones.relay_candidate),
    "call_decline": (payloads.CallDeclineSerializer, phones.decline_call),
    "call_hangup": (payloads.CallHangupSerializer, phones.hang_up_call),
}

logger = logging.getLogger(__name__)


class CallNamespace(StaffNamespace):
    def __init__(self) -> None:
        super().__init__()
        self.rate_limiters_by_sid: dict[str, MessageRateLimiter] = defaultdict(MessageRateLimiter)

    async def add_socket(self, sid: str, session: StaffSession) -> None:
        await database_sync_to_async(phones.connect_phone)(phones.Phone(sid, session.user))
        await super().add_socket(sid, session)

    async def on_disconnect(self, sid: str, reason: str) -> None:
        await super().on_disconnect(sid, reason)
        self.rate_limiters_by_sid.pop(sid, None)
        try:
            await database_sync_to_async(phones.disconnect_phone)(sid)
        except DatabaseError:
            # Raising would keep the sid in python-socketio's rooms. The row expires by itself.
            logger.exception("Could not delete PhoneConnection %s.", sid)

    def start_background_tasks(self) -> list[asyncio.Task[None]]:
        heartbeat = run_periodically(self.renew_connections, HEARTBEAT_INTERVAL_SECONDS)
        return [*super().start_background_tasks(), asyncio.create_task(heartbeat)]

    async def renew_connections(self) -> None:
        await database_sync_to_async(phones.renew_connections)(list(self.sessions_by_sid))

    async def trigger_event(self, event_name: Any, sid: str, *arguments: Any) -> Any:
        """Return the acknowledgement of a client event, or dispatch a lifecycle event."""
        # `event_name` is not checked: a client can emit events named "connect" and "disconnect".
        if not self.server.manager.is_connected(sid, self.namespace):
            return await super().trigger_event(event_name, sid, *arguments)
        try:
            await self.handle_client_event(sid, str(event_name), arguments)
        except APIException as error:
            return build_acknowledgement(error)
        except DatabaseError:
            logger.exception("Could not handle event %s.", event_name)
            return build_acknowledgement(DatabaseUnavailableError())
        return build_acknowledgement(None)

    async def handle_client_event(
        self, sid: str, event_name: str, arguments: tuple[Any, ...]
    ) -> None:
        self.rate_limiters_by_sid[sid].count_message()
        if event_name not in CLIENT_EVENTS or len(arguments) != 1:
            raise ParseError(f"Expected one payload and an event in {sorted(CLIENT_EVENTS)}.")
        serializer_class, service = CLIENT_EVENTS[event_name]
        values = validate_payload(serializer_class, arguments[0])
        phone = phones.Phone(sid, self.sessions_by_sid[sid].user)
        await database_sync_to_async(service)(phone, **values)


def build_acknowledgement(error: APIException | None) -> Any:
    error_body = build_error_body(error) if error else None
    return render_payload(serialize_row(AcknowledgementSerializer, {"error": error_body}))
