import factory

from lintel.accounts.tests.factories import StaffUserFactory
from lintel.shifts.models import ShiftNote
from lintel.sites.tests.factories import SiteScopedFactory


class ShiftNoteFactory(SiteScopedFactory):
    class Meta:
        model = ShiftNote

    text = "Lift B is out of service."
    author = factory.SubFactory(StaffUserFactory, site=factory.SelfAttribute("..site"))
