"""Dahua CGI."""

from lintel.access.drivers.base import ControllerError, Driver
from lintel.access.models import FailureReason

# The user to whom the controller's own log attributes a remote opening.
REMOTE_USER_ID = 101


class DahuaDriver(Driver):
    field_names = ("username", "password", "output_number")

    async def open_door(self) -> None:
        result = await self.call_script(
            "accessControl.cgi",
            action="openDoor",
            UserID=REMOTE_USER_ID,
            Type="Remote",
            channel=self.access_point.output_number,
        )
        if result != "ok":
            raise ControllerError(FailureReason.UNCONFIRMED)

    async def check_health(self) -> None:
        result = await self.call_script("magicBox.cgi", action="getDeviceType")
        if not result.startswith("type="):
            raise ControllerError(FailureReason.UNCONFIRMED)

    async def call_script(self, script_name: str, **parameters: str | int) -> str:
        """Return the response body, trimmed and in lower case."""
        response = await self.send_request("GET", f"/cgi-bin/{script_name}", params=parameters)
        result = response.text.strip().lower()
        if result.startswith("error"):
            raise ControllerError(FailureReason.REFUSED)
        return result
