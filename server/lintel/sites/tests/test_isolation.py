from lintel.accounts.tests.factories import StaffUserFactory
from tests.support.accounts import create_client

COVERED_ROUTES = {"sites-detail"}


def test_other_site_is_not_found(site, outsider_client):
    assert outsider_client.get(f"/sites/{site.id}").status_code == 404


def test_user_reads_own_unconfigured_site(db):
    user = StaffUserFactory(site__configured=False)

    response = create_client(user).get(f"/sites/{user.site_id}")

    assert response.json()["configured"] is False


def test_user_without_site_cannot_list_visits(db):
    response = create_client(StaffUserFactory(site=None)).get("/visits")

    assert response.status_code == 403
