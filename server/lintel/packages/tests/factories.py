import factory
from django.utils import timezone

from lintel.accounts.tests.factories import StaffUserFactory
from lintel.packages.models import Package
from lintel.sites.tests.factories import SiteScopedFactory
from lintel.units.tests.factories import UnitFactory


class PackageFactory(SiteScopedFactory):
    class Meta:
        model = Package

    class Params:
        delivered = factory.Trait(
            state=Package.State.DELIVERED,
            delivered_at=factory.SelfAttribute("received_at"),
            received_by="Elena Fuentes",
            delivered_by=factory.SelfAttribute("handled_by"),
        )

    unit = factory.SubFactory(UnitFactory, site=factory.SelfAttribute("..site"))
    carrier = "DHL"
    received_at = factory.LazyFunction(timezone.now)
    handled_by = factory.SubFactory(StaffUserFactory, site=factory.SelfAttribute("..site"))
    sent_by = factory.SelfAttribute("handled_by")
