import logging

from celery import shared_task
from django.core.management import call_command

from lintel.console.retention import erase_expired_data
from lintel.portal.sign_in import delete_expired_sign_in_links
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
    delete_expired_sign_in_links()
    call_command("clearsessions")
