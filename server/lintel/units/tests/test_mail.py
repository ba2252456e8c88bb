from datetime import UTC, datetime

import pytest

from lintel.core.tasks import send_pending_mail
from lintel.units.mail import notify_visitor_entry
from lintel.units.tests.factories import ResidentFactory

ENTERED_AT = datetime(2027, 3, 1, 15, 5, tzinfo=UTC)


@pytest.fixture
def create_resident(site, unit):
    return lambda **fields: ResidentFactory(site=site, unit=unit, **fields)


@pytest.fixture
def send_entry_mail(site, unit, mailoutbox):
    def notify_and_send_mail():
        notify_visitor_entry(site, unit, visitor_name="Mateo Díaz", at=ENTERED_AT)
        send_pending_mail()
        return mailoutbox

    return notify_and_send_mail


def test_mail_uses_site_time_zone(create_resident, send_entry_mail):
    create_resident()

    assert "Mateo Díaz for unit 1204 on 1 Mar, 12:05." in send_entry_mail()[0].body


def test_mail_uses_site_language(site, create_resident, send_entry_mail):
    site.language = "es"
    create_resident()

    assert send_entry_mail()[0].subject == "Llegó Mateo Díaz"


def test_mail_has_unsubscribe_link(create_resident, send_entry_mail):
    resident = create_resident()

    assert f"/residents/unsubscribe/{resident.id.hex}." in send_entry_mail()[0].body


@pytest.mark.parametrize("fields", [{"receives_mail": False}, {"email": ""}])
def test_resident_without_subscribed_address_gets_no_mail(create_resident, send_entry_mail, fields):
    create_resident(**fields)

    assert send_entry_mail() == []


def test_shared_address_gets_one_message(create_resident, send_entry_mail):
    create_resident(email="home@example.com")
    create_resident(email="Home@example.com")

    assert len(send_entry_mail()) == 1


def test_notification_query_count(site, unit, django_assert_num_queries):
    ResidentFactory.create_batch(3, site=site, unit=unit)

    with django_assert_num_queries(2):
        notify_visitor_entry(site, unit, visitor_name="Mateo Díaz", at=ENTERED_AT)
