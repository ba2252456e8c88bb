from datetime import timedelta
from enum import StrEnum

from django.db import transaction
from django.utils import timezone

from lintel.alerts.models import Incident
from lintel.alerts.services import raise_incident
from lintel.devices.models import Device

# Longer than a device takes to reboot.
OFFLINE_INCIDENT_DELAY = timedelta(minutes=2)


class Health(StrEnum):
    ONLINE = "online"
    OFFLINE = "offline"
    CREDENTIALS_REJECTED = "credentials_rejected"


@transaction.atomic
def record_health(device: Device, health: Health) -> bool:
    """Store the result of a check on `device`, and raise its device incident when due.

    Returns whether `device` changed, in which case the caller publishes it. A result is discarded
    if the row was saved after `device` was loaded: it may describe replaced credentials.
    """
    rows = type(device)._default_manager.select_for_update(no_key=True)
    if not rows.filter(id=device.id, updated_at=device.updated_at).exists():
        return False

    online = health == Health.ONLINE
    credentials_rejected = health == Health.CREDENTIALS_REJECTED
    offline_since = None if online else device.offline_since or timezone.now()
    stored_values = (device.online, device.credentials_rejected, device.offline_since)
    has_changed = stored_values != (online, credentials_rejected, offline_since)
    if has_changed:
        device.online = online
        device.credentials_rejected = credentials_rejected
        device.offline_since = offline_since
        device.save(update_fields=["online", "credentials_rejected", "offline_since", "updated_at"])

    if credentials_rejected:
        raise_device_incident(device, Incident.Kind.CREDENTIALS_REJECTED)
    elif offline_since and timezone.now() - offline_since >= OFFLINE_INCIDENT_DELAY:
        raise_device_incident(device, Incident.Kind.DEVICE_OFFLINE)
    return has_changed


def raise_device_incident(device: Device, kind: Incident.Kind) -> None:
    """Raise an incident, unless one of `kind` is unresolved or was resolved during this outage."""
    incidents = Incident.objects.filter(subject_id=device.id, kind=kind)
    if incidents.exclude(resolved_at__lt=device.offline_since).exists():
        return
    raise_incident(
        Incident(
            site_id=device.site_id,
            kind=kind,
            subject_type=device.subject_type,
            subject_id=device.id,
            subject_name=device.name,
            location=device.name,
        )
    )
