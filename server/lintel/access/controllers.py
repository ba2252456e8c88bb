"""Runs a driver within a deadline. Each function returns a FailureReason, or None on success.

`access_point.site` and the credentials must be loaded: these coroutines cannot query.
"""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Sequence
from datetime import datetime

import httpx
from django.conf import settings
from django.utils import timezone

from lintel.access.drivers.base import ControllerError, Driver
from lintel.access.drivers.registry import DRIVERS
from lintel.access.models import AccessPoint, FailureReason
from lintel.devices.addresses import AddressNotAllowedError
from lintel.devices.http import create_device_client

logger = logging.getLogger(__name__)

MAX_CONCURRENT_CHECKS = 100


async def send_open_command(
    access_point: AccessPoint, expires_at: datetime | None = None
) -> FailureReason | None:
    timeout_seconds: float = settings.CONTROLLER_TIMEOUT_SECONDS
    if expires_at is not None:
        timeout_seconds = min(timeout_seconds, (expires_at - timezone.now()).total_seconds())
    if timeout_seconds <= 0:
        return FailureReason.EXPIRED
    return await call_driver(access_point, lambda driver: driver.open_door(), timeout_seconds)


async def check_controller(access_point: AccessPoint) -> FailureReason | None:
    return await call_driver(
        access_point, lambda driver: driver.check_health(), settings.CONTROLLER_TIMEOUT_SECONDS
    )


async def check_controllers(access_points: Sequence[AccessPoint]) -> list[FailureReason | None]:
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_CHECKS)

    async def check_within_limit(access_point: AccessPoint) -> FailureReason | None:
        try:
            async with semaphore:
                return await check_controller(access_point)
        except Exception as error:
            # One controller must not stop every site's checks. The message can contain its URL.
            logger.error("Check of access point %s raised %s.", access_point.id, type(error))
            return FailureReason.UNCONFIRMED

    return await asyncio.gather(*map(check_within_limit, access_points))


async def call_driver(
    access_point: AccessPoint,
    operation: Callable[[Driver], Awaitable[None]],
    timeout_seconds: float,
) -> FailureReason | None:
    client = create_device_client(
        access_point.site.device_networks,
        certificate=access_point.certificate,
        base_url=access_point.base_url,
    )
    try:
        async with client, asyncio.timeout(timeout_seconds):
            await operation(DRIVERS[access_point.driver](access_point, client))
    except (ControllerError, AddressNotAllowedError, httpx.HTTPError, OSError) as error:
        return get_failure_reason(error)
    return None


def get_failure_reason(error: Exception) -> FailureReason:
    match error:
        case ControllerError():
            return error.reason
        case TimeoutError():
            return FailureReason.TIMEOUT
        case AddressNotAllowedError():
            return FailureReason.ADDRESS_NOT_ALLOWED
        case httpx.ConnectError() if "CERTIFICATE_VERIFY_FAILED" in str(error):
            return FailureReason.CERTIFICATE_UNTRUSTED
        case httpx.ConnectError() | OSError():
            return FailureReason.UNREACHABLE
    return FailureReason.UNCONFIRMED
