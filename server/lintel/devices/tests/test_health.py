import pytest
from django.utils import timezone

from lintel.access.models import AccessPoint
from lintel.access.tests.factories import AccessPointFactory
from lintel.alerts.models import Incident
from lintel.devices.health import Health, record_health


@pytest.fixture
def device(db, clock):
    return AccessPointFactory(name="Service door")


@pytest.fixture
def record_outage(device, clock):
    def record_failed_checks(duration_seconds):
        record_health(device, Health.OFFLINE)
        clock.shift(duration_seconds)
        record_health(device, Health.OFFLINE)

    return record_failed_checks


def resolve_incidents():
    Incident.objects.update(state="resolved", resolved_at=timezone.now())


def test_offline_since_is_time_of_first_failed_check(record_outage):
    record_outage(30)

    assert AccessPoint.objects.get().offline_since.isoformat() == "2027-03-01T15:00:00+00:00"


def test_recovery_clears_offline_since(device, record_outage):
    record_outage(30)

    record_health(device, Health.ONLINE)

    assert AccessPoint.objects.values_list("online", "offline_since").get() == (True, None)


def test_short_outage_raises_no_incident(record_outage):
    record_outage(119)

    assert not Incident.objects.exists()


def test_long_outage_raises_one_incident(record_outage):
    record_outage(120)
    record_outage(600)

    assert list(Incident.objects.values_list("kind", "source", "location")) == [
        ("device_offline", "device", "Service door")
    ]


def test_resolved_incident_is_not_raised_again_in_same_outage(record_outage):
    record_outage(120)
    resolve_incidents()

    record_outage(600)

    assert Incident.objects.count() == 1


def test_second_outage_shares_unresolved_incident(device, record_outage):
    record_outage(120)
    record_health(device, Health.ONLINE)

    record_outage(120)

    assert Incident.objects.count() == 1


def test_outage_after_resolution_raises_new_incident(device, record_outage, clock):
    record_outage(120)
    record_health(device, Health.ONLINE)
    resolve_incidents()
    clock.shift(1)

    record_outage(120)

    assert Incident.objects.count() == 2


def test_rejected_credentials_raise_incident_immediately(device):
    record_health(device, Health.CREDENTIALS_REJECTED)

    assert Incident.objects.get().kind == "credentials_rejected"


def test_result_is_discarded_after_concurrent_edit(device, clock):
    clock.shift(1)
    AccessPoint.objects.get().save()

    record_health(device, Health.CREDENTIALS_REJECTED)

    assert not AccessPoint.objects.get().credentials_rejected
