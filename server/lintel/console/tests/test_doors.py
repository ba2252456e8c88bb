import pytest

from lintel.access.admin_forms import build_display_condition
from lintel.access.models import AccessPoint
from lintel.console.tests.pages import get_form_errors
from lintel.devices.tokens import find_device_by_token
from lintel.sites.admin_base.scoping import get_row_url

ADD_URL = "/console/access/accesspoint/add/"
FORM_VALUES = {
    "name": "Lobby",
    "type": "door",
    "active": True,
    "driver": "dahua",
    "base_url": "http://127.0.0.1:9",
    "username": "lintel",
    "password": "controller-secret",
    "output_number": 1,
}


def submit_door(client, url=ADD_URL, **overrides):
    return client.post(url, {**FORM_VALUES, **overrides})


def issue_token(client, door):
    return client.post(get_row_url(door, "manage_credentials")).context["credentials"]["Token"]


@pytest.fixture
def door(console_client):
    submit_door(console_client)
    return AccessPoint.objects.get()


def test_field_is_displayed_only_for_its_drivers():
    assert build_display_condition("door_identifier") == "driver == 'axis' || driver == 'unifi'"


def test_fields_of_selected_driver_are_required(console_client):
    response = submit_door(console_client, driver="unifi")

    assert list(get_form_errors(response)) == ["api_token", "door_identifier"]


def test_field_of_other_driver_is_discarded(console_client):
    submit_door(console_client, api_token="not a valid token")

    assert AccessPoint.objects.get().api_token == ""


def test_address_outside_device_networks_is_rejected(console_client):
    response = submit_door(console_client, base_url="http://127.0.0.2")

    assert "outside the site's device networks" in get_form_errors(response)["base_url"][0]


@pytest.mark.parametrize("base_url", ["127.0.0.1", "http://127.0.0.300", "http://127.0.0.1:8O"])
def test_malformed_address_error_shows_expected_format(console_client, base_url):
    response = submit_door(console_client, base_url=base_url)

    assert "such as https://192.168.10.20" in get_form_errors(response)["base_url"][0]


def test_stored_password_is_not_rendered(door, console_client):
    assert "controller-secret" not in console_client.get(get_row_url(door)).text


def test_stored_password_is_not_rendered_with_validation_error(door, console_client):
    response = submit_door(console_client, get_row_url(door), name="", password="")

    assert "controller-secret" not in response.text


def test_empty_password_keeps_stored_password(door, console_client):
    submit_door(console_client, get_row_url(door), name="Garage", password="")

    assert AccessPoint.objects.get(name="Garage").password == "controller-secret"


def test_renaming_does_not_retry_rejected_password(door, console_client):
    AccessPoint.objects.update(credentials_rejected=True)

    submit_door(console_client, get_row_url(door), name="Garage", password="")

    assert AccessPoint.objects.get(name="Garage").credentials_rejected


def test_changed_address_requires_password(door, console_client):
    response = submit_door(
        console_client, get_row_url(door), base_url="http://127.0.0.1:10", password=""
    )

    assert list(get_form_errors(response)) == ["password"]


def test_edit_publishes_access_point(door, console_client, capture_events):
    with capture_events() as events:
        submit_door(console_client, get_row_url(door), name="Garage")

    assert events["access_point_updated"][0]["name"] == "Garage"


def test_door_cannot_be_deleted(door, console_client):
    assert console_client.post(get_row_url(door, "delete")).status_code == 403


def test_issued_token_identifies_door(door, console_client):
    token = issue_token(console_client, door)

    assert find_device_by_token(AccessPoint.objects.all(), token) == door


def test_token_is_displayed_once(door, console_client):
    token = issue_token(console_client, door)

    assert token not in console_client.get(get_row_url(door, "manage_credentials")).text


def test_get_request_issues_no_token(door, console_client):
    console_client.get(get_row_url(door, "manage_credentials"))

    assert AccessPoint.objects.get().token_hash == ""
