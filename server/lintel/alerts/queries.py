from django.db.models import QuerySet

from lintel.alerts.models import Incident

UNRESOLVED_STATES = [Incident.State.OPEN, Incident.State.ACKNOWLEDGED]


def select_incidents() -> QuerySet[Incident]:
    """Return incidents with the related rows that IncidentSerializer reads."""
    return Incident.objects.select_related("reported_by", "acknowledged_by", "resolved_by")
