import pytest

from lintel.accounts.tests.factories import PASSWORD, StaffUserFactory


@pytest.fixture
def sign_in(anonymous_client):
    def post_credentials(email, password=PASSWORD, client_address="127.0.0.1"):
        credentials = {"email": email, "password": password}
        return anonymous_client.post("/auth/login", credentials, REMOTE_ADDR=client_address)

    return post_credentials


def fail_sign_in(sign_in, email, attempt_count):
    for _ in range(attempt_count):
        sign_in(email, "wrong")


def test_sign_in_returns_profile_with_site(sign_in, staff_user):
    assert sign_in(staff_user.email).json()["profile"]["site"]["name"] == "Alameda Towers"


def test_email_ignores_case_and_surrounding_space(sign_in, staff_user):
    assert sign_in(f" {staff_user.email.upper()} ").status_code == 200


def test_wrong_password_is_401(sign_in, staff_user):
    assert sign_in(staff_user.email, "wrong").status_code == 401


def test_unknown_email_gets_same_body_as_wrong_password(sign_in, staff_user):
    assert sign_in("nobody@example.com").json() == sign_in(staff_user.email, "wrong").json()


def test_disabled_account_with_correct_password_is_403(sign_in):
    assert sign_in(StaffUserFactory(is_active=False).email).status_code == 403


def test_disabled_account_with_wrong_password_is_401(sign_in):
    assert sign_in(StaffUserFactory(is_active=False).email, "wrong").status_code == 401


def test_five_failures_lock_out_correct_password(sign_in, staff_user):
    fail_sign_in(sign_in, staff_user.email, 5)

    assert sign_in(staff_user.email).json()["code"] == "throttled"


def test_lockout_ignores_email_case(sign_in, staff_user):
    fail_sign_in(sign_in, staff_user.email, 5)

    assert sign_in(staff_user.email.upper()).status_code == 429


def test_lockout_does_not_affect_other_client_address(sign_in, staff_user):
    fail_sign_in(sign_in, staff_user.email, 5)

    assert sign_in(staff_user.email, client_address="127.0.0.2").status_code == 200


def test_success_resets_failure_count(sign_in, staff_user):
    fail_sign_in(sign_in, staff_user.email, 4)
    sign_in(staff_user.email)

    assert sign_in(staff_user.email, "wrong").status_code == 401
