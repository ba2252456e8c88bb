"""Hikvision ISAPI."""

from xml.etree import ElementTree

import httpx

from lintel.access.drivers.base import ControllerError, Driver, parse_json
from lintel.access.models import FailureReason

OPEN_COMMAND = "<RemoteControlDoor><cmd>open</cmd></RemoteControlDoor>"
LOCKOUT_ELEMENT = "<lockStatus>lock</lockStatus>"
SUCCESS_STATUS_CODE = "1"


class HikvisionDriver(Driver):
    field_names = ("username", "password", "output_number")

    async def open_door(self) -> None:
        response = await self.send_request(
            "PUT",
            f"/ISAPI/AccessControl/RemoteControl/door/{self.access_point.output_number}",
            content=OPEN_COMMAND,
            headers={"Content-Type": "application/xml"},
        )
        status_code = find_status_code(response)
        if status_code is None:
            raise ControllerError(FailureReason.UNCONFIRMED)
        if status_code != SUCCESS_STATUS_CODE:
            raise ControllerError(FailureReason.REFUSED)

    async def check_health(self) -> None:
        response = await self.send_request("GET", "/ISAPI/System/deviceInfo")
        if not parse_xml(response).tag.endswith("DeviceInfo"):
            raise ControllerError(FailureReason.UNCONFIRMED)

    def rejects_credentials(self, response: httpx.Response) -> bool:
        return super().rejects_credentials(response) or LOCKOUT_ELEMENT in response.text


def find_status_code(response: httpx.Response) -> str | None:
    """Return the statusCode of a ResponseStatus, which firmware sends as XML or as JSON."""
    if "json" not in response.headers.get("Content-Type", ""):
        return parse_xml(response).findtext("{*}statusCode")
    match parse_json(response):
        case {"statusCode": status_code}:
            return str(status_code)
    return None


def parse_xml(response: httpx.Response) -> ElementTree.Element:
    try:
        return ElementTree.fromstring(response.text)
    except ElementTree.ParseError as error:
        raise ControllerError(FailureReason.UNCONFIRMED) from error
