from lintel.alerts.models import Alert
from lintel.alerts.serializers import AlertSerializer
from lintel.core.serializers import serialize_row
from lintel.realtime.publishing import publish_event


def raise_alert(alert: Alert) -> None:
    """Store the unsaved `alert` and publish it to its site."""
    alert.save()
    publish_event(alert.site_id, "alert", serialize_row(AlertSerializer, alert))
