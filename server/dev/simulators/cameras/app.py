"""Simulated HLS cameras. docs/cameras.md lists the endpoints."""

import asyncio
from datetime import datetime
from io import BytesIO
from typing import Any

from aiohttp import web
from channels.db import database_sync_to_async
from django.core.exceptions import ValidationError

from dev.simulators.cameras.modes import Mode, get_mode, get_stream_timestamp, set_mode
from dev.simulators.cameras.rows import create_simulated_camera, list_simulated_cameras
from dev.simulators.cameras.scenes.rendering import render_frame
from dev.simulators.cameras.stream import build_playlist, encode_segment
from dev.simulators.pages import render_page
from lintel.access.models import AccessPoint
from lintel.cameras.checks import check_connection
from lintel.cameras.models import Camera
from lintel.sites.models import Site

# The check requests the stream from this process, whose handlers need the shared database thread.
check_connection_in_thread = database_sync_to_async(check_connection, thread_sensitive=False)


def create_app() -> web.Application:
    app = web.Application()
    app.router.add_get("/", handle_index)
    app.router.add_post("/", handle_create)
    app.router.add_post("/{id}", handle_mode_form)
    app.router.add_put("/{id}/mode", handle_set_mode)
    app.router.add_post("/{id}/check", handle_check)
    app.router.add_get("/{id}/still.jpg", handle_still)
    app.router.add_get("/{id}/index.m3u8", handle_playlist)
    app.router.add_get(r"/{id}/{segment_index:\d{1,10}}.ts", handle_segment)
    app.on_response_prepare.append(add_headers)
    return app


async def add_headers(request: web.Request, response: web.StreamResponse) -> None:
    response.headers["Access-Control-Allow-Origin"] = "*"
    response.headers["Cache-Control"] = "no-store"


async def handle_index(request: web.Request) -> web.Response:
    cameras = await database_sync_to_async(list_simulated_cameras)()
    rows = [(camera, get_mode(camera.id)) for camera in cameras]
    return render_page("simulators/cameras.html", {"rows": rows, "modes": list(Mode)})


async def handle_create(request: web.Request) -> web.Response:
    camera = await create_camera(await request.json())
    await check_connection_in_thread(camera)
    return web.json_response({"id": str(camera.id), "streamUrl": camera.source_url}, status=201)


async def handle_mode_form(request: web.Request) -> web.Response:
    camera = await load_camera(request)
    set_mode(camera.id, parse_mode((await request.post()).get("mode")))
    await check_connection_in_thread(camera)
    raise web.HTTPSeeOther(f"/cameras/#{camera.id}")


async def handle_set_mode(request: web.Request) -> web.Response:
    camera = await load_camera(request)
    set_mode(camera.id, parse_mode((await request.json()).get("mode")))
    return web.Response(status=204)


async def handle_check(request: web.Request) -> web.Response:
    failure = await check_connection_in_thread(await load_camera(request))
    return web.json_response({"failure": failure})


async def handle_still(request: web.Request) -> web.Response:
    camera = await load_camera(request)
    local_time = datetime.fromtimestamp(get_stream_timestamp(camera.id), camera.site.zone_info)
    output = BytesIO()
    render_frame(camera.name, local_time).save(output, "JPEG")
    return web.Response(body=output.getvalue(), content_type="image/jpeg")


async def handle_playlist(request: web.Request) -> web.Response:
    camera = await load_streaming_camera(request)
    playlist = build_playlist(int(get_stream_timestamp(camera.id)))
    return web.Response(text=playlist, content_type="application/vnd.apple.mpegurl")


async def handle_segment(request: web.Request) -> web.Response:
    camera = await load_streaming_camera(request)
    index = int(request.match_info["segment_index"])
    segment = await asyncio.to_thread(encode_segment, camera.name, camera.site.zone_info, index)
    return web.Response(body=segment, content_type="video/mp2t")


def parse_mode(value: Any) -> Mode:
    try:
        return Mode(value)
    except ValueError as error:
        raise web.HTTPBadRequest(text=f"mode must be one of {', '.join(Mode)}.") from error


@database_sync_to_async
def create_camera(options: dict[str, str]) -> Camera:
    site = Site.objects.get(id=options["siteId"])
    camera = create_simulated_camera(site, options["name"])
    if access_point_id := options.get("accessPointId"):
        AccessPoint.objects.filter(site=site, id=access_point_id).update(camera=camera)
    return camera


@database_sync_to_async
def load_camera(request: web.Request) -> Camera:
    try:
        return Camera.objects.select_related("site").get(id=request.match_info["id"])
    except (Camera.DoesNotExist, ValidationError) as error:
        raise web.HTTPNotFound from error


async def load_streaming_camera(request: web.Request) -> Camera:
    camera = await load_camera(request)
    if get_mode(camera.id) == Mode.OFFLINE:
        raise web.HTTPServiceUnavailable
    return camera
