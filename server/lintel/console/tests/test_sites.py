import pytest
from django.core.management import CommandError, call_command

from lintel.accounts.models import StaffUser
from lintel.accounts.tests.mailbox import receive_mail, receive_password_path
from lintel.sites.admin_base.scoping import get_row_url
from lintel.sites.models import Site

OPTIONS = {
    "name": "Cedar Court",
    "timezone": "Europe/Madrid",
    "device_networks": "192.168.10.0/24, 10.8.0.0/16",
    "administrator_email": "Irene@Example.com",
}
FORM_VALUES = {**OPTIONS, "language": "en", "retention_days": 90}

pytestmark = pytest.mark.django_db


def run_create_site(**overrides):
    call_command("create_site", **{**OPTIONS, **overrides})


def test_command_creates_unconfigured_site():
    run_create_site()

    assert Site.objects.values("configured", "device_networks", "retention_days").get() == {
        "configured": False,
        "device_networks": ["192.168.10.0/24", "10.8.0.0/16"],
        "retention_days": 365,
    }


def test_command_creates_administrator():
    run_create_site()

    assert StaffUser.objects.get(email="irene@example.com").is_site_administrator


def test_command_accepts_site_without_device_networks():
    run_create_site(device_networks=None)

    assert Site.objects.get().device_networks == []


@pytest.mark.parametrize("text", ["10.1.0.0/16,10.2.0.0/16,", "10.1.0.0/16 10.2.0.0/16"])
def test_separators_do_not_change_device_networks(text):
    run_create_site(device_networks=text)

    assert Site.objects.get().device_networks == ["10.1.0.0/16", "10.2.0.0/16"]


def test_setting_password_signs_administrator_in(client):
    run_create_site()
    form_path = client.get(receive_password_path()).url
    passwords = {"new_password1": "violet harbour", "new_password2": "violet harbour"}

    assert "Set up Cedar Court" in client.post(form_path, passwords, follow=True).text


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"timezone": "Madrid"}, "--timezone: “Madrid” is not a time zone"),
        ({"timezone": "localtime"}, "--timezone: “localtime” is not a time zone"),
        ({"device_networks": "192.168.10"}, "--device-networks: .*“192.168.10” is not a network"),
        ({"device_networks": "10.1.0.0/16;" * 4}, "--device-networks: .* is not a network"),
        ({"administrator_email": "irene"}, "--administrator-email: Enter a valid email"),
    ],
)
def test_command_names_invalid_option(overrides, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        run_create_site(**overrides)


def test_command_rejects_email_of_existing_account(staff_user):
    with pytest.raises(CommandError, match="already exists"):
        run_create_site(administrator_email=staff_user.email.upper())


def test_site_created_in_console_invites_administrator(operator_client):
    operator_client.post("/console/sites/site/add/", FORM_VALUES)

    assert receive_mail()[0].to == ["irene@example.com"]


def test_operator_home_is_site_list(operator_client):
    assert operator_client.get("/console/").url == "/console/sites/site/"


def test_administrator_cannot_create_site(console_client):
    assert console_client.post("/console/sites/site/add/", FORM_VALUES).status_code == 403


def test_administrator_changes_retention_period(site, console_client):
    console_client.post(get_row_url(site), FORM_VALUES)

    site.refresh_from_db()
    assert site.retention_days == 90


def test_administrator_cannot_change_device_networks(site, console_client):
    console_client.post(get_row_url(site), FORM_VALUES)

    site.refresh_from_db()
    assert site.device_networks == ["127.0.0.1/32"]
