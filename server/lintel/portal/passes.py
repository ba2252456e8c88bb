from dataclasses import dataclass

import segno
from django.conf import settings
from django.db import models
from django.urls import reverse
from django.utils import timezone
from django.utils.translation import pgettext_lazy

from lintel.core.signed_ids import sign_id
from lintel.visits.models import Visit

PASS_PURPOSE = "visitor-pass"
QR_CODE_PREFIX = "LINTEL:"


class PassStatus(models.TextChoices):
    EARLY = "early", pgettext_lazy("pass", "Not valid yet")
    VALID = "valid", pgettext_lazy("pass", "Valid now")
    EXPIRED = "expired", pgettext_lazy("pass", "Expired")
    CANCELLED = "cancelled", pgettext_lazy("pass", "Cancelled")
    USED = "used", pgettext_lazy("pass", "Used")


@dataclass(frozen=True)
class VisitorPass:
    """An invitation as its visitor sees it."""

    visit: Visit

    @property
    def status(self) -> PassStatus:
        now = timezone.now()
        if self.visit.state == Visit.State.CANCELLED:
            return PassStatus.CANCELLED
        if self.visit.state != Visit.State.EXPECTED:
            return PassStatus.USED
        if now >= self.visit.end_at:
            return PassStatus.EXPIRED
        return PassStatus.EARLY if now < self.visit.start_at else PassStatus.VALID

    @property
    def is_redeemable(self) -> bool:
        return self.status in (PassStatus.EARLY, PassStatus.VALID)

    @property
    def url(self) -> str:
        token = sign_id(self.visit.id, purpose=PASS_PURPOSE)
        return settings.PUBLIC_URL + reverse("portal-pass", args=[token])

    @property
    def qr_code_uri(self) -> str:
        qr_code = segno.make_qr(QR_CODE_PREFIX + self.visit.pass_code, error="q")
        return qr_code.svg_data_uri(light="white", omitsize=True)
