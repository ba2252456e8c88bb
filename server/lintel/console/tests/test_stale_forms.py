import re

import pytest

from lintel.access.tests.factories import AccessPointFactory
from lintel.accounts.tests.factories import StaffUserFactory
from lintel.sites.admin_base.scoping import get_row_url
from lintel.units.tests.factories import ResidentFactory

STALE_MESSAGE = "Someone changed this after you opened the page"


def load_hidden_values(client, row):
    inputs = re.findall(
        r'<input type="hidden" name="([^"]+)" value="([^"]*)"', client.get(get_row_url(row)).text
    )
    return dict(inputs)


def update_row(row, **values):
    type(row).objects.filter(id=row.id).update(**values)


@pytest.fixture
def resident(site, unit):
    return ResidentFactory(site=site, unit=unit)


@pytest.fixture
def unit_form_values(console_client, unit, resident):
    return {
        **load_hidden_values(console_client, unit),
        "label": "7B",
        "residents-0-name": resident.name,
        "residents-0-receives_mail": True,
    }


def test_current_form_is_saved(console_client, unit, unit_form_values):
    console_client.post(get_row_url(unit), unit_form_values)

    unit.refresh_from_db()
    assert unit.label == "7B"


def test_stale_form_keeps_unsubscription(console_client, unit, resident, unit_form_values):
    update_row(resident, receives_mail=False)

    console_client.post(get_row_url(unit), unit_form_values)

    resident.refresh_from_db()
    assert not resident.receives_mail


def test_stale_form_returns_submitted_values(console_client, unit, unit_form_values):
    update_row(unit, instructions="Call first")

    response = console_client.post(get_row_url(unit), unit_form_values)

    assert 'value="7B"' in response.text


def test_stale_form_does_not_reactivate_account(site, console_client):
    user = StaffUserFactory(site=site)
    values = {"name": "Omar Haddad", "email": user.email, "role": "staff", "is_active": True}
    hidden_values = load_hidden_values(console_client, user)
    update_row(user, is_active=False)

    console_client.post(get_row_url(user), {**hidden_values, **values})

    user.refresh_from_db()
    assert not user.is_active


def test_stale_form_names_cause(site, console_client):
    hidden_values = load_hidden_values(console_client, site)
    update_row(site, retention_days=730)

    response = console_client.post(get_row_url(site), hidden_values)

    assert STALE_MESSAGE in response.text


def test_health_change_does_not_make_device_form_stale(site, console_client):
    door = AccessPointFactory(site=site)
    version = load_hidden_values(console_client, door)["version"]

    update_row(door, online=False)

    assert load_hidden_values(console_client, door)["version"] == version
