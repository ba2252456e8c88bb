import pytest

from lintel.core.tasks import send_pending_mail
from lintel.packages.tasks import send_package_reminders
from lintel.packages.tests.factories import PackageFactory
from lintel.units.tests.factories import ResidentFactory


@pytest.fixture
def create_package(site, unit):
    """By default, the package was received three days ago at 19:00 site time."""
    defaults = {"site": site, "unit": unit, "received_at": "2027-03-07T22:00:00Z"}
    return lambda **fields: PackageFactory(**defaults | fields)


@pytest.fixture
def send_reminders(site, unit, mailoutbox):
    """Return a function that runs both tasks and returns the subject of every sent message."""
    ResidentFactory(site=site, unit=unit)

    def run_tasks():
        send_package_reminders()
        send_pending_mail()
        return [message.subject for message in mailoutbox]

    return run_tasks


def test_reminder_is_sent_once(create_package, send_reminders):
    create_package()
    send_reminders()

    assert send_reminders() == ["A package is still waiting for unit 1204"]


def test_one_reminder_covers_packages_of_unit(create_package, send_reminders):
    create_package()
    create_package()

    assert send_reminders() == ["2 packages are still waiting for unit 1204"]


def test_two_day_old_package_gets_no_reminder(create_package, send_reminders):
    create_package(received_at="2027-03-08T03:00:00Z")

    assert send_reminders() == []


def test_delivered_package_gets_no_reminder(create_package, send_reminders):
    create_package(delivered=True)

    assert send_reminders() == []


def test_no_reminder_is_sent_before_nine_site_time(create_package, send_reminders, time_machine):
    create_package()
    time_machine.move_to("2027-03-10T11:59:00Z", tick=False)

    assert send_reminders() == []
