from lintel.accounts.tests.factories import StaffUserFactory

# These routes take no row id: they act on the account that the credentials or token name.
COVERED_ROUTES = {
    "auth-login",
    "auth-refresh",
    "auth-logout",
    "auth-profile",
    "auth-password-reset",
    "password-reset",
    "set-password",
}


def test_profile_update_cannot_change_site(staff_client, site):
    response = staff_client.patch("/auth/profile", {"siteId": StaffUserFactory().site_id})

    assert response.json()["siteId"] == str(site.id)


def test_profile_update_cannot_change_role(staff_client):
    assert staff_client.patch("/auth/profile", {"role": "admin"}).json()["role"] == "staff"
