from lintel.accounts.tests.factories import StaffUserFactory
from tests.support.accounts import create_client

COVERED_ROUTES = {"sites-setup", "console-redirect"}


def test_setup_of_other_site_is_not_found(site):
    client = create_client(StaffUserFactory(role="admin"))

    assert client.get(f"/sites/{site.id}/setup").status_code == 404


def test_setup_counts_only_own_site(unit):
    administrator = StaffUserFactory(role="admin")

    response = create_client(administrator).get(f"/sites/{administrator.site_id}/setup")

    assert response.json()["units"] == 0


def test_setup_is_forbidden_to_desk_staff(site, staff_client):
    assert staff_client.get(f"/sites/{site.id}/setup").status_code == 403
