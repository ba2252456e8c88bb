from uuid import UUID

from django.db.models import QuerySet

from lintel.access.models import AccessEvent, AccessPoint

# Loading one of these decrypts it, so every query that calls no controller defers them.
CREDENTIAL_FIELDS = ("username", "password", "api_token")


def select_access_points() -> QuerySet[AccessPoint]:
    return AccessPoint.objects.defer(*CREDENTIAL_FIELDS)


def select_controllers() -> QuerySet[AccessPoint]:
    """Return access points with everything that a driver reads."""
    return AccessPoint.objects.select_related("site")


def select_access_events() -> QuerySet[AccessEvent]:
    """Return access events with the related rows that AccessEventSerializer reads."""
    events = AccessEvent.objects.select_related("access_point", "actor", "visit")
    return events.defer(*(f"access_point__{name}" for name in CREDENTIAL_FIELDS))


def lock_access_point(access_point_id: UUID) -> AccessPoint:
    # no_key=True: the lock must not delay an open command, which inserts a referencing row.
    return select_access_points().select_for_update(no_key=True).get(id=access_point_id)
