from datetime import UTC, datetime

import pytest
from aiohttp import test_utils, web

from dev.seed.cameras import seed_cameras
from dev.simulators.cameras.app import create_app
from dev.simulators.cameras.scenes.rendering import render_frame
from lintel.access.models import AccessPoint
from lintel.access.tests.factories import AccessPointFactory
from lintel.cameras.models import Camera

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def access_point(site):
    return AccessPointFactory(site=site, name="Pool gate")


@pytest.fixture
async def simulator(settings):
    app = web.Application()
    app.add_subapp("/cameras", create_app())
    async with test_utils.TestClient(test_utils.TestServer(app)) as client:
        settings.SIMULATOR_URL = f"http://127.0.0.1:{client.port}"
        yield client


@pytest.fixture
async def camera_id(simulator, site, access_point):
    body = {"siteId": str(site.id), "name": "Pool gate", "accessPointId": str(access_point.id)}
    return (await (await simulator.post("/cameras/", json=body)).json())["id"]


async def check_camera(simulator, camera_id):
    return await (await simulator.post(f"/cameras/{camera_id}/check")).json()


def test_created_camera_has_thumbnail(camera_id):
    assert Camera.objects.get(id=camera_id).thumbnail_at is not None


def test_created_camera_is_linked_to_access_point(camera_id):
    assert str(AccessPoint.objects.get().camera_id) == camera_id


@pytest.mark.parametrize(
    ("mode", "expected_failure"), [("live", None), ("frozen", "frozen"), ("offline", "no_video")]
)
async def test_check_reports_mode(mode, expected_failure, simulator, camera_id, time_machine):
    await simulator.put(f"/cameras/{camera_id}/mode", json={"mode": mode})
    time_machine.move_to("2127-01-08T12:00:00Z")
    await check_camera(simulator, camera_id)
    time_machine.shift(30)

    assert await check_camera(simulator, camera_id) == {"failure": expected_failure}


async def test_control_page_takes_camera_offline(simulator, camera_id):
    response = await simulator.post(f"/cameras/{camera_id}", data={"mode": "offline"})

    assert "Lintel shows it as offline" in await response.text()


async def test_still_is_jpeg(simulator, camera_id):
    response = await simulator.get(f"/cameras/{camera_id}/still.jpg")

    assert (await response.read())[:2] == b"\xff\xd8"


async def test_playlist_allows_any_origin(simulator, camera_id):
    response = await simulator.get(f"/cameras/{camera_id}/index.m3u8")

    assert response.headers["Access-Control-Allow-Origin"] == "*"


@pytest.mark.parametrize("name", ["Main entrance", "Parking barrier", "Pool gate", "Lobby"])
def test_scene_moves_while_clock_shows_same_second(name):
    first_frame = render_frame(name, datetime.fromtimestamp(5.0, UTC))
    second_frame = render_frame(name, datetime.fromtimestamp(5.5, UTC))

    assert first_frame != second_frame


def test_seed_links_camera_to_access_point_of_same_name(staff_user, access_point):
    seed_cameras(staff_user)

    assert AccessPoint.objects.get().camera.name == "Pool gate"
