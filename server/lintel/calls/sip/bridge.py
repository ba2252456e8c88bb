"""Keeps one registered Janus SIP handle for each active SIP intercom."""

import asyncio
import logging
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.db import database_sync_to_async
from channels.layers import channel_layers
from django.conf import settings

from lintel.calls.credentials import select_sip_intercoms
from lintel.calls.models import HEARTBEAT_INTERVAL_SECONDS, Intercom
from lintel.calls.services.intercoms import open_connection
from lintel.calls.sip.janus import JanusError, JanusHandle, JanusSession, open_janus_session
from lintel.calls.sip.line import SipLine

# Kamailio's loopback listener in deploy/kamailio.cfg.
REGISTRAR_URI = "sip:127.0.0.1:5060"
REGISTRATION_TIMEOUT_SECONDS = 10
RETRY_INTERVAL_SECONDS = 2

logger = logging.getLogger(__name__)


async def run_bridge() -> None:
    while True:
        try:
            async with open_janus_session(settings.JANUS_URL, settings.JANUS_API_SECRET) as session:
                await serve_intercoms(session)
        except Exception as error:
            logger.warning("The session with Janus at %s failed: %r", settings.JANUS_URL, error)
        await asyncio.sleep(RETRY_INTERVAL_SECONDS)


async def serve_intercoms(session: JanusSession) -> None:
    """Start a task for each intercom that is new or whose previous task has ended."""
    tasks_by_intercom_id: dict[UUID, asyncio.Task[None]] = {}
    async with asyncio.TaskGroup() as task_group:
        while True:
            for intercom in await list_sip_intercoms():
                task = tasks_by_intercom_id.get(intercom.id)
                if task is None or task.done():
                    task = task_group.create_task(serve_intercom(session, intercom))
                    tasks_by_intercom_id[intercom.id] = task
            await asyncio.sleep(RETRY_INTERVAL_SECONDS)


async def serve_intercom(session: JanusSession, intercom: Intercom) -> None:
    """Serve `intercom` until an error occurs, which must not affect the other intercoms."""
    try:
        async with session.attach_plugin("janus.plugin.sip") as handle:
            await register_handle(handle, intercom)
            channel_name = await channel_layers[DEFAULT_CHANNEL_LAYER].new_channel()
            async with open_connection(intercom, channel_name) as connection:
                await run_line(SipLine(handle, connection))
    except Exception as error:
        logger.warning("The SIP line of intercom %s closed: %r", intercom.id, error)


async def register_handle(handle: JanusHandle, intercom: Intercom) -> None:
    registration = {
        "request": "register",
        "username": f"sip:{intercom.sip_username}@127.0.0.1",
        "ha1_secret": intercom.sip_ha1,
        "proxy": REGISTRAR_URI,
        "force_udp": True,
    }
    await handle.send_request("message", body=registration)
    async with asyncio.timeout(REGISTRATION_TIMEOUT_SECONDS):
        while True:
            match (await handle.events.get())["plugindata"]["data"]:
                case {"result": {"event": "registering"}}:
                    continue
                case {"result": {"event": "registered"}}:
                    return
                case failure:
                    raise JanusError(f"SIP registration failed: {failure}")


async def run_line(line: SipLine) -> None:
    """Feed Janus events, server messages and heartbeats to `line`, one at a time."""
    lock = asyncio.Lock()

    async def forward_janus_events() -> None:
        while True:
            event = await line.handle.events.get()
            async with lock:
                await line.handle_janus_event(event)

    async def forward_server_messages() -> None:
        while True:
            event = await channel_layers[DEFAULT_CHANNEL_LAYER].receive(
                line.connection.channel_name
            )
            async with lock:
                await line.handle_server_message(event["message"])

    async with asyncio.TaskGroup() as task_group:
        task_group.create_task(forward_janus_events())
        task_group.create_task(forward_server_messages())
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            async with lock:
                await line.renew_connection()


@database_sync_to_async
def list_sip_intercoms() -> list[Intercom]:
    return list(select_sip_intercoms())
