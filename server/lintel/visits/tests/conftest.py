import pytest

from lintel.visits.tests.factories import ParkingSpaceFactory


@pytest.fixture(autouse=True)
def freeze_time(clock):
    """Every test of this app runs at the time of `clock`, 2027-03-01T15:00:00Z."""


@pytest.fixture
def parking_space(site):
    return ParkingSpaceFactory(site=site, label="A")


@pytest.fixture
def post_visit(staff_client, unit):
    def post_with_defaults(**fields):
        defaults = {
            "visitorName": "Mateo Díaz",
            "unitId": unit.id,
            "startAt": "2027-03-01T15:00:00Z",
            "endAt": "2027-03-01T17:00:00Z",
        }
        return staff_client.post("/visits", defaults | fields)

    return post_with_defaults


@pytest.fixture
def post_parked_visit(post_visit):
    return lambda **fields: post_visit(**{"needsParking": True, "plate": "ab-12 cd"} | fields)


@pytest.fixture
def parked_visit_url(parking_space, post_parked_visit):
    """An expected visit that holds space A from 15:00 to 17:00 UTC."""
    return f"/visits/{post_parked_visit().json()['id']}"
