from datetime import date, timedelta

import factory
from django.utils import timezone

from lintel.core.search import build_search_text
from lintel.sites.tests.factories import SiteScopedFactory
from lintel.units.tests.factories import UnitFactory
from lintel.visits.models import DenyListEntry, ParkingSpace, RecurringAuthorization, Visit, Weekday
from lintel.visits.plates import normalize_plate


class ParkingSpaceFactory(SiteScopedFactory):
    class Meta:
        model = ParkingSpace

    label = factory.Sequence(lambda index: f"V{index}")


class VisitFactory(SiteScopedFactory):
    class Meta:
        model = Visit

    kind = Visit.Kind.WALKIN
    visitor_name = "Mateo Díaz"
    unit = factory.SubFactory(UnitFactory, site=factory.SelfAttribute("..site"))
    start_at = factory.LazyFunction(timezone.now)
    end_at = factory.LazyAttribute(lambda visit: visit.start_at + timedelta(hours=2))
    plate = ""
    plate_norm = factory.LazyAttribute(lambda visit: normalize_plate(visit.plate))
    search_text = factory.LazyAttribute(
        lambda visit: build_search_text(visit.visitor_name, visit.plate_norm)
    )


class RecurringAuthorizationFactory(SiteScopedFactory):
    class Meta:
        model = RecurringAuthorization

    visitor_name = "Rosa Contreras"
    unit = factory.SubFactory(UnitFactory, site=factory.SelfAttribute("..site"))
    weekdays = [Weekday.TUESDAY]
    valid_from = date(2027, 1, 1)


class DenyListEntryFactory(SiteScopedFactory):
    class Meta:
        model = DenyListEntry

    visitor_name = "Víctor Salas"
    reason = "Restraining order"
