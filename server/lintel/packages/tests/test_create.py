import pytest

from lintel.accounts.tests.factories import StaffUserFactory
from lintel.core.models import PendingMail
from lintel.core.tasks import send_pending_mail
from lintel.units.tests.factories import ResidentFactory

PACKAGE_ID = "5f0c7a52-3c55-4f0b-9d0e-0d5b1c1f7a11"


def test_unit_is_only_required_field(post_package):
    response = post_package()

    assert (response.status_code, response.json()["state"]) == (201, "received")


def test_repeated_id_returns_stored_package(post_package):
    post_package(id=PACKAGE_ID, carrier="DHL")

    response = post_package(id=PACKAGE_ID, carrier="UPS")

    assert (response.status_code, response.json()["carrier"]) == (200, "DHL")


def test_repeated_id_enqueues_no_second_mail(post_package, site, unit):
    ResidentFactory(site=site, unit=unit)

    post_package(id=PACKAGE_ID)
    post_package(id=PACKAGE_ID)

    assert PendingMail.objects.count() == 1


def test_past_received_at_is_stored(post_package):
    response = post_package(receivedAt="2027-03-09T08:00:00Z")

    assert response.json()["receivedAt"] == "2027-03-09T08:00:00Z"


def test_recorded_by_becomes_handled_by(post_package, site):
    recording_user = StaffUserFactory(site=site, name="Marcus Bell")

    assert post_package(recordedBy=recording_user.id).json()["handledByName"] == "Marcus Bell"


@pytest.mark.parametrize(
    "field_name", ["carrier", "description", "storageLocation", "trackingNumber"]
)
def test_oversized_text_is_rejected(post_package, field_name):
    assert list(post_package(**{field_name: "x" * 201}).json()["fields"]) == [field_name]


def test_new_package_is_published(post_package, capture_events):
    with capture_events() as events:
        response = post_package()

    assert events == {"package_updated": [response.json()]}


def test_resident_gets_arrival_mail(post_package, site, unit, mailoutbox):
    ResidentFactory(site=site, unit=unit)

    post_package()
    send_pending_mail()

    assert [message.subject for message in mailoutbox] == ["A package arrived for unit 1204"]


def test_create_query_count(post_package, site, unit, django_assert_num_queries):
    ResidentFactory.create_batch(3, site=site, unit=unit)

    with django_assert_num_queries(7):
        post_package()
