from abc import ABC, abstractmethod
from typing import Any, ClassVar

import httpx

from lintel.access.drivers.auth import ChallengeAuth
from lintel.access.models import AccessPoint, FailureReason


class ControllerError(Exception):
    def __init__(self, reason: FailureReason) -> None:
        super().__init__(reason.value)
        self.reason = reason


class Driver(ABC):
    """One vendor's protocol. A method raises ControllerError unless the controller confirms."""

    # The AccessPoint fields that the driver requires, besides base_url and certificate.
    field_names: ClassVar[tuple[str, ...]]

    def __init__(self, access_point: AccessPoint, client: httpx.AsyncClient) -> None:
        self.access_point = access_point
        self.client = client
        self.auth = self.build_auth()

    @abstractmethod
    async def open_door(self) -> None:
        """Send one command for a pulse that the controller times itself."""

    @abstractmethod
    async def check_health(self) -> None:
        """Send an authenticated request that changes nothing."""

    def build_auth(self) -> httpx.Auth:
        return ChallengeAuth(self.access_point.username, self.access_point.password)

    async def send_request(self, method: str, path: str, **options: Any) -> httpx.Response:
        """Return a 2xx response. Its body can still report a failure."""
        response = await self.client.request(method, path, auth=self.auth, **options)
        if self.rejects_credentials(response):
            raise ControllerError(FailureReason.CREDENTIALS_REJECTED)
        # A device or a proxy in front of it can fail after the relay has switched.
        if response.is_server_error:
            raise ControllerError(FailureReason.UNCONFIRMED)
        if not response.is_success:
            raise ControllerError(FailureReason.REFUSED)
        return response

    def rejects_credentials(self, response: httpx.Response) -> bool:
        return response.status_code == httpx.codes.UNAUTHORIZED


def parse_json(response: httpx.Response) -> Any:
    try:
        return response.json()
    except (ValueError, RecursionError) as error:
        raise ControllerError(FailureReason.UNCONFIRMED) from error
