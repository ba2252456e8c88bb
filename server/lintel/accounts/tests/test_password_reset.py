from datetime import timedelta

import pytest
from django.test import Client
from django.utils import timezone

from lintel.accounts.tests.factories import StaffUserFactory
from lintel.accounts.tests.mailbox import receive_mail, receive_password_path

NEW_PASSWORD = "violet harbour lantern"


def request_reset(client, email):
    return client.post("/auth/password-reset", {"email": email})


def request_resets(client, emails):
    return [request_reset(client, email).status_code for email in emails]


def submit_password(client, link_path, password):
    form_path = client.get(link_path).url
    return client.post(form_path, {"new_password1": password, "new_password2": password})


@pytest.fixture
def link_path(anonymous_client, staff_user):
    request_reset(anonymous_client, staff_user.email)
    return receive_password_path()


def test_reset_mails_account_ignoring_email_case(anonymous_client):
    StaffUserFactory(email="guard@example.com")

    request_reset(anonymous_client, " Guard@Example.com ")

    assert receive_mail()[0].to == ["guard@example.com"]


def test_reset_response_does_not_reveal_account(anonymous_client, staff_user):
    assert request_resets(anonymous_client, [staff_user.email, "nobody@example.com"]) == [204, 204]


def test_reset_does_not_mail_disabled_account(anonymous_client):
    request_reset(anonymous_client, StaffUserFactory(is_active=False).email)

    assert receive_mail() == []


def test_reset_rejects_malformed_email(anonymous_client):
    assert request_reset(anonymous_client, "guard").json()["code"] == "validation_failed"


def test_fourth_reset_of_one_email_is_throttled(anonymous_client):
    assert request_resets(anonymous_client, ["nobody@example.com"] * 4) == [204, 204, 204, 429]


def test_twenty_first_reset_from_one_client_is_throttled(anonymous_client):
    emails = [f"guard{index}@example.com" for index in range(21)]

    assert request_resets(anonymous_client, emails)[-2:] == [204, 429]


def test_reset_page_mails_link(client, staff_user):
    client.post("/account/password-reset", {"email": staff_user.email})

    assert receive_mail()[0].subject == "Reset your Lintel password"


def test_reset_page_shares_rate_limit_with_api(client, anonymous_client):
    request_resets(anonymous_client, ["nobody@example.com"] * 3)

    response = client.post("/account/password-reset", {"email": "nobody@example.com"})

    assert response.status_code == 429


def test_link_sets_password(client, link_path, staff_user):
    submit_password(client, link_path, NEW_PASSWORD)

    staff_user.refresh_from_db()
    assert staff_user.check_password(NEW_PASSWORD)


def test_setting_password_revokes_sessions(client, link_path, staff_client):
    submit_password(client, link_path, NEW_PASSWORD)

    assert staff_client.get("/auth/profile").status_code == 401


def test_desk_staff_are_directed_to_app(client, link_path):
    assert "Open the Lintel app" in submit_password(client, link_path, NEW_PASSWORD).text


def test_short_password_is_rejected(client, link_path):
    assert "too short" in submit_password(client, link_path, "kx8!q").text


def test_link_works_once(client, link_path):
    submit_password(client, link_path, NEW_PASSWORD)

    assert "This link no longer works" in Client().get(link_path).text


def test_link_expires_after_72_hours(client, link_path, time_machine):
    time_machine.move_to(timezone.now() + timedelta(hours=73))

    assert "This link no longer works" in client.get(link_path).text


def test_link_of_deactivated_user_is_invalid(client, link_path, staff_user):
    staff_user.is_active = False
    staff_user.save()

    assert "This link no longer works" in client.get(link_path).text
