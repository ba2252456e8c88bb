"""The control page, and the JSON endpoints that it and the end-to-end tests call."""

import aiohttp
from aiohttp import web
from channels.db import database_sync_to_async

from dev.simulators.controllers.state import (
    Mode,
    create_simulated_access_point,
    get_state,
    list_simulated_access_points,
    load_access_point,
)
from dev.simulators.pages import render_page
from lintel.access.controllers import check_controller
from lintel.access.models import AccessPoint, ControllerEvent
from lintel.access.services.health import record_controller_health
from lintel.access.webhook.urls import build_webhook_url
from lintel.devices.tokens import issue_device_token

MODE_LABELS = {
    Mode.OK: "Work normally",
    Mode.REFUSE: "Refuse",
    Mode.HANG: "Hang",
    Mode.OFFLINE: "Go offline",
}
EVENT_LABELS = {
    ControllerEvent.Kind.DENIED: "Deny a card",
    ControllerEvent.Kind.FORCED: "Force the door",
    ControllerEvent.Kind.UNLOCK: "Accept a card",
    ControllerEvent.Kind.EXIT_REQUEST: "Press the exit button",
    ControllerEvent.Kind.DOOR_OPENED: "Open the door contact",
}


async def handle_index(request: web.Request) -> web.Response:
    controllers = [
        (access_point, get_state(request, access_point))
        for access_point in await list_simulated_access_points(active=True)
    ]
    context = {"controllers": controllers, "modes": MODE_LABELS, "events": EVENT_LABELS}
    return render_page("simulators/controllers.html", context)


async def handle_create(request: web.Request) -> web.Response:
    body = await request.json()
    access_point = await database_sync_to_async(create_simulated_access_point)(
        site_id=body["siteId"],
        name=body["name"],
        type=body.get("type", AccessPoint.Type.DOOR),
        is_default=body.get("isDefault", False),
        camera_id=body.get("cameraId"),
        reports_every_unlock=body.get("reportsEveryUnlock", False),
    )
    get_state(request, access_point).mode = Mode.OK
    return build_state_response(request, access_point)


async def handle_get_state(request: web.Request) -> web.Response:
    return build_state_response(request, await load_access_point(request))


async def handle_set_mode(request: web.Request) -> web.Response:
    access_point = await load_access_point(request)
    get_state(request, access_point).mode = Mode((await request.json())["mode"])
    # Run the health check now, so that the app need not wait for the periodic one.
    failure_reason = await check_controller(access_point)
    await database_sync_to_async(record_controller_health)(access_point, failure_reason)
    return build_state_response(request, access_point)


async def handle_send_event(request: web.Request) -> web.Response:
    """Post the request's body to the server's webhook and relay the response."""
    access_point = await load_access_point(request)
    state = get_state(request, access_point)
    if not state.webhook_token:
        state.webhook_token = await database_sync_to_async(issue_device_token)(access_point)
    webhook_url = build_webhook_url(state.webhook_token)
    async with aiohttp.request("POST", webhook_url, json=await request.json()) as response:
        return web.json_response(await response.json(), status=response.status)


def build_state_response(request: web.Request, access_point: AccessPoint) -> web.Response:
    state = get_state(request, access_point)
    return web.json_response(
        {
            "id": str(access_point.id),
            "name": access_point.name,
            "baseUrl": access_point.base_url,
            "apiToken": access_point.api_token,
            "mode": state.mode,
            "openCount": state.open_count,
        }
    )
