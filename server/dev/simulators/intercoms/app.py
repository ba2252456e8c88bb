"""Intercoms that ring with real WebRTC audio and video, on the loopback interface only."""

import asyncio
from collections.abc import AsyncIterator
from unittest.mock import patch

from aiohttp import web
from channels.db import database_sync_to_async

from dev.simulators.intercoms.device import SimulatedIntercom
from dev.simulators.intercoms.rows import create_simulated_intercom, list_simulated_intercoms
from dev.simulators.pages import render_page

DEVICES_BY_ID = web.AppKey("devices_by_id", dict[str, SimulatedIntercom])


def create_app() -> web.Application:
    app = web.Application()
    app[DEVICES_BY_ID] = {}
    app.cleanup_ctx.append(run_devices)
    app.router.add_get("/", render_index)
    app.router.add_post("/", handle_create)
    app.router.add_get("/{id}", handle_get_status)
    app.router.add_post("/{id}/ring", handle_ring)
    app.router.add_post("/{id}/cancel", handle_cancel)
    return app


async def run_devices(app: web.Application) -> AsyncIterator[None]:
    # aioice offers every address except 127.0.0.1, and has no option that selects addresses.
    with patch("aioice.ice.get_host_addresses", return_value=["127.0.0.1"]):
        for intercom in await database_sync_to_async(list_simulated_intercoms)():
            app[DEVICES_BY_ID][str(intercom.id)] = SimulatedIntercom(intercom)
        yield
        tasks = [device.connection_task for device in app[DEVICES_BY_ID].values()]
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)


async def render_index(request: web.Request) -> web.Response:
    statuses = [device.get_status() for device in request.app[DEVICES_BY_ID].values()]
    return render_page("simulators/intercoms.html", {"intercoms": statuses})


async def handle_create(request: web.Request) -> web.Response:
    body = await request.json()
    intercom = await database_sync_to_async(create_simulated_intercom)(
        site_id=body["siteId"],
        name=body["name"],
        access_point_id=body.get("accessPointId"),
        camera_id=body.get("cameraId"),
        has_display=body.get("hasDisplay", False),
    )
    device = request.app[DEVICES_BY_ID][str(intercom.id)] = SimulatedIntercom(intercom)
    await device.wait_until_connected()
    return web.json_response(device.get_status(), status=201)


async def handle_get_status(request: web.Request) -> web.Response:
    return web.json_response(get_device(request).get_status())


async def handle_ring(request: web.Request) -> web.Response:
    await get_device(request).start_call()
    return await handle_get_status(request)


async def handle_cancel(request: web.Request) -> web.Response:
    await get_device(request).end_call()
    return await handle_get_status(request)


def get_device(request: web.Request) -> SimulatedIntercom:
    device = request.app[DEVICES_BY_ID].get(request.match_info["id"])
    if device is None:
        raise web.HTTPNotFound
    return device
