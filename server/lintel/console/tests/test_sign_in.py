from lintel.accounts.tests.factories import PASSWORD
from tests.support.accounts import create_client


def sign_in(client, user, password=PASSWORD):
    credentials = {"username": user.email, "password": password}
    return client.post("/console/login/", credentials, headers={"Accept": "text/html"})


def fail_sign_in(client, user, attempt_count):
    for _ in range(attempt_count):
        sign_in(client, user, "wrong password")


def test_root_redirects_to_console(client):
    assert client.get("/").url == "/console/"


def test_administrator_signs_in(client, administrator):
    assert sign_in(client, administrator).url == "/console/"


def test_desk_staff_cannot_sign_in(client, staff_user):
    assert "This console is for administrators" in sign_in(client, staff_user).text


def test_five_failures_lock_sign_in(client, administrator):
    fail_sign_in(client, administrator, attempt_count=5)

    assert sign_in(client, administrator).status_code == 429


def test_deactivation_ends_console_session(administrator, console_client):
    administrator.is_active = False
    administrator.save()

    assert console_client.get("/console/").url.startswith("/console/login/")


def test_changing_own_password_revokes_app_sessions(administrator, console_client):
    app_client = create_client(administrator)
    new_password = "violet harbour lantern"

    console_client.post(
        "/console/password_change/",
        {"old_password": PASSWORD, "new_password1": new_password, "new_password2": new_password},
    )

    assert app_client.get("/auth/profile").status_code == 401
