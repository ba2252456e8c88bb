"""The controller's side of the generic HTTP contract."""

import asyncio

from aiohttp import web

from dev.simulators.controllers.state import (
    API_TOKEN,
    ControllerState,
    Mode,
    get_state,
    load_access_point,
)

HANG_DURATION_SECONDS = 30


async def handle_open(request: web.Request) -> web.Response:
    state = await authenticate_request(request)
    state.open_count += 1
    match state.mode:
        case Mode.OK:
            return web.json_response({"result": "ok"})
        case Mode.OFFLINE:
            raise web.HTTPServiceUnavailable
        case Mode.HANG:
            await asyncio.sleep(HANG_DURATION_SECONDS)
    return web.json_response({"result": "failed"})


async def handle_health(request: web.Request) -> web.Response:
    state = await authenticate_request(request)
    if state.mode == Mode.OFFLINE:
        raise web.HTTPServiceUnavailable
    return web.json_response({"result": "ok"})


async def authenticate_request(request: web.Request) -> ControllerState:
    if request.headers.get("Authorization") != f"Bearer {API_TOKEN}":
        raise web.HTTPUnauthorized
    return get_state(request, await load_access_point(request))
