"""Shelly RPC, second generation and later."""

import httpx

from lintel.access.drivers.auth import ChallengeAuth
from lintel.access.drivers.base import ControllerError, Driver, parse_json
from lintel.access.models import FailureReason

# A Shelly device has this one account.
USERNAME = "admin"


class ShellyDriver(Driver):
    field_names = ("password", "output_number", "pulse_seconds")

    def build_auth(self) -> httpx.Auth:
        return ChallengeAuth(USERNAME, self.access_point.password)

    async def open_door(self) -> None:
        await self.call_switch("Switch.Set", on=True, toggle_after=self.access_point.pulse_seconds)

    async def check_health(self) -> None:
        await self.call_switch("Switch.GetStatus")

    async def call_switch(self, method: str, **parameters: int) -> None:
        switch_index = self.access_point.output_number - 1
        frame = {
            "id": 1,
            "src": "lintel",
            "method": method,
            "params": {"id": switch_index, **parameters},
        }
        match parse_json(await self.send_request("POST", "/rpc", json=frame)):
            case {"result": dict()}:
                return
            case {"error": {"code": httpx.codes.UNAUTHORIZED}}:
                raise ControllerError(FailureReason.CREDENTIALS_REJECTED)
            case {"error": _}:
                raise ControllerError(FailureReason.REFUSED)
        raise ControllerError(FailureReason.UNCONFIRMED)
