from datetime import UTC, date, datetime

import pytest

from lintel.access.tests.factories import AccessPointFactory
from lintel.alerts.tests.factories import IncidentFactory
from lintel.calls.tests.factories import CallLogFactory, IntercomFactory
from lintel.cameras.tests.factories import CameraFactory
from lintel.console.dashboard import (
    count_current_activity,
    count_daily_visits,
    list_offline_devices,
)
from lintel.console.tests.pages import list_messages
from lintel.packages.tests.factories import PackageFactory
from lintel.visits.tests.factories import VisitFactory
from tests.support.accounts import create_client

FINISH_URL = "/console/finish-setup/"
NOW = datetime(2027, 1, 15, 15, tzinfo=UTC)


@pytest.fixture
def unconfigured_site(site):
    site.configured = False
    site.save()
    return site


def test_checklist_states_retention_period(unconfigured_site, console_client):
    assert "erased after 365 days" in console_client.get("/console/").text


def test_checklist_counts_added_rows(unconfigured_site, unit, console_client):
    assert "Added: 1" in console_client.get("/console/").text


def test_finish_setup_admits_staff(unconfigured_site, unit, console_client, staff_client):
    console_client.post(FINISH_URL)

    assert staff_client.get("/visits").status_code == 200


def test_finish_setup_requires_unit(unconfigured_site, console_client):
    response = console_client.post(FINISH_URL)

    assert list_messages(response) == ["Add at least one unit before you finish."]


def test_finish_setup_rejects_get(console_client):
    assert console_client.get(FINISH_URL).status_code == 405


def test_configured_site_shows_dashboard(console_client):
    assert "Visits today" in console_client.get("/console/").text


def test_setup_endpoint_counts_active_rows(site, unit, administrator):
    CameraFactory.create_batch(2, site=site)
    IntercomFactory(site=site)
    AccessPointFactory(site=site, active=False)

    response = create_client(administrator).get(f"/sites/{site.id}/setup")

    assert response.json() == {
        "units": 1,
        "parkingSpaces": 0,
        "doors": 0,
        "cameras": 2,
        "intercoms": 1,
    }


@pytest.mark.time_machine(NOW)
@pytest.mark.parametrize(
    ("count_name", "factory", "fields"),
    [
        ("visitors_inside", VisitFactory, {"state": "inside"}),
        ("pending_packages", PackageFactory, {}),
        ("missed_calls", CallLogFactory, {}),
        ("open_incidents", IncidentFactory, {}),
    ],
)
def test_activity_counts_only_own_site(count_name, factory, fields, site):
    factory(site=site, **fields)
    factory(**fields)

    assert count_current_activity(site)[count_name] == 1


@pytest.mark.time_machine(NOW)
def test_daily_count_uses_site_day(site):
    VisitFactory(site=site, start_at=datetime(2027, 1, 15, 2, tzinfo=UTC))

    assert count_daily_visits(site)[-2:] == [(date(2027, 1, 14), 1, 0), (date(2027, 1, 15), 0, 0)]


@pytest.mark.time_machine(NOW)
def test_daily_count_omits_cancelled_visit(site):
    VisitFactory(site=site, state="cancelled")

    assert count_daily_visits(site)[-1].visit_count == 0


@pytest.mark.time_machine(NOW)
def test_parking_count_includes_released_space(site):
    VisitFactory(site=site, state="left", needs_parking=True)

    assert count_daily_visits(site)[-1].parking_count == 1


def test_offline_devices_are_active_devices_of_own_site(site):
    camera = CameraFactory(site=site, online=False)
    CameraFactory(site=site, online=False, active=False)
    CameraFactory(online=False)
    AccessPointFactory(site=site)

    assert list_offline_devices(site) == [camera]
