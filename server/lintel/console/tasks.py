import logging

from celery import shared_task
from django.core.management import call_command

from lintel.console.retention import erase_expired_data
from lintel.sites.models import Site

logger = logging.getLogger(__name__)


@shared_task
def apply_retention() -> None:
    for site in Site.objects.all():
        try:
            erase_expired_data(site)
        except Exception:
            # One site's failure must not leave the data of the remaining sites in place.
            logger.exception("Retention failed for site %s.", site.id)
    call_command("clearsessions")
