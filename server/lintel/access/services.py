from lintel.access.models import AccessEvent, AccessPoint
from lintel.access.serializers import AccessEventSerializer
from lintel.alerts.models import Alert, SubjectType
from lintel.alerts.services import raise_alert
from lintel.core.serializers import serialize_row
from lintel.realtime.publishing import publish_event
from lintel.sites.models import Site


def find_linked_access_point(site: Site, *, needs_parking: bool) -> AccessPoint | None:
    """Return the default barrier for a visit with parking, else the default door, else None."""
    defaults = AccessPoint.objects.filter(site=site, is_default=True)
    defaults_by_type = {access_point.type: access_point for access_point in defaults}
    barrier = defaults_by_type.get(AccessPoint.Type.BARRIER) if needs_parking else None
    return barrier or defaults_by_type.get(AccessPoint.Type.DOOR)


def record_access_event(event: AccessEvent) -> None:
    """Store the unsaved `event`, publish it and add it to the Alerts feed."""
    event.save()
    publish_event(event.site_id, "access_event", serialize_row(AccessEventSerializer, event))
    raise_alert(
        Alert(
            site_id=event.site_id,
            kind=event.kind,
            subject_type=SubjectType.VISIT if event.visit else SubjectType.ACCESS_EVENT,
            subject_id=event.visit_id or event.id,
            subject_name=event.visit.visitor_name if event.visit else "",
            location=event.access_point.name if event.access_point else "",
            actor=event.actor,
            at=event.at,
        )
    )
