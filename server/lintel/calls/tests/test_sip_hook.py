import hashlib

import pytest

from lintel.calls.credentials import issue_intercom_secret
from lintel.calls.models import Intercom
from lintel.calls.tests.factories import IntercomFactory

URL = "/internal/sip/ha1/100000000001"
HEADERS = {"Authorization": "Bearer hook-secret"}


@pytest.fixture(autouse=True)
def sip_password(site, settings):
    settings.SIP_HOOK_SECRET = "hook-secret"
    intercom = IntercomFactory(site=site, protocol="sip", sip_username="100000000001")
    return issue_intercom_secret(intercom)


def test_hook_returns_ha1(client, sip_password):
    expected_ha1 = hashlib.md5(f"100000000001:lintel:{sip_password}".encode()).hexdigest()

    assert client.get(URL, headers=HEADERS).text == expected_ha1


@pytest.mark.parametrize("authorization", ["", "Bearer wrong", "Bearer é", "hook-secret"])
def test_hook_refuses_wrong_secret(client, authorization):
    assert client.get(URL, headers={"Authorization": authorization}).status_code == 403


def test_hook_refuses_request_when_no_secret_is_set(client, settings):
    settings.SIP_HOOK_SECRET = ""

    assert client.get(URL, headers={"Authorization": "Bearer "}).status_code == 403


@pytest.mark.parametrize(
    "changes",
    [{"active": False}, {"protocol": "websocket"}, {"sip_ha1": ""}, {"sip_username": "2"}],
)
def test_hook_omits_intercom_that_cannot_authenticate(client, changes):
    Intercom.objects.update(**changes)

    assert client.get(URL, headers=HEADERS).status_code == 404
