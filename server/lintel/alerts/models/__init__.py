from lintel.alerts.models.alert import Alert
from lintel.alerts.models.incident import Incident
from lintel.alerts.models.subjects import SubjectType

__all__ = ["Alert", "Incident", "SubjectType"]
