from lintel.access.models import AccessEvent
from lintel.access.tests.factories import AccessEventFactory, AccessPointFactory
from lintel.devices.tokens import issue_device_token

COVERED_ROUTES = {"controller-events"}


def test_controller_cannot_report_for_door_of_other_site(anonymous_client):
    token = issue_device_token(AccessPointFactory(output_number=1))
    AccessPointFactory(output_number=2)
    event = {"majorEventType": 5, "subEventType": 27, "doorNo": 2}

    response = anonymous_client.post(
        f"/controller-events?token={token}", {"AccessControllerEvent": event}
    )

    assert (response.status_code, AccessEvent.objects.count()) == (200, 0)


def test_staff_token_is_not_a_controller_token(staff_client):
    assert staff_client.post("/controller-events", {"kind": "forced"}).status_code == 401


def test_event_id_of_other_site_is_rejected(staff_client, site):
    url = f"/access-points/{AccessPointFactory(site=site).id}/open-failures"

    response = staff_client.post(url, {"eventId": AccessEventFactory(kind="remote_open").id})

    assert list(response.json()["fields"]) == ["eventId"]
