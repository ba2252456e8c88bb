"""The mail outbox. A request only inserts rows; a worker renders and sends them."""

import logging
from datetime import timedelta

from django.core.mail import get_connection
from django.core.mail.backends.base import BaseEmailBackend
from django.db import transaction
from django.utils import timezone

from lintel.core.mail_rendering import render_mail
from lintel.core.models import PendingMail

logger = logging.getLogger(__name__)

BATCH_SIZE = 20
# Longer than BATCH_SIZE times EMAIL_TIMEOUT. The claims of a crashed worker expire after it.
CLAIM_TIMEOUT = timedelta(minutes=10)
FIRST_RETRY_DELAY_SECONDS = 30
MAX_RETRY_DELAY_SECONDS = 3600


def enqueue_mail(*mails: PendingMail) -> None:
    """Store the unsaved `mails` with one query, inside the caller's transaction."""
    PendingMail.objects.bulk_create(mails)


def delete_expired_mail() -> None:
    row_count, _ = PendingMail.objects.filter(expires_at__lte=timezone.now()).delete()
    if row_count:
        logger.error("Deleted %d unsent messages that reached expires_at.", row_count)


def send_due_mail() -> int:
    """Send up to BATCH_SIZE messages, each on its own connection so that failures are isolated.

    Return how many messages the mail server accepted or rejected.
    """
    mails = claim_due_mail()
    for index, mail in enumerate(mails):
        try:
            with get_connection() as connection:
                deliver_mail(mail, connection)
        except OSError as error:
            logger.warning("Connection to the mail server failed: %r", error)
            # Each remaining message would block this worker for another EMAIL_TIMEOUT.
            for unsent_mail in mails[index:]:
                schedule_retry(unsent_mail)
            return index
    return len(mails)


@transaction.atomic
def claim_due_mail() -> list[PendingMail]:
    """Return the oldest due rows, and hide them from other workers for CLAIM_TIMEOUT."""
    now = timezone.now()
    due_mails = PendingMail.objects.filter(next_attempt_at__lte=now).order_by("next_attempt_at")
    mails = list(due_mails.select_for_update(skip_locked=True)[:BATCH_SIZE])
    mail_ids = [mail.id for mail in mails]
    PendingMail.objects.filter(id__in=mail_ids).update(next_attempt_at=now + CLAIM_TIMEOUT)
    return mails


def deliver_mail(mail: PendingMail, connection: BaseEmailBackend) -> None:
    try:
        connection.send_messages([render_mail(mail)])
    except Exception as error:
        # Only the type is logged, because an SMTP error quotes the recipient's address.
        logger.warning("Sending %s failed with %s.", mail, type(error).__name__)
        schedule_retry(mail)
    else:
        PendingMail.objects.filter(id=mail.id).delete()


def schedule_retry(mail: PendingMail) -> None:
    delay_seconds = min(FIRST_RETRY_DELAY_SECONDS * 2**mail.attempt_count, MAX_RETRY_DELAY_SECONDS)
    PendingMail.objects.filter(id=mail.id).update(
        attempt_count=mail.attempt_count + 1,
        next_attempt_at=timezone.now() + timedelta(seconds=delay_seconds),
    )
