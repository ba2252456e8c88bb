from collections import Counter
from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from lintel.packages.models import Package
from lintel.sites.models import Site
from lintel.units.mail import notify_uncollected_packages

REMINDER_DELAY = timedelta(days=3)
# Hours of the site's day in which reminders are sent.
REMINDER_HOURS = range(9, 20)


@shared_task
def send_package_reminders() -> None:
    for site in Site.objects.filter(configured=True):
        if timezone.localtime(timezone=site.zone_info).hour in REMINDER_HOURS:
            enqueue_site_reminders(site)


@transaction.atomic
def enqueue_site_reminders(site: Site) -> None:
    """Remind each unit once of the pending packages from REMINDER_DELAY calendar days ago.

    The cutoff is the end of a day, so that one message covers all packages of that day.
    """
    now = timezone.now()
    cutoff = site.get_day_start(now) - REMINDER_DELAY + timedelta(days=1)
    overdue_packages = Package.objects.filter(
        site=site, state=Package.State.RECEIVED, state_changed_at__lt=cutoff, reminded_at=None
    )
    packages = list(
        overdue_packages.select_related("unit").select_for_update(of=["self"], skip_locked=True)
    )
    Package.objects.filter(id__in=[package.id for package in packages]).update(reminded_at=now)
    for unit, package_count in Counter(package.unit for package in packages).items():
        notify_uncollected_packages(site, unit, package_count=package_count)
