"""Translates between one intercom's Janus SIP handle and the call services."""

import logging
from contextlib import suppress
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async

from lintel.calls.errors import CallEndedError
from lintel.calls.models import CallLog, IntercomConnection
from lintel.calls.services import intercoms
from lintel.calls.sip.janus import JanusError, JanusHandle, JanusMessage
from lintel.calls.sip.sdp import normalize_h264_parameters, restore_h264_parameters

SIP_TEMPORARILY_UNAVAILABLE = 480
SIP_NOT_ACCEPTABLE_HERE = 488
SIP_DECLINE = 603

logger = logging.getLogger(__name__)


@dataclass
class Dialog:
    call_id: UUID
    original_offer_sdp: str
    is_accepted: bool = False


class SipLine:
    """The SIP state of one intercom. Its methods must not run concurrently."""

    def __init__(self, handle: JanusHandle, connection: IntercomConnection) -> None:
        self.handle = handle
        self.connection = connection
        self.dialog: Dialog | None = None

    async def handle_janus_event(self, event: JanusMessage) -> None:
        match event:
            case {"plugindata": {"data": {"result": {"event": "incomingcall"}}}, "jsep": offer}:
                await self.start_call(offer["sdp"])
            case {"plugindata": {"data": {"result": {"event": "incomingcall"}}}}:
                await self.decline_invite(SIP_NOT_ACCEPTABLE_HERE)
            case {"plugindata": {"data": {"result": {"event": "hangup"}}}}:
                await self.hang_up_call(media_failed=False)
                self.dialog = None
            case {"janus": "hangup", "reason": "ICE failed"}:
                await self.hang_up_call(media_failed=True)
            case {"plugindata": {"data": {"result": {"event": "registration_failed"} as result}}}:
                raise JanusError(f"SIP registration was not renewed: {result}")
            # Without a dialog, the failed request only lost a race with the caller's hangup.
            case {"plugindata": {"data": {"error": reason}}} if self.dialog:
                raise JanusError(f"The SIP plugin reported an error: {reason}")

    async def handle_server_message(self, message: dict[str, Any]) -> None:
        """Handle a message of the intercom WebSocket protocol."""
        if self.dialog is None or message["callId"] != str(self.dialog.call_id):
            return
        match message["type"]:
            case "answer":
                await self.accept_invite(self.dialog, message["sdp"])
            case "candidate":
                await self.send_candidate(message["candidate"])
            case "ended":
                await self.close_dialog(self.dialog, message["endReason"])

    async def renew_connection(self) -> None:
        await database_sync_to_async(intercoms.renew_connection)(self.connection)
        # A Redis restart can lose the `ended` message, which would leave the intercom busy.
        if self.dialog and (end_reason := await get_end_reason(self.dialog.call_id)):
            await self.close_dialog(self.dialog, end_reason)

    async def start_call(self, offer_sdp: str) -> None:
        call = await database_sync_to_async(intercoms.start_call)(
            self.connection, sdp=normalize_h264_parameters(offer_sdp)
        )
        self.dialog = Dialog(call.id, offer_sdp)

    async def hang_up_call(self, *, media_failed: bool) -> None:
        if self.dialog is None:
            return
        with suppress(CallEndedError):
            await database_sync_to_async(intercoms.hang_up_call)(
                self.connection, call_id=self.dialog.call_id, media_failed=media_failed
            )

    async def accept_invite(self, dialog: Dialog, answer_sdp: str) -> None:
        sdp = restore_h264_parameters(answer_sdp, dialog.original_offer_sdp)
        try:
            await self.handle.send_request(
                "message", body={"request": "accept"}, jsep={"type": "answer", "sdp": sdp}
            )
            dialog.is_accepted = True
        except JanusError as error:
            logger.warning("Janus rejected the answer of call %s: %s", dialog.call_id, error)
            await self.hang_up_call(media_failed=True)

    async def send_candidate(self, candidate: dict[str, Any] | None) -> None:
        # Janus rejects a null sdpMid or sdpMLineIndex.
        fields = {name: value for name, value in (candidate or {}).items() if value is not None}
        try:
            await self.handle.send_request("trickle", candidate=fields or {"completed": True})
        except JanusError as error:
            logger.warning("Janus rejected an ICE candidate: %s", error)

    async def close_dialog(self, dialog: Dialog, end_reason: str) -> None:
        self.dialog = None
        if dialog.is_accepted:
            await self.handle.send_request("message", body={"request": "hangup"})
        elif end_reason == CallLog.EndReason.DECLINED:
            await self.decline_invite(SIP_DECLINE)
        else:
            await self.decline_invite(SIP_TEMPORARILY_UNAVAILABLE)

    async def decline_invite(self, status_code: int) -> None:
        await self.handle.send_request("message", body={"request": "decline", "code": status_code})


@database_sync_to_async
def get_end_reason(call_id: UUID) -> str | None:
    return CallLog.objects.get(id=call_id).end_reason
