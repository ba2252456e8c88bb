import uuid

import factory
from django.utils import timezone

from lintel.alerts.models import Alert, Incident, SubjectType
from lintel.sites.tests.factories import SiteScopedFactory


class AlertFactory(SiteScopedFactory):
    class Meta:
        model = Alert

    kind = Alert.Kind.DENIED
    subject_type = SubjectType.ACCESS_EVENT
    subject_id = factory.LazyFunction(uuid.uuid4)


class IncidentFactory(SiteScopedFactory):
    class Meta:
        model = Incident

    kind = Incident.Kind.MANUAL
    source = Incident.Source.MANUAL
    title = "Water leak"
    state = Incident.State.OPEN
    resolved_at = factory.LazyAttribute(
        lambda incident: timezone.now() if incident.state == Incident.State.RESOLVED else None
    )
