import factory

from lintel.accounts.models import StaffUser
from lintel.sites.tests.factories import SiteScopedFactory

PASSWORD = "factory password"


class StaffUserFactory(SiteScopedFactory):
    class Meta:
        model = StaffUser

    name = "Marcus Bell"
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    password = factory.django.Password(PASSWORD)
