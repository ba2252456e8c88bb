"""Axis VAPIX door control service."""

from lintel.access.drivers.base import ControllerError, Driver, parse_json
from lintel.access.models import FailureReason


class AxisDriver(Driver):
    field_names = ("username", "password", "door_identifier")

    async def open_door(self) -> None:
        # Not tdc:UnlockDoor, which leaves the door unlocked.
        await self.call_door_control("tdc:AccessDoor", expected_keys=set())

    async def check_health(self) -> None:
        await self.call_door_control("tdc:GetDoorState", expected_keys={"DoorState"})

    async def call_door_control(self, command: str, *, expected_keys: set[str]) -> None:
        body = {command: {"Token": self.access_point.door_identifier}}
        match parse_json(await self.send_request("POST", "/vapix/doorcontrol", json=body)):
            case {"Fault": _}:
                raise ControllerError(FailureReason.REFUSED)
            case dict() as result if result.keys() == expected_keys:
                return
        raise ControllerError(FailureReason.UNCONFIRMED)
