"""The generic HTTP contract of docs/doors.md."""

import httpx

from lintel.access.drivers.auth import BearerAuth
from lintel.access.drivers.base import ControllerError, Driver, parse_json
from lintel.access.models import FailureReason


class GenericDriver(Driver):
    field_names = ("api_token", "output_number", "pulse_seconds")

    def build_auth(self) -> httpx.Auth:
        return BearerAuth(self.access_point.api_token)

    async def open_door(self) -> None:
        body = {
            "door": self.access_point.output_number,
            "pulseSeconds": self.access_point.pulse_seconds,
        }
        require_success(await self.send_request("POST", "/open", json=body))

    async def check_health(self) -> None:
        parameters = {"door": self.access_point.output_number}
        require_success(await self.send_request("GET", "/health", params=parameters))


def require_success(response: httpx.Response) -> None:
    match parse_json(response):
        case {"result": "ok"}:
            return
        case {"result": "failed"}:
            raise ControllerError(FailureReason.REFUSED)
    raise ControllerError(FailureReason.UNCONFIRMED)
