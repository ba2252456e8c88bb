from lintel.accounts.models import StaffUser
from lintel.accounts.tests.factories import StaffUserFactory
from lintel.accounts.tests.mailbox import receive_mail
from lintel.console.tests.pages import get_form_errors, list_rows
from lintel.sites.admin_base.scoping import get_row_url
from lintel.sites.tests.factories import SiteFactory

LIST_URL = "/console/accounts/staffuser/"


def add_guard(client, **overrides):
    values = {"name": "Omar Haddad", "email": "Omar@Example.com", "role": "staff"}
    return client.post(f"{LIST_URL}add/", {**values, **overrides})


def get_added_guard():
    return StaffUser.objects.get(email="omar@example.com")


def edit_user(client, user, **overrides):
    values = {"name": user.name, "email": user.email, "role": user.role, "is_active": True}
    client.post(get_row_url(user), {**values, **overrides})
    user.refresh_from_db()


def test_new_user_joins_site_of_administrator(site, console_client):
    add_guard(console_client, site=SiteFactory().id)

    assert get_added_guard().site == site


def test_new_user_without_password_is_invited(console_client):
    add_guard(console_client)

    assert receive_mail()[0].subject == "Set your Lintel password"


def test_invited_user_has_no_usable_password(console_client):
    add_guard(console_client)

    assert not get_added_guard().has_usable_password()


def test_new_user_gets_typed_password(console_client):
    add_guard(console_client, new_password="violet harbour")

    assert get_added_guard().check_password("violet harbour")


def test_common_password_is_rejected(console_client):
    response = add_guard(console_client, new_password="password123")

    assert get_form_errors(response) == {"new_password": ["This password is too common."]}


def test_duplicate_email_is_rejected_ignoring_case(console_client):
    StaffUserFactory(email="omar@example.com")

    assert list(get_form_errors(add_guard(console_client))) == ["email"]


def test_action_resends_invitation(staff_user, console_client):
    action = {"action": "send_password_links", "_selected_action": [staff_user.id]}

    console_client.post(LIST_URL, action)

    assert receive_mail()[0].to == [staff_user.email]


def test_administrator_cannot_become_operator(administrator, console_client):
    edit_user(console_client, administrator, is_superuser=True)

    assert not administrator.is_superuser


def test_administrator_cannot_move_to_other_site(site, administrator, console_client):
    edit_user(console_client, administrator, site=SiteFactory().id)

    assert administrator.site == site


def test_administrator_cannot_remove_own_access(administrator, console_client):
    edit_user(console_client, administrator, role="staff", is_active=False)

    assert (administrator.role, administrator.is_active) == ("admin", True)


def test_operator_of_same_site_is_hidden_from_administrator(site, console_client):
    operator = StaffUserFactory(site=site, is_superuser=True)

    assert operator not in list_rows(console_client.get(LIST_URL))


def test_renaming_keeps_sessions(staff_user, staff_client, console_client):
    edit_user(console_client, staff_user, name="Camila Vera")

    assert staff_client.get("/auth/profile").json()["name"] == "Camila Vera"


def test_deactivation_deletes_sessions(staff_user, staff_client, console_client):
    edit_user(console_client, staff_user, is_active=False)

    assert staff_user.sessions.count() == 0


def test_password_change_deletes_sessions(staff_user, staff_client, console_client):
    edit_user(console_client, staff_user, new_password="violet harbour")

    assert staff_user.sessions.count() == 0


def test_site_change_deletes_sessions(staff_user, staff_client, operator_client):
    edit_user(operator_client, staff_user, site=SiteFactory().id)

    assert staff_user.sessions.count() == 0


def test_user_cannot_be_deleted(staff_user, console_client):
    assert console_client.post(get_row_url(staff_user, "delete")).status_code == 403
