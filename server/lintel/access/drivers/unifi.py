"""UniFi Access developer API."""

from typing import Any
from urllib.parse import quote

import httpx

from lintel.access.drivers.auth import BearerAuth
from lintel.access.drivers.base import ControllerError, Driver, parse_json
from lintel.access.models import FailureReason


class UnifiDriver(Driver):
    field_names = ("api_token", "door_identifier")

    @property
    def door_path(self) -> str:
        return f"/api/v1/developer/doors/{quote(self.access_point.door_identifier, safe='')}"

    def build_auth(self) -> httpx.Auth:
        return BearerAuth(self.access_point.api_token)

    async def open_door(self) -> None:
        await self.call_api("PUT", f"{self.door_path}/unlock", json={})

    async def check_health(self) -> None:
        # A door without a hub cannot be unlocked remotely.
        match await self.call_api("GET", self.door_path):
            case {"is_bind_hub": False}:
                raise ControllerError(FailureReason.UNREACHABLE)

    async def call_api(self, method: str, path: str, **options: Any) -> Any:
        match parse_json(await self.send_request(method, path, **options)):
            case {"code": "SUCCESS"} as body:
                return body.get("data")
            case {"code": "CODE_ACCESS_TOKEN_INVALID"}:
                raise ControllerError(FailureReason.CREDENTIALS_REJECTED)
            case {"code": "CODE_DEVICE_DEVICE_OFFLINE"}:
                raise ControllerError(FailureReason.UNREACHABLE)
            case {"code": _}:
                raise ControllerError(FailureReason.REFUSED)
        raise ControllerError(FailureReason.UNCONFIRMED)
