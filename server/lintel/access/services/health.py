from asgiref.sync import async_to_sync

from lintel.access.controllers import check_controller, check_controllers
from lintel.access.models import AccessPoint, FailureReason
from lintel.access.queries import select_controllers
from lintel.access.services.access_points import publish_access_point
from lintel.devices.health import Health, record_health


def check_connection(access_point: AccessPoint) -> FailureReason | None:
    """Check the stored controller once, also after rejected credentials. Never opens the door."""
    access_point = select_controllers().get(id=access_point.id)
    failure_reason = async_to_sync(check_controller)(access_point)
    record_controller_health(access_point, failure_reason)
    return failure_reason


def check_access_points() -> None:
    access_points = list(select_controllers().filter(active=True, credentials_rejected=False))
    failure_reasons = async_to_sync(check_controllers)(access_points)
    for access_point, failure_reason in zip(access_points, failure_reasons, strict=True):
        record_controller_health(access_point, failure_reason)


def record_controller_health(
    access_point: AccessPoint, failure_reason: FailureReason | None
) -> None:
    if record_health(access_point, get_health(failure_reason)):
        publish_access_point(access_point)


def get_health(failure_reason: FailureReason | None) -> Health:
    if failure_reason == FailureReason.CREDENTIALS_REJECTED:
        return Health.CREDENTIALS_REJECTED
    return Health.OFFLINE if failure_reason else Health.ONLINE
