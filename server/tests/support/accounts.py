import pytest
from rest_framework.test import APIClient

from lintel.accounts.models import StaffSession
from lintel.accounts.tests.factories import StaffUserFactory
from lintel.accounts.tokens import issue_refresh_token
from lintel.sites.tests.factories import SiteFactory
from lintel.units.tests.factories import UnitFactory


class JsonClient(APIClient):
    default_format = "json"


def issue_access_token(user):
    return str(issue_refresh_token(StaffSession.objects.create(user=user)).access_token)


def create_client(user):
    return JsonClient(headers={"Authorization": f"Bearer {issue_access_token(user)}"})


@pytest.fixture
def site(db):
    return SiteFactory()


@pytest.fixture
def unit(site):
    return UnitFactory(site=site, label="1204")


@pytest.fixture
def staff_user(site):
    return StaffUserFactory(site=site, name="Camila Rojas")


@pytest.fixture
def staff_client(staff_user):
    return create_client(staff_user)


@pytest.fixture
def outsider_client(db):
    """A client signed in to another configured site."""
    return create_client(StaffUserFactory())


@pytest.fixture
def anonymous_client(db):
    return JsonClient()
