from lintel.access.models import INCONCLUSIVE_REASONS, AccessEvent
from lintel.access.serializers import AccessEventSerializer
from lintel.alerts.models import Alert, SubjectType
from lintel.alerts.services import raise_alert
from lintel.core.serializers import serialize_row
from lintel.realtime.publishing import publish_event


def record_access_event(event: AccessEvent) -> None:
    """Store `event`, publish it and add it to the Alerts feed."""
    save_access_event(event)
    raise_alert(
        Alert(
            site_id=event.site_id,
            kind=get_alert_kind(event),
            subject_type=SubjectType.VISIT if event.visit else SubjectType.ACCESS_EVENT,
            subject_id=event.visit_id or event.id,
            subject_name=event.visit.visitor_name if event.visit else "",
            location=event.access_point.name if event.access_point else "",
            actor=event.actor,
            is_audible=event.kind == AccessEvent.Kind.DENIED,
            at=event.at,
        )
    )


def save_access_event(event: AccessEvent) -> None:
    event.save()
    publish_event(event.site_id, "access_event", serialize_row(AccessEventSerializer, event))


def get_alert_kind(event: AccessEvent) -> Alert.Kind:
    if event.failure_reason in INCONCLUSIVE_REASONS:
        return Alert.Kind.REMOTE_OPEN_UNCONFIRMED
    return Alert.Kind.REMOTE_OPEN_FAILED if event.failure_reason else Alert.Kind(event.kind)
