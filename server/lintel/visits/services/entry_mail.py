from datetime import datetime
from typing import cast

from django.db import transaction

from lintel.units.mail import notify_visitor_entry
from lintel.visits.models import Visit


def enqueue_entry_mail() -> None:
    """Add the residents' mail for each new entry to the outbox, so that the request does not."""
    pending_visits = Visit.objects.filter(is_entry_mail_pending=True)
    for visit in pending_visits.select_related("site", "unit"):
        with transaction.atomic():
            # The update matches no row if another worker has handled the visit.
            if pending_visits.filter(id=visit.id).update(is_entry_mail_pending=False):
                notify_visitor_entry(
                    visit.site,
                    visit.unit,
                    visitor_name=visit.visitor_name,
                    at=cast(datetime, visit.entered_at),
                )
