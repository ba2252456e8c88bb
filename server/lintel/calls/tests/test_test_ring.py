from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from lintel.calls.tasks import send_test_ring

pytestmark = pytest.mark.usefixtures("clock")


def request_test_rings(client, request_count):
    return [client.post("/push/test-ring").status_code for _ in range(request_count)]


@pytest.fixture
def apply_async():
    with patch.object(send_test_ring, "apply_async") as mock:
        yield mock


def test_request_delays_task_by_ten_seconds(staff_client, apply_async):
    staff_client.post("/push/test-ring")

    assert apply_async.call_args.kwargs["countdown"] == 10


def test_sixth_request_in_one_minute_is_throttled(staff_client, apply_async, clock):
    assert request_test_rings(staff_client, 6) == [202, 202, 202, 202, 202, 429]


def test_broker_outage_is_reported(staff_client, apply_async):
    apply_async.side_effect = OperationalError

    assert staff_client.post("/push/test-ring").status_code == 503
