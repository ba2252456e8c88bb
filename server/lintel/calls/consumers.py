"""The intercom WebSocket protocol, which docs/calls.md specifies."""

import asyncio
import json
from collections.abc import Callable, Mapping
from contextlib import AsyncExitStack
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.conf import settings
from rest_framework.exceptions import APIException, ParseError
from rest_framework.serializers import Serializer

from lintel.calls import payloads
from lintel.calls.errors import ConnectionRevokedError
from lintel.calls.models import HEARTBEAT_INTERVAL_SECONDS, Intercom
from lintel.calls.services import intercoms
from lintel.core.exception_handler import build_error_body
from lintel.core.serializers import serialize_row
from lintel.devices.tokens import find_device_by_token
from lintel.realtime.limits import MAX_MESSAGE_LENGTH, MessageRateLimiter
from lintel.realtime.periodic import run_periodically
from lintel.realtime.publishing import render_payload
from lintel.realtime.serializers import validate_payload

REVOKED_CLOSE_CODE = 4401

MESSAGE_TYPES: dict[str, tuple[type[Serializer[Any]], Callable[..., object]]] = {
    "candidate": (payloads.CallCandidateSerializer, intercoms.relay_candidate),
    "hangup": (payloads.CallHangupSerializer, intercoms.hang_up_call),
    "ring": (payloads.IntercomRingSerializer, intercoms.start_call),
}


class IntercomConsumer(AsyncWebsocketConsumer):
    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # Channels skips disconnect() after an exception, such as a lost Redis connection.
        async with AsyncExitStack() as self.exit_stack:
            await super().__call__(scope, receive, send)

    async def connect(self) -> None:
        intercom = await authenticate_intercom(dict(self.scope["headers"]))
        if intercom is None:
            await self.close()
            return
        self.rate_limiter = MessageRateLimiter()
        self.connection = await self.exit_stack.enter_async_context(
            intercoms.open_connection(intercom, self.channel_name)
        )
        heartbeat = run_periodically(self.renew_connection, HEARTBEAT_INTERVAL_SECONDS)
        self.exit_stack.callback(asyncio.create_task(heartbeat).cancel)

        await self.accept()
        ready = {"ice_servers": settings.ICE_SERVERS}
        await self.send_message("ready", serialize_row(payloads.IntercomReadySerializer, ready))

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        try:
            self.rate_limiter.count_message()
            message = parse_message(text_data)
            serializer_class, service = MESSAGE_TYPES[message["type"]]
            values = validate_payload(serializer_class, message)
            await database_sync_to_async(service)(self.connection, **values)
        except APIException as error:
            await self.send_message("error", build_error_body(error))

    async def intercom_message(self, event: dict[str, Any]) -> None:
        await self.send(json.dumps(event["message"]))

    async def renew_connection(self) -> None:
        try:
            await database_sync_to_async(intercoms.renew_connection)(self.connection)
        except ConnectionRevokedError:
            await self.close(REVOKED_CLOSE_CODE)

    async def send_message(self, message_type: str, payload: Mapping[str, Any]) -> None:
        await self.send(json.dumps({"type": message_type, **render_payload(payload)}))


@database_sync_to_async
def authenticate_intercom(headers: dict[bytes, bytes]) -> Intercom | None:
    token = headers.get(b"authorization", b"").decode("latin-1").removeprefix("Bearer ")
    return find_device_by_token(
        Intercom.objects.filter(protocol=Intercom.Protocol.WEBSOCKET), token
    )


def parse_message(text: str | None) -> dict[str, Any]:
    if text is None or len(text) > MAX_MESSAGE_LENGTH:
        raise ParseError(f"Expected a text frame of at most {MAX_MESSAGE_LENGTH} characters.")
    try:
        message = json.loads(text)
    except (ValueError, RecursionError) as error:
        raise ParseError("Message is not valid JSON.") from error
    if not isinstance(message, dict) or str(message.get("type")) not in MESSAGE_TYPES:
        raise ParseError(f"Expected a JSON object whose type is in {sorted(MESSAGE_TYPES)}.")
    return message
