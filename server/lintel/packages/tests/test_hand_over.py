import pytest
from django.utils import timezone

from lintel.accounts.tests.factories import StaffUserFactory
from lintel.packages.models import Package
from lintel.packages.services import AlreadyHandedOverError, HandOver, hand_over_package


@pytest.fixture
def post_hand_over(staff_client, package_url):
    def post_with_defaults(**fields):
        return staff_client.post(f"{package_url}/hand-over", {"receivedBy": "Inés Kim"} | fields)

    return post_with_defaults


def test_hand_over_delivers_package(post_hand_over):
    package = post_hand_over().json()

    assert (package["state"], package["deliveredAt"]) == ("delivered", "2027-03-10T15:00:00Z")


@pytest.mark.parametrize(
    ("delivered_at", "expected_time"),
    [
        ("2027-03-10T13:00:00Z", "2027-03-10T14:00:00Z"),
        ("2027-03-10T14:30:00Z", "2027-03-10T14:30:00Z"),
        ("2027-03-10T16:00:00Z", "2027-03-10T15:00:00Z"),
    ],
)
def test_delivered_at_is_clamped_between_receipt_and_now(
    post_hand_over, delivered_at, expected_time
):
    assert post_hand_over(deliveredAt=delivered_at).json()["deliveredAt"] == expected_time


def test_received_by_is_required(post_hand_over):
    assert list(post_hand_over(receivedBy=" ").json()["fields"]) == ["receivedBy"]


def test_recorded_by_becomes_delivered_by(post_hand_over, site):
    recording_user = StaffUserFactory(site=site, name="Marcus Bell")

    assert post_hand_over(recordedBy=recording_user.id).json()["deliveredByName"] == "Marcus Bell"


def test_repeated_hand_over_changes_nothing(post_hand_over):
    first_response = post_hand_over(deliveredAt="2027-03-10T14:30:00Z")

    assert post_hand_over(receivedBy="ines kim").json() == first_response.json()


def test_hand_over_to_second_receiver_is_409(post_hand_over):
    post_hand_over()

    response = post_hand_over(receivedBy="Hugo Rossi")

    assert (response.status_code, response.json()["code"]) == (409, "already_handed_over")


def test_stale_instance_cannot_overwrite_hand_over(post_hand_over, staff_user):
    stale_package = Package.objects.get()
    post_hand_over()
    hand_over = HandOver("Hugo Rossi", timezone.now(), recorded_by=staff_user, sent_by=staff_user)

    with pytest.raises(AlreadyHandedOverError):
        hand_over_package(stale_package, hand_over)


def test_hand_over_is_published(post_hand_over, capture_events):
    with capture_events() as events:
        response = post_hand_over()

    assert events == {"package_updated": [response.json()]}


def test_hand_over_query_count(post_hand_over, django_assert_num_queries):
    with django_assert_num_queries(6):
        post_hand_over()
