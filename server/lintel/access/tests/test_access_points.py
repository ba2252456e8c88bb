import pytest

from lintel.access.models import AccessPoint
from lintel.access.services.access_points import find_linked_access_point, save_access_point
from lintel.access.tests.factories import AccessEventFactory, AccessPointFactory
from lintel.core.tests.concurrency import run_overlapping
from lintel.devices.health import Health, record_health


def list_names(client):
    return [row["name"] for row in client.get("/access-points").json()["results"]]


def test_response_has_no_controller_setting(staff_client, access_point):
    assert set(staff_client.get(f"/access-points/{access_point.id}").json()) == {
        "id",
        "siteId",
        "name",
        "type",
        "active",
        "isDefault",
        "cameraId",
        "online",
        "offlineSince",
        "updatedAt",
    }


def test_list_is_in_natural_order(staff_client, site):
    AccessPointFactory(site=site, name="Gate 10")
    AccessPointFactory(site=site, name="Gate 2")

    assert list_names(staff_client) == ["Gate 2", "Gate 10"]


def test_list_omits_inactive_door(staff_client, site):
    AccessPointFactory(site=site, active=False)

    assert list_names(staff_client) == []


def test_inactive_door_is_not_linked(site):
    AccessPointFactory(site=site, active=False, is_default=True)

    assert find_linked_access_point(site, needs_parking=False) is None


def test_new_default_replaces_previous_default(site):
    AccessPointFactory(site=site, is_default=True)

    save_access_point(AccessPointFactory.build(site=site, name="Lobby", is_default=True))

    assert AccessPoint.objects.get(is_default=True).name == "Lobby"


def test_previous_default_is_published_with_concurrent_health_change(
    transactional_db, site, capture_events
):
    previous_default = AccessPointFactory(site=site, is_default=True)
    new_default = AccessPointFactory.build(site=site, is_default=True)

    with capture_events() as events:
        run_overlapping(
            lambda: record_health(previous_default, Health.OFFLINE),
            lambda: save_access_point(new_default),
        )

    assert events["access_point_updated"][0]["online"] is False


def test_edit_is_published(access_point, capture_events):
    access_point.name = "Lobby"

    with capture_events() as events:
        save_access_point(access_point, changed_fields=["name"])

    assert events["access_point_updated"][0]["name"] == "Lobby"


def test_edit_keeps_concurrently_issued_token(access_point):
    AccessPoint.objects.update(token_hash="new-hash")

    save_access_point(access_point, changed_fields=["name"])

    assert AccessPoint.objects.get().token_hash == "new-hash"


def test_edit_keeps_concurrently_recorded_health(access_point):
    AccessPoint.objects.update(online=False, credentials_rejected=True)

    save_access_point(access_point, changed_fields=["name"])

    assert AccessPoint.objects.values_list("online", "credentials_rejected").get() == (False, True)


@pytest.mark.parametrize("url", ["/access-points", "/access-events"])
def test_list_takes_two_queries(staff_client, staff_user, django_assert_num_queries, url):
    AccessEventFactory.create_batch(3, site=staff_user.site, actor=staff_user)

    with django_assert_num_queries(2):
        staff_client.get(url)


@pytest.mark.parametrize("url", ["/access-points", "/access-events"])
def test_list_decrypts_no_credential(staff_client, site, settings, url):
    AccessEventFactory(site=site)
    settings.DEVICE_CREDENTIAL_KEYS = []

    assert staff_client.get(url).status_code == 200
