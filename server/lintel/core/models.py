from datetime import datetime, timedelta

from django.db import models
from django.utils import timezone

DEFAULT_MAIL_LIFETIME = timedelta(days=2)


def get_default_mail_expiry() -> datetime:
    return timezone.now() + DEFAULT_MAIL_LIFETIME


class PendingMail(models.Model):
    """A row of the mail outbox. It is deleted once it is sent or has expired.

    The template `template_name` starts with `{% extends layout %}` and fills the blocks `subject`,
    `message` and `action_label` with plain text. The layouts read `site_name`, `action_url` and
    `unsubscribe_url` from `context`, if present.
    """

    recipient = models.EmailField()
    language = models.CharField(max_length=8)
    template_name = models.CharField(max_length=100)
    context = models.JSONField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)
    expires_at = models.DateTimeField(default=get_default_mail_expiry, db_index=True)

    def __str__(self) -> str:
        return f"{self.template_name} #{self.pk}"
