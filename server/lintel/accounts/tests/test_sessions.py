from datetime import timedelta

import pytest
from django.utils import timezone

from lintel.accounts.models import StaffUser
from lintel.accounts.passwords import change_password
from lintel.accounts.services import InvalidCredentialsError, create_session, revoke_sessions
from lintel.accounts.tests.factories import PASSWORD
from tests.support.accounts import JsonClient


@pytest.fixture
def tokens(staff_user, time_machine):
    time_machine.move_to(timezone.now())
    credentials = {"email": staff_user.email, "password": PASSWORD}
    return JsonClient().post("/auth/login", credentials).json()


def get_profile(token):
    return JsonClient().get("/auth/profile", headers={"Authorization": f"Bearer {token}"})


def refresh_session(tokens):
    return JsonClient().post("/auth/refresh", {"refreshToken": tokens["refreshToken"]})


def sign_out(tokens):
    return JsonClient().post("/auth/logout", {"refreshToken": tokens["refreshToken"]})


def test_profile_takes_one_query(staff_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        staff_client.get("/auth/profile")


def test_access_token_expires_after_15_minutes(tokens, time_machine):
    time_machine.shift(timedelta(minutes=16))

    assert get_profile(tokens["token"]).status_code == 401


def test_refresh_returns_valid_access_token(tokens):
    assert get_profile(refresh_session(tokens).json()["token"]).status_code == 200


def test_refresh_token_is_not_accepted_as_access_token(tokens):
    assert get_profile(tokens["refreshToken"]).status_code == 401


def test_session_expires_after_30_idle_days(tokens, time_machine):
    time_machine.shift(timedelta(days=31))

    assert refresh_session(tokens).status_code == 401


def test_refresh_extends_session(tokens, time_machine):
    time_machine.shift(timedelta(days=20))
    refresh_session(tokens)
    time_machine.shift(timedelta(days=20))

    assert refresh_session(tokens).status_code == 200


def test_sign_out_revokes_access_token(tokens):
    sign_out(tokens)

    assert get_profile(tokens["token"]).status_code == 401


def test_sign_out_keeps_other_sessions(tokens, staff_client):
    sign_out(tokens)

    assert staff_client.get("/auth/profile").status_code == 200


def test_profile_stores_push_token(staff_client):
    staff_client.patch("/auth/profile", {"pushToken": "device-1"})

    assert staff_client.get("/auth/profile").json()["pushToken"] == "device-1"


def test_sign_out_clears_push_token(tokens, staff_client):
    staff_client.patch("/auth/profile", {"pushToken": "device-1"})

    sign_out(tokens)

    assert staff_client.get("/auth/profile").json()["pushToken"] == ""


def test_deactivation_revokes_access_token(tokens):
    StaffUser.objects.update(is_active=False)

    assert get_profile(tokens["token"]).status_code == 401


def test_revoke_sessions_invalidates_refresh_token(tokens, staff_user):
    revoke_sessions(staff_user)

    assert refresh_session(tokens).status_code == 401


def test_password_change_during_sign_in_creates_no_session(staff_user):
    change_password(StaffUser.objects.get(), "violet harbour")

    with pytest.raises(InvalidCredentialsError):
        create_session(staff_user)


def test_deactivation_during_sign_in_creates_no_session(staff_user):
    StaffUser.objects.update(is_active=False)

    with pytest.raises(InvalidCredentialsError):
        create_session(staff_user)
