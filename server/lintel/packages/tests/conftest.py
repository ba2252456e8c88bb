import pytest


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    """12:00 in the site's time zone, America/Santiago."""
    time_machine.move_to("2027-03-10T15:00:00Z", tick=False)


@pytest.fixture
def post_package(staff_client, unit):
    return lambda **fields: staff_client.post("/packages", {"unitId": unit.id} | fields)


@pytest.fixture
def package_url(post_package):
    """A pending package that was received at 14:00 UTC."""
    return f"/packages/{post_package(receivedAt='2027-03-10T14:00:00Z').json()['id']}"
