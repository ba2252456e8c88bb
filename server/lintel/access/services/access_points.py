from collections.abc import Iterable

from django.db import transaction

from lintel.access.models import AccessPoint
from lintel.access.queries import CREDENTIAL_FIELDS, select_access_points
from lintel.access.serializers import AccessPointSerializer
from lintel.core.locks import lock_row
from lintel.core.serializers import serialize_row
from lintel.devices.locks import lock_edited_device
from lintel.realtime.publishing import publish_event
from lintel.sites.models import Site

AUTHENTICATION_FIELDS = {"driver", "base_url", *CREDENTIAL_FIELDS}


def find_linked_access_point(site: Site, *, needs_parking: bool) -> AccessPoint | None:
    """Return the default barrier for a visit with parking, else the default door, else None."""
    defaults = AccessPoint.objects.filter(site=site, is_default=True, active=True).only(
        "name", "type"
    )
    defaults_by_type = {access_point.type: access_point for access_point in defaults}
    barrier = defaults_by_type.get(AccessPoint.Type.BARRIER) if needs_parking else None
    return barrier or defaults_by_type.get(AccessPoint.Type.DOOR)


@transaction.atomic
def save_access_point(access_point: AccessPoint, *, changed_fields: Iterable[str] = ()) -> None:
    """Store and publish an administrator's edit. Edited credentials resume the health checks."""
    # This locks the site, which must precede any door's lock so that two edits cannot deadlock.
    if access_point.is_default:
        clear_previous_default(access_point)
    lock_edited_device(access_point)
    if AUTHENTICATION_FIELDS.intersection(changed_fields):
        access_point.credentials_rejected = False
    access_point.save()
    publish_access_point(access_point)


def clear_previous_default(access_point: AccessPoint) -> None:
    # Without the lock, a double submit violates access_point_one_default_per_type.
    lock_row(Site, id=access_point.site_id)
    defaults = select_access_points().filter(
        site_id=access_point.site_id, type=access_point.type, is_default=True
    )
    for previous_default in defaults.exclude(id=access_point.id).select_for_update(no_key=True):
        previous_default.is_default = False
        previous_default.save(update_fields=["is_default", "updated_at"])
        publish_access_point(previous_default)


def publish_access_point(access_point: AccessPoint) -> None:
    payload = serialize_row(AccessPointSerializer, access_point)
    publish_event(access_point.site_id, "access_point_updated", payload)
