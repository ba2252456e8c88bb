"""A client of the Janus WebSocket API."""

import asyncio
import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Any
from uuid import uuid4

from websockets.asyncio.client import ClientConnection, connect
from websockets.exceptions import ConnectionClosed
from websockets.typing import Subprotocol

KEEPALIVE_INTERVAL_SECONDS = 25
REQUEST_TIMEOUT_SECONDS = 10

JanusMessage = dict[str, Any]


class JanusError(Exception):
    pass


class JanusSession:
    def __init__(self, socket: ClientConnection, api_secret: str) -> None:
        self.socket = socket
        self.common_fields: JanusMessage = {"apisecret": api_secret}
        self.replies_by_transaction: dict[str, asyncio.Queue[JanusMessage]] = {}
        self.events_by_handle_id: dict[int, asyncio.Queue[JanusMessage]] = {}

    async def send_request(self, request_type: str, **fields: Any) -> JanusMessage:
        """Return the immediate reply. A plugin's result arrives later, as an event."""
        transaction = uuid4().hex
        replies = self.replies_by_transaction[transaction] = asyncio.Queue()
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                await self.send_message(request_type, transaction, **fields)
                reply = await replies.get()
        finally:
            del self.replies_by_transaction[transaction]
        if reply["janus"] == "error":
            raise JanusError(f"Request {request_type!r} failed: {reply['error']}")
        return reply

    async def send_message(self, request_type: str, transaction: str, **fields: Any) -> None:
        message = {"janus": request_type, "transaction": transaction, **fields}
        await self.socket.send(json.dumps(message | self.common_fields))

    async def dispatch_messages(self) -> None:
        while True:
            message = json.loads(await self.socket.recv())
            if "sender" in message:
                queue = self.events_by_handle_id.get(message["sender"])
            else:
                queue = self.replies_by_transaction.get(message.get("transaction"))
            if queue is not None:
                queue.put_nowait(message)

    async def send_keepalives(self) -> None:
        while True:
            await asyncio.sleep(KEEPALIVE_INTERVAL_SECONDS)
            await self.send_request("keepalive")

    @asynccontextmanager
    async def attach_plugin(self, plugin_name: str) -> AsyncIterator["JanusHandle"]:
        reply = await self.send_request("attach", plugin=plugin_name)
        handle = JanusHandle(self, reply["data"]["id"])
        self.events_by_handle_id[handle.id] = handle.events
        try:
            yield handle
        finally:
            del self.events_by_handle_id[handle.id]
            # Janus detaches every handle of a closed socket.
            with suppress(ConnectionClosed):
                await self.send_message("detach", uuid4().hex, handle_id=handle.id)


class JanusHandle:
    def __init__(self, session: JanusSession, handle_id: int) -> None:
        self.session = session
        self.id = handle_id
        self.events: asyncio.Queue[JanusMessage] = asyncio.Queue()

    async def send_request(self, request_type: str, **fields: Any) -> None:
        await self.session.send_request(request_type, handle_id=self.id, **fields)


@asynccontextmanager
async def open_janus_session(url: str, api_secret: str) -> AsyncIterator[JanusSession]:
    """Yield a new session. A lost connection cancels the block and raises an ExceptionGroup."""
    async with (
        connect(url, subprotocols=[Subprotocol("janus-protocol")], proxy=None) as socket,
        asyncio.TaskGroup() as task_group,
    ):
        session = JanusSession(socket, api_secret)
        dispatch_task = task_group.create_task(session.dispatch_messages())
        session.common_fields["session_id"] = (await session.send_request("create"))["data"]["id"]
        keepalive_task = task_group.create_task(session.send_keepalives())
        yield session
        dispatch_task.cancel()
        keepalive_task.cancel()
