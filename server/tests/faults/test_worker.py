from pathlib import Path

from dev.processes import wait_until
from lintel.core.models import PendingMail
from lintel.units.tests.factories import ResidentFactory
from tests.faults.clients import RECOVERY_TIMEOUT_SECONDS, wait_until_ready


def test_mail_of_worker_outage_is_sent_once_afterwards(settings, phone, site, unit, run_worker):
    ResidentFactory(site=site, unit=unit, email="elena@example.com")
    with run_worker():
        wait_until_ready(phone)

    phone.post("/packages", json={"unitId": str(unit.id)}).raise_for_status()
    with run_worker():
        wait_until(
            lambda: not PendingMail.objects.exists(), timeout_seconds=RECOVERY_TIMEOUT_SECONDS
        )

    sent_mail = "".join(path.read_text() for path in Path(settings.MEDIA_ROOT, "mail").iterdir())
    assert sent_mail.count("To: elena@example.com") == 1
