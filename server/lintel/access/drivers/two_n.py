"""2N HTTP API."""

from typing import Any

from lintel.access.drivers.base import ControllerError, Driver, parse_json
from lintel.access.models import FailureReason

# Wrong authentication method, authorization required, insufficient privileges.
CREDENTIAL_ERROR_CODES = (8, 9, 10)


class TwoNDriver(Driver):
    field_names = ("username", "password", "output_number")

    async def open_door(self) -> None:
        await self.require_monostable_switch()
        await self.call_switch_api("ctrl", action="trigger")

    async def check_health(self) -> None:
        await self.require_monostable_switch()

    async def require_monostable_switch(self) -> None:
        """A trigger toggles a bistable switch, which would leave the door unlocked."""
        match await self.call_switch_api("caps"):
            case {"switches": [{"enabled": False}]}:
                raise ControllerError(FailureReason.REFUSED)
            case {"switches": [{"mode": "monostable"}]}:
                return
        raise ControllerError(FailureReason.NOT_MONOSTABLE)

    async def call_switch_api(self, function_name: str, **parameters: str) -> Any:
        response = await self.send_request(
            "GET",
            f"/api/switch/{function_name}",
            params={"switch": self.access_point.output_number, **parameters},
        )
        match parse_json(response):
            case {"success": True} as body:
                return body.get("result")
            case {"error": {"code": code}} if code in CREDENTIAL_ERROR_CODES:
                raise ControllerError(FailureReason.CREDENTIALS_REJECTED)
            case {"success": False}:
                raise ControllerError(FailureReason.REFUSED)
        raise ControllerError(FailureReason.UNCONFIRMED)
