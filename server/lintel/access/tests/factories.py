import factory
from django.utils import timezone

from lintel.access.models import AccessEvent, AccessPoint
from lintel.access.tests.fake_authentication import API_TOKEN, PASSWORD, USERNAME
from lintel.sites.tests.factories import SiteScopedFactory


class AccessPointFactory(SiteScopedFactory):
    class Meta:
        model = AccessPoint

    name = "Main entrance"
    username = USERNAME
    password = PASSWORD
    api_token = API_TOKEN


class AccessEventFactory(SiteScopedFactory):
    class Meta:
        model = AccessEvent

    access_point = factory.SubFactory(AccessPointFactory, site=factory.SelfAttribute("..site"))
    kind = AccessEvent.Kind.DENIED
    at = factory.LazyFunction(timezone.now)
