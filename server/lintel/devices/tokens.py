import secrets
from typing import TypeVar

from django.db.models import QuerySet

from lintel.core.tokens import hash_token
from lintel.devices.models import TokenDevice

DeviceRow = TypeVar("DeviceRow", bound=TokenDevice)

TOKEN_BYTES = 24


def issue_device_token(device: TokenDevice) -> str:
    """Replace the token of the stored `device` and return it. Only its hash is kept."""
    token = secrets.token_urlsafe(TOKEN_BYTES)
    device.token_hash = hash_token(token)
    device.save(update_fields=["token_hash"])
    return token


def find_device_by_token(devices: QuerySet[DeviceRow], token: str) -> DeviceRow | None:
    """Return the active row of `devices` that `token` was issued to."""
    return devices.filter(active=True, token_hash=hash_token(token)).first()
