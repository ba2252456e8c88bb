"""Authenticates Socket.IO connections and closes those whose session was revoked."""

import asyncio
import logging
from functools import cache
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from django.db import Error as DatabaseError
from rest_framework.exceptions import APIException
from rest_framework_simplejwt.tokens import AccessToken
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError

from lintel.accounts.models import StaffSession
from lintel.accounts.serializers import AccessTokenSerializer
from lintel.accounts.tokens import load_session
from lintel.core.serializers import validate_body
from lintel.realtime.rooms import get_site_room
from lintel.realtime.server import socket_server
from lintel.sites.permissions import SiteNotConfiguredError

REVOCATION_POLL_INTERVAL_SECONDS = 1

logger = logging.getLogger(__name__)

# The sockets connected to this process, by Socket.IO sid.
sessions_by_sid: dict[str, StaffSession] = {}


def register_connection_handlers() -> None:
    socket_server.on("connect", handle_connect)
    socket_server.on("disconnect", handle_disconnect)


async def handle_connect(sid: str, environ: dict[str, Any], auth: Any = None) -> None:
    # python-socketio replies to the client only for its own ConnectionRefusedError.
    try:
        session = await authenticate_handshake(auth)
    except APIException as error:
        raise HandshakeRefusedError(error.default_code) from error
    except DatabaseError as error:
        raise HandshakeRefusedError("server_error") from error

    await socket_server.enter_room(sid, get_site_room(session.user.get_site().id))
    sessions_by_sid[sid] = session
    start_revocation_poller()


async def handle_disconnect(sid: str, reason: str) -> None:
    sessions_by_sid.pop(sid, None)


@database_sync_to_async
def authenticate_handshake(auth: Any) -> StaffSession:
    session = load_session(AccessToken, validate_body(AccessTokenSerializer, auth)["token"])
    if not session.user.has_configured_site:
        raise SiteNotConfiguredError
    return session


@cache
def start_revocation_poller() -> asyncio.Task[None]:
    """Start the poller once per process. It reads PostgreSQL, so it works while Redis is down."""
    return asyncio.create_task(poll_revocations())


async def poll_revocations() -> None:
    while True:
        await asyncio.sleep(REVOCATION_POLL_INTERVAL_SECONDS)
        try:
            await disconnect_revoked_sockets()
        except Exception:
            logger.exception("Session revocation check failed.")


async def disconnect_revoked_sockets() -> None:
    session_ids_by_sid = {sid: session.id for sid, session in sessions_by_sid.items()}
    valid_session_ids = await find_valid_session_ids(set(session_ids_by_sid.values()))
    for sid, session_id in session_ids_by_sid.items():
        if session_id not in valid_session_ids:
            await socket_server.disconnect(sid, ignore_queue=True)


@database_sync_to_async
def find_valid_session_ids(session_ids: set[UUID]) -> set[UUID]:
    sessions = StaffSession.objects.filter_valid().filter(
        id__in=session_ids, user__site__configured=True
    )
    return set(sessions.values_list("id", flat=True))
