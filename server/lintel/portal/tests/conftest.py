import pytest
from django.test import Client

from lintel.portal.views.base import SESSION_EMAIL_KEY
from lintel.units.tests.factories import ResidentFactory
from lintel.visits.tests.factories import VisitFactory


@pytest.fixture(autouse=True)
def freeze_time(clock):
    """Every test of this app runs at the time of `clock`, 2027-03-01T15:00:00Z."""


@pytest.fixture
def resident(site, unit):
    return ResidentFactory(site=site, unit=unit, email="Elena@example.com")


@pytest.fixture
def resident_client(resident):
    client = Client()
    session = client.session
    session[SESSION_EMAIL_KEY] = "elena@example.com"
    session.save()
    return client


@pytest.fixture
def unit_url(unit):
    return f"/residents/units/{unit.id}/"


@pytest.fixture
def invitation(site, unit):
    """An expected visit of Mateo Díaz from 15:00 to 17:00 UTC."""
    return VisitFactory(site=site, unit=unit, kind="invitation", pass_code="K7M2PX")


@pytest.fixture
def post_invitation(resident_client, unit_url):
    def post_with_defaults(**fields):
        defaults = {
            "visitor_name": "Hannah Weber",
            "start_at": "2027-03-01T18:00",
            "duration_hours": 2,
        }
        return resident_client.post(f"{unit_url}invitations/new/", defaults | fields, follow=True)

    return post_with_defaults
