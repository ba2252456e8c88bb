import uuid

import factory

from lintel.alerts.models import Alert, SubjectType
from lintel.sites.tests.factories import SiteScopedFactory


class AlertFactory(SiteScopedFactory):
    class Meta:
        model = Alert

    kind = Alert.Kind.DENIED
    subject_type = SubjectType.ACCESS_EVENT
    subject_id = factory.LazyFunction(uuid.uuid4)
