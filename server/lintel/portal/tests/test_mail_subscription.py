import pytest
from django.test import Client

from lintel.units.mail import build_unsubscribe_url
from lintel.units.models import Resident
from lintel.units.tests.factories import ResidentFactory


@pytest.fixture
def unsubscribe_url(resident):
    return build_unsubscribe_url(resident)


def is_subscribed(resident):
    return Resident.objects.get(id=resident.id).receives_mail


def test_one_click_post_unsubscribes(resident, unsubscribe_url):
    Client(enforce_csrf_checks=True).post(unsubscribe_url, {"List-Unsubscribe": "One-Click"})

    assert not is_subscribed(resident)


def test_get_does_not_unsubscribe(client, resident, unsubscribe_url):
    client.get(unsubscribe_url)

    assert is_subscribed(resident)


def test_link_resubscribes(client, resident, unsubscribe_url):
    client.post(unsubscribe_url)

    client.post(unsubscribe_url, {"subscribe": ""})

    assert is_subscribed(resident)


def test_unsubscribe_covers_shared_address_in_unit(client, site, unit, unsubscribe_url):
    second_resident = ResidentFactory(site=site, unit=unit, email="elena@example.com")

    client.post(unsubscribe_url)

    assert not is_subscribed(second_resident)


def test_unsubscribe_does_not_affect_other_unit(client, site, unsubscribe_url):
    other_unit_resident = ResidentFactory(site=site, email="elena@example.com")

    client.post(unsubscribe_url)

    assert is_subscribed(other_unit_resident)


def test_unsigned_resident_id_is_not_found(client, resident):
    assert client.post(f"/residents/unsubscribe/{resident.id.hex}/").status_code == 404


def test_unit_page_unsubscribes(resident_client, resident, unit_url):
    resident_client.post(f"{unit_url}mail/")

    assert not is_subscribed(resident)
