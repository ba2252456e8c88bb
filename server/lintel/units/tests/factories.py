import factory

from lintel.sites.tests.factories import SiteScopedFactory
from lintel.units.models import Resident, Unit


class UnitFactory(SiteScopedFactory):
    class Meta:
        model = Unit

    label = factory.Sequence(lambda index: f"U{index}")
    contact_name = "Andrés Díaz"


class ResidentFactory(SiteScopedFactory):
    class Meta:
        model = Resident

    unit = factory.SubFactory(UnitFactory, site=factory.SelfAttribute("..site"))
    name = "Elena Fuentes"
    email = factory.Sequence(lambda index: f"resident{index}@example.com")
