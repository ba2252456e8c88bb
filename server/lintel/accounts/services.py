from django.contrib.auth import authenticate, user_logged_in
from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone
from rest_framework import status

from lintel.accounts.models import SESSION_IDLE_TIMEOUT, StaffSession, StaffUser
from lintel.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "invalid_credentials"
    default_detail = "email or password is incorrect."
    auth_header = "Bearer"


class AccountDisabledError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "account_disabled"
    default_detail = "The account is disabled."


def sign_in(request: HttpRequest, *, email: str, password: str) -> StaffSession:
    user = authenticate(request, username=email, password=password)
    if user is None:
        raise InvalidCredentialsError
    if not user.is_active:
        raise AccountDisabledError

    # django-axes resets the failure count on this signal.
    user_logged_in.send(StaffUser, request=request, user=user)
    return create_session(user)


@transaction.atomic
def create_session(user: StaffUser) -> StaffSession:
    """Raises InvalidCredentialsError if `password` or `is_active` changed after `user` was loaded.

    Otherwise a sign-in that is still hashing the password would outlive revoke_sessions().
    """
    users = StaffUser.objects.select_for_update(no_key=True)
    if not users.filter(id=user.id, password=user.password, is_active=True).exists():
        raise InvalidCredentialsError

    user.sessions.filter(refreshed_at__lte=timezone.now() - SESSION_IDLE_TIMEOUT).delete()
    return StaffSession.objects.create(user=user)


def extend_session(session: StaffSession) -> None:
    StaffSession.objects.filter(id=session.id).update(refreshed_at=timezone.now())


@transaction.atomic
def sign_out(session: StaffSession) -> None:
    set_push_token(session.user, "")
    session.delete()


def revoke_sessions(user: StaffUser) -> None:
    """Sign `user` out everywhere. Call after deactivation, a password change or a site change."""
    user.sessions.all().delete()


def set_push_token(user: StaffUser, push_token: str) -> None:
    user.push_token = push_token
    user.save(update_fields=["push_token"])
