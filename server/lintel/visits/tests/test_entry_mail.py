import pytest

from lintel.core.models import PendingMail
from lintel.units.tests.factories import ResidentFactory
from lintel.visits.tasks import enqueue_entry_mail
from lintel.visits.tests.factories import VisitFactory


@pytest.fixture
def visit_url(site, unit):
    ResidentFactory(site=site, unit=unit, email="elena@example.com")
    return f"/visits/{VisitFactory(site=site, unit=unit).id}"


def test_entry_enqueues_mail_to_resident(staff_client, visit_url):
    staff_client.post(f"{visit_url}/entry")

    enqueue_entry_mail()

    assert PendingMail.objects.get().recipient == "elena@example.com"


def test_expected_visit_enqueues_no_mail(visit_url):
    enqueue_entry_mail()

    assert not PendingMail.objects.exists()


def test_repeated_entry_enqueues_no_second_mail(staff_client, visit_url):
    staff_client.post(f"{visit_url}/entry")
    enqueue_entry_mail()

    staff_client.post(f"{visit_url}/entry")
    enqueue_entry_mail()

    assert PendingMail.objects.count() == 1


def test_exit_before_task_keeps_entry_mail(staff_client, visit_url):
    staff_client.post(f"{visit_url}/entry")
    staff_client.post(f"{visit_url}/exit")

    enqueue_entry_mail()

    assert PendingMail.objects.count() == 1
