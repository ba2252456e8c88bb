import pytest
from asgiref.sync import async_to_sync

from lintel.access.controllers import check_controller, send_open_command
from lintel.access.tests.factories import AccessPointFactory
from lintel.devices.tokens import issue_device_token


@pytest.fixture(autouse=True)
def extend_controller_timeout(settings):
    settings.CONTROLLER_TIMEOUT_SECONDS = 60


@pytest.fixture
def access_point(site, controller):
    return AccessPointFactory(site=site, base_url=controller.url)


@pytest.fixture
def open_door(access_point):
    """Return a function that runs the driver of `access_point` and returns the FailureReason."""
    return lambda: async_to_sync(send_open_command)(access_point)


@pytest.fixture
def check_health(access_point):
    return lambda: async_to_sync(check_controller)(access_point)


@pytest.fixture
def post_open(staff_client, access_point):
    return lambda **body: staff_client.post(f"/access-points/{access_point.id}/open", body)


@pytest.fixture
def webhook_url(access_point):
    return f"/controller-events?token={issue_device_token(access_point)}"


@pytest.fixture
def post_event(anonymous_client, webhook_url):
    return lambda kind, **body: anonymous_client.post(webhook_url, {"kind": kind, **body})
