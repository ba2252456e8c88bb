from dataclasses import dataclass
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from aiohttp import web
from channels.db import database_sync_to_async
from django.conf import settings

from lintel.access.models import AccessPoint
from lintel.access.queries import select_controllers
from lintel.access.services.access_points import save_access_point

API_TOKEN = "simulated-controller-token"
# The simulator keeps no state across restarts, so this seeded door starts offline by its name.
OFFLINE_DOOR_NAME = "Service door"


class Mode(StrEnum):
    OK = "ok"
    REFUSE = "refuse"
    HANG = "hang"
    OFFLINE = "offline"


@dataclass
class ControllerState:
    mode: Mode
    open_count: int = 0
    webhook_token: str = ""


STATES_BY_ID = web.AppKey("states_by_id", dict[UUID, ControllerState])


def get_state(request: web.Request, access_point: AccessPoint) -> ControllerState:
    initial_mode = Mode.OFFLINE if access_point.name == OFFLINE_DOOR_NAME else Mode.OK
    return request.app[STATES_BY_ID].setdefault(access_point.id, ControllerState(initial_mode))


def get_base_url_prefix() -> str:
    return f"{settings.SIMULATOR_URL}/controllers/"


def create_simulated_access_point(**fields: Any) -> AccessPoint:
    access_point_id = uuid4()
    base_url = f"{get_base_url_prefix()}{access_point_id}"
    access_point = AccessPoint(id=access_point_id, base_url=base_url, api_token=API_TOKEN, **fields)
    save_access_point(access_point)
    return access_point


@database_sync_to_async
def list_simulated_access_points(**filters: Any) -> list[AccessPoint]:
    access_points = select_controllers().filter(base_url__startswith=get_base_url_prefix())
    return list(access_points.filter(**filters).order_by("site__created_at", "name"))


async def load_access_point(request: web.Request) -> AccessPoint:
    access_points: list[AccessPoint] = await list_simulated_access_points(
        id=request.match_info["id"]
    )
    if not access_points:
        raise web.HTTPNotFound(text="No simulated controller has this id.")
    return access_points[0]
