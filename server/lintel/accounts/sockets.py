"""Authenticates Socket.IO connections and closes those whose session was revoked."""

import asyncio
from typing import Any
from uuid import UUID

import socketio
from channels.db import database_sync_to_async
from django.db import Error as DatabaseError
from rest_framework.exceptions import APIException
from rest_framework_simplejwt.tokens import AccessToken
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError

from lintel.accounts.models import StaffSession
from lintel.accounts.serializers import AccessTokenSerializer
from lintel.accounts.tokens import load_session
from lintel.core.serializers import validate_body
from lintel.realtime.periodic import run_periodically
from lintel.realtime.rooms import get_session_room, get_site_room
from lintel.sites.permissions import SiteNotConfiguredError

REVOCATION_POLL_INTERVAL_SECONDS = 1


class StaffNamespace(socketio.AsyncNamespace):
    def __init__(self) -> None:
        super().__init__("/")
        # The sockets connected to this process, by Socket.IO sid.
        self.sessions_by_sid: dict[str, StaffSession] = {}
        self.background_tasks: list[asyncio.Task[None]] = []

    async def on_connect(self, sid: str, environ: dict[str, Any], auth: Any = None) -> None:
        # daphne has no lifespan events, so the first connection starts the tasks.
        self.background_tasks = self.background_tasks or self.start_background_tasks()
        # The first connection also starts the Redis subscription, and must not miss an event.
        await self.server.manager.first_attempt_finished.wait()
        # python-socketio replies to the client only for its own ConnectionRefusedError.
        try:
            await self.add_socket(sid, await authenticate_handshake(auth))
        except APIException as error:
            raise HandshakeRefusedError(error.default_code) from error
        except DatabaseError as error:
            raise HandshakeRefusedError("server_error") from error

    async def on_disconnect(self, sid: str, reason: str) -> None:
        self.sessions_by_sid.pop(sid, None)

    async def add_socket(self, sid: str, session: StaffSession) -> None:
        await self.enter_room(sid, get_site_room(session.user.get_site().id))
        await self.enter_room(sid, get_session_room(session.id))
        self.sessions_by_sid[sid] = session

    def start_background_tasks(self) -> list[asyncio.Task[None]]:
        poller = run_periodically(self.disconnect_revoked_sockets, REVOCATION_POLL_INTERVAL_SECONDS)
        return [asyncio.create_task(poller)]

    async def disconnect_revoked_sockets(self) -> None:
        """Reads PostgreSQL only, so that revocation works while Redis is down."""
        session_ids_by_sid = {sid: session.id for sid, session in self.sessions_by_sid.items()}
        valid_session_ids = await find_valid_session_ids(set(session_ids_by_sid.values()))
        for sid, session_id in session_ids_by_sid.items():
            if session_id not in valid_session_ids:
                await self.server.disconnect(sid, ignore_queue=True)


@database_sync_to_async
def authenticate_handshake(auth: Any) -> StaffSession:
    session = load_session(AccessToken, validate_body(AccessTokenSerializer, auth)["token"])
    if not session.user.has_configured_site:
        raise SiteNotConfiguredError
    return session


@database_sync_to_async
def find_valid_session_ids(session_ids: set[UUID]) -> set[UUID]:
    sessions = StaffSession.objects.filter_valid().filter(
        id__in=session_ids, user__site__configured=True
    )
    return set(sessions.values_list("id", flat=True))
