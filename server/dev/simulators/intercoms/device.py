"""A client of the intercom WebSocket protocol."""

import asyncio
import json
import logging
from collections.abc import Callable
from typing import Any, Literal

from django.conf import settings
from websockets.asyncio.client import ClientConnection, connect
from websockets.exceptions import WebSocketException

from dev.simulators.intercoms.media import MediaSession
from dev.simulators.intercoms.rows import get_simulator_token
from lintel.calls.models import Intercom

RECONNECT_DELAY_SECONDS = 0.5
STATE_TIMEOUT_SECONDS = 30

State = Literal["disconnected", "idle", "ringing", "active"]

logger = logging.getLogger(__name__)


class SimulatedIntercom:
    socket: ClientConnection

    def __init__(self, intercom: Intercom) -> None:
        self.intercom = intercom
        self.state: State = "disconnected"
        self.state_changed = asyncio.Condition()
        self.command_lock = asyncio.Lock()
        # These three describe the current call, or else the last one.
        self.call_id: str | None = None
        self.end_reason: str | None = None
        self.media = MediaSession(intercom.name)
        self.connection_task = asyncio.create_task(self.maintain_connection())

    def get_status(self) -> dict[str, Any]:
        return {
            "id": str(self.intercom.id),
            "name": self.intercom.name,
            "state": self.state,
            "callId": self.call_id,
            "endReason": self.end_reason,
            "receivedAudioFrameCount": self.media.frame_counts_by_kind["audio"],
            "receivedVideoFrameCount": self.media.frame_counts_by_kind["video"],
        }

    async def start_call(self) -> None:
        """Ring, and return once the server has created the call. Does nothing during a call."""
        async with self.command_lock:
            await self.wait_until_connected()
            if self.state != "idle":
                return
            self.call_id = self.end_reason = None
            self.media = MediaSession(self.intercom.name)
            offer_sdp = await self.media.create_offer()
            await self.socket.send(json.dumps({"type": "ring", "sdp": offer_sdp}))
            await self.wait_until(lambda: self.call_id is not None)

    async def end_call(self) -> None:
        """Cancel or hang up, and return once the server has ended the call."""
        async with self.command_lock:
            if self.state in ("ringing", "active"):
                await self.socket.send(json.dumps({"type": "hangup", "callId": self.call_id}))
                await self.wait_until(lambda: self.state == "idle")

    async def wait_until_connected(self) -> None:
        await self.wait_until(lambda: self.state != "disconnected")

    async def wait_until(self, condition: Callable[[], bool]) -> None:
        async with asyncio.timeout(STATE_TIMEOUT_SECONDS), self.state_changed:
            await self.state_changed.wait_for(condition)

    async def set_state(self, state: State) -> None:
        async with self.state_changed:
            self.state = state
            self.state_changed.notify_all()

    async def maintain_connection(self) -> None:
        url = f"ws://127.0.0.1:{settings.SERVER_PORT}/ws/intercom"
        headers = {"Authorization": f"Bearer {get_simulator_token(self.intercom)}"}
        while True:
            try:
                async with connect(url, additional_headers=headers, proxy=None) as self.socket:
                    async for text in self.socket:
                        await self.handle_message(json.loads(text))
            except (OSError, WebSocketException) as error:
                logger.info("Intercom %r is not connected: %r", self.intercom.name, error)
            except Exception:
                logger.exception("Intercom %r could not handle a message.", self.intercom.name)
            finally:
                await self.set_state("disconnected")
                await self.media.close()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def handle_message(self, message: dict[str, Any]) -> None:
        match message["type"]:
            case "ready":
                await self.set_state("idle")
            case "ringing":
                self.call_id = message["callId"]
                await self.set_state("ringing")
            case "answer":
                await self.media.accept_answer(message["sdp"])
                await self.set_state("active")
            case "ended":
                self.end_reason = message["endReason"]
                await self.media.close()
                await self.set_state("idle")
            case "error":
                logger.warning("Intercom %r received %s", self.intercom.name, message)
