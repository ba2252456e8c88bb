"""Mails the single-use links with which a user sets a password."""

from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.db import transaction
from django.urls import reverse
from django.utils.encoding import force_bytes
from django.utils.http import urlsafe_base64_encode

from lintel.accounts.models import StaffUser, StaffUserManager
from lintel.accounts.services import revoke_sessions
from lintel.core.mail import enqueue_mail
from lintel.core.models import PendingMail
from lintel.core.rate_limits import RateLimit

RESET_LIMIT_PER_CLIENT = RateLimit("password-reset-client", max_count=20, window_seconds=15 * 60)
RESET_LIMIT_PER_EMAIL = RateLimit("password-reset-email", max_count=3, window_seconds=15 * 60)


def request_password_reset(email: str, *, client_address: str) -> None:
    """Mail a reset link if `email` has an active account. The caller cannot tell whether it has.

    Raises Throttled past either rate limit.
    """
    email = StaffUserManager.normalize_email(email)
    RESET_LIMIT_PER_CLIENT.check_request(client_address)
    RESET_LIMIT_PER_EMAIL.check_request(email)
    user = StaffUser.objects.select_related("site").filter(email=email, is_active=True).first()
    if user is not None:
        send_password_link(user, "accounts/mail/password_reset.txt")


def send_invitation(user: StaffUser) -> None:
    send_password_link(user, "accounts/mail/invitation.txt")


def send_password_link(user: StaffUser, template_name: str) -> None:
    enqueue_mail(
        PendingMail(
            recipient=user.email,
            language=user.site.language if user.site else settings.LANGUAGE_CODE,
            template_name=template_name,
            context={
                "site_name": user.site.name if user.site else "",
                "action_url": build_password_url(user),
                "server_url": settings.PUBLIC_URL,
                "valid_hours": settings.PASSWORD_RESET_TIMEOUT // 3600,
            },
        )
    )


def build_password_url(user: StaffUser) -> str:
    encoded_id = urlsafe_base64_encode(force_bytes(user.id))
    token = default_token_generator.make_token(user)
    return settings.PUBLIC_URL + reverse("set-password", args=[encoded_id, token])


@transaction.atomic
def change_password(user: StaffUser, password: str) -> None:
    user.set_password(password)
    user.save(update_fields=["password"])
    revoke_sessions(user)
