from django.contrib import admin

from lintel.calls.credentials import compute_ha1
from lintel.calls.models import Intercom
from lintel.calls.tests.factories import IntercomFactory
from lintel.sites.admin_base.scoping import get_row_url


def issue_credentials(client, intercom):
    return client.post(get_row_url(intercom, "manage_credentials")).context["credentials"]


def test_new_intercom_redirects_to_credentials(console_client):
    values = {"name": "Lobby", "protocol": "sip", "active": True}

    assert console_client.post("/console/calls/intercom/add/", values).url.endswith("/credentials/")


def test_displayed_sip_credentials_match_stored_hash(site, console_client):
    credentials = issue_credentials(console_client, IntercomFactory(site=site, protocol="sip"))

    expected_ha1 = compute_ha1(credentials["SIP user name"], credentials["SIP password"])
    assert Intercom.objects.get().sip_ha1 == expected_ha1


def test_websocket_credentials_include_address(site, console_client, settings):
    settings.PUBLIC_URL = "https://desk.example.com"

    credentials = issue_credentials(
        console_client, IntercomFactory(site=site, protocol="websocket")
    )

    assert credentials["Address"] == "wss://desk.example.com/ws/intercom"


def test_edit_keeps_concurrently_issued_sip_password(site):
    intercom = IntercomFactory(site=site, protocol="sip", sip_ha1="revoked-ha1")
    Intercom.objects.update(sip_ha1="new-ha1")

    admin.site.get_model_admin(Intercom).save_device(intercom, ["name"])

    assert Intercom.objects.get().sip_ha1 == "new-ha1"
