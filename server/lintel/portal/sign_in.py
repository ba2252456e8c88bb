"""Single-use sign-in links. A link proves access to an address, not to a particular unit."""

import secrets
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.urls import reverse
from django.utils import timezone

from lintel.core.locks import lock_key
from lintel.core.mail import enqueue_mail
from lintel.core.models import PendingMail
from lintel.core.tokens import hash_token
from lintel.portal.models import SignInLink
from lintel.portal.queries import list_residents
from lintel.sites.models import Site

LINK_LIFETIME_MINUTES = 30
MAX_UNUSED_LINK_COUNT = 3
TOKEN_BYTES = 32


@transaction.atomic
def request_sign_in_link(email: str) -> None:
    """Enqueue a link if the lowercase address `email` belongs to a resident.

    The link is stored for an unknown address too, so that both cases take about the same time.
    """
    lock_key(email)
    delete_expired_sign_in_links()
    if SignInLink.objects.filter(email=email).count() >= MAX_UNUSED_LINK_COUNT:
        return

    token = secrets.token_urlsafe(TOKEN_BYTES)
    link = SignInLink.objects.create(
        token_digest=hash_token(token),
        email=email,
        expires_at=timezone.now() + timedelta(minutes=LINK_LIFETIME_MINUTES),
    )
    if residents := list_residents(email):
        enqueue_mail(build_sign_in_mail(link, token, residents[0].site))


def delete_expired_sign_in_links() -> None:
    SignInLink.objects.filter(expires_at__lte=timezone.now()).delete()


def build_sign_in_mail(link: SignInLink, token: str, site: Site) -> PendingMail:
    return PendingMail(
        recipient=link.email,
        language=site.language,
        template_name="portal/mail/sign_in.txt",
        context={
            "site_name": site.name,
            "action_url": settings.PUBLIC_URL + reverse("portal-confirm-sign-in", args=[token]),
            "lifetime_minutes": LINK_LIFETIME_MINUTES,
        },
        expires_at=link.expires_at,
    )


def find_sign_in_link(token: str) -> SignInLink | None:
    unexpired_links = SignInLink.objects.filter(expires_at__gt=timezone.now())
    return unexpired_links.filter(token_digest=hash_token(token)).first()


def consume_sign_in_link(link: SignInLink) -> bool:
    """Delete `link`. Return False if a concurrent request deleted it first."""
    row_count, _ = link.delete()
    return row_count == 1
