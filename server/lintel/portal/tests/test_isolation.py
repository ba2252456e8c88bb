import pytest

from lintel.packages.tests.factories import PackageFactory
from lintel.visits.tests.factories import VisitFactory

COVERED_ROUTES = {
    "portal-cancel-invitation",
    "portal-confirm-sign-in",
    "portal-home",
    "portal-invitation",
    "portal-language",
    "portal-mail-subscription",
    "portal-new-invitation",
    "portal-pass",
    "portal-sign-in",
    "portal-sign-out",
    "portal-unit",
    "portal-unsubscribe",
}
INVITATION_OPERATIONS = [("GET", "invitations/{}/"), ("POST", "invitations/{}/cancel/")]
UNIT_OPERATIONS = [
    ("GET", ""),
    ("POST", "mail/"),
    ("GET", "invitations/new/"),
    ("POST", "invitations/new/"),
    *INVITATION_OPERATIONS,
]


@pytest.fixture
def other_unit_invitation(site):
    return VisitFactory(site=site, visitor_name="Bruno Lima", kind="invitation", pass_code="W9W9W9")


@pytest.mark.parametrize(("method", "path"), UNIT_OPERATIONS)
def test_other_unit_is_not_found(resident_client, other_unit_invitation, method, path):
    other_unit_url = f"/residents/units/{other_unit_invitation.unit_id}/"
    url = other_unit_url + path.format(other_unit_invitation.id)

    assert resident_client.generic(method, url).status_code == 404


@pytest.mark.parametrize(("method", "path"), INVITATION_OPERATIONS)
def test_invitation_of_other_unit_is_not_found(
    resident_client, unit_url, other_unit_invitation, method, path
):
    url = unit_url + path.format(other_unit_invitation.id)

    assert resident_client.generic(method, url).status_code == 404


@pytest.mark.parametrize(("method", "path"), UNIT_OPERATIONS)
def test_unit_requires_session(client, unit_url, invitation, method, path):
    url = unit_url + path.format(invitation.id)

    assert client.generic(method, url).url == "/residents/sign-in/"


def test_unit_page_lists_only_own_invitations(
    resident_client, unit_url, invitation, other_unit_invitation
):
    passes = resident_client.get(unit_url).context["passes"]

    assert [visitor_pass.visit.visitor_name for visitor_pass in passes] == ["Mateo Díaz"]


def test_unit_page_lists_only_own_packages(resident_client, site, unit, unit_url):
    PackageFactory(site=site, unit=unit, carrier="UPS")
    PackageFactory(site=site, carrier="DHL")

    packages = resident_client.get(unit_url).context["packages"]

    assert [package.carrier for package in packages] == ["UPS"]


def test_removed_resident_loses_access(resident_client, resident, unit_url):
    resident.delete()

    assert resident_client.get(unit_url).url == "/residents/sign-in/"


def test_resident_of_inactive_unit_loses_access(resident_client, unit, unit_url):
    unit.active = False
    unit.save()

    assert resident_client.get(unit_url).url == "/residents/sign-in/"


def test_resident_session_does_not_authenticate_api(resident_client):
    assert resident_client.get("/visits").status_code == 401
