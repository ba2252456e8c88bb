from datetime import timedelta

import pytest
from django.test import Client

from lintel.core.models import PendingMail
from lintel.core.tests.concurrency import run_overlapping
from lintel.portal.queries import list_residents
from lintel.portal.sign_in import request_sign_in_link
from lintel.units.tests.factories import ResidentFactory


def request_link(client, email="elena@example.com"):
    return client.post("/residents/sign-in/", {"email": email})


def request_links(client, request_count):
    return [request_link(client) for _ in range(request_count)]


@pytest.fixture
def link_url(client, resident):
    request_link(client)
    return PendingMail.objects.get().context["action_url"]


def test_link_opens_only_unit(client, link_url, unit_url):
    assert client.post(link_url, follow=True).redirect_chain[-1] == (unit_url, 302)


def test_address_matches_in_any_case(client, resident):
    request_link(client, " ELENA@Example.com ")

    assert PendingMail.objects.get().recipient == "elena@example.com"


def test_address_with_dotless_i_matches_no_resident(db):
    ResidentFactory(email="ana@mail.example")

    assert list_residents("ana@maıl.example") == []


def test_unknown_address_gets_confirmation_page(client, db):
    assert "Check your email" in request_link(client, "nobody@example.com").text


def test_unknown_address_gets_no_mail(client, db):
    request_link(client, "nobody@example.com")

    assert not PendingMail.objects.exists()


def test_get_does_not_consume_link(client, link_url):
    Client().get(link_url)

    assert client.post(link_url).url == "/residents/"


def test_get_does_not_sign_in(client, link_url):
    client.get(link_url)

    assert client.get("/residents/").url == "/residents/sign-in/"


def test_link_works_once(client, link_url):
    Client().post(link_url)

    assert client.post(link_url).status_code == 410


def test_used_link_opens_home_page_while_signed_in(client, link_url):
    client.post(link_url)

    assert client.get(link_url).url == "/residents/"


def test_link_expires_after_30_minutes(client, link_url, time_machine):
    time_machine.shift(timedelta(minutes=30))

    assert client.post(link_url).status_code == 410


def test_link_requires_csrf_token(link_url):
    assert Client(enforce_csrf_checks=True).post(link_url).status_code == 403


def test_address_gets_at_most_three_unused_links(client, resident):
    request_links(client, 4)

    assert PendingMail.objects.count() == 3


def test_link_limit_counts_concurrent_requests(transactional_db, client, resident):
    run_overlapping(
        lambda: request_links(client, 3), lambda: request_sign_in_link("elena@example.com")
    )

    assert PendingMail.objects.count() == 3


def test_link_requests_are_rate_limited(client, db):
    assert request_links(client, 31)[-1].status_code == 429


def test_address_with_two_units_gets_unit_list(resident_client):
    ResidentFactory(email="elena@example.com", site__name="Cedar Court", unit__label="7B")

    residents = resident_client.get("/residents/").context["residents"]

    assert [resident.unit.label for resident in residents] == ["1204", "7B"]


def test_address_shared_within_unit_opens_that_unit(resident_client, site, unit, unit_url):
    ResidentFactory(site=site, unit=unit, email="elena@example.com")

    assert resident_client.get("/residents/").url == unit_url


def test_sign_out_ends_session(resident_client, unit_url):
    resident_client.post("/residents/sign-out/")

    assert resident_client.get(unit_url).url == "/residents/sign-in/"


def test_page_uses_browser_language(client):
    response = client.get("/residents/sign-in/", headers={"Accept-Language": "es-CL"})

    assert "Enviarme un enlace" in response.text
