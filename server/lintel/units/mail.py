"""Mail to a unit's residents. Each function runs inside the caller's transaction."""

from datetime import datetime
from typing import Any

from django.conf import settings
from django.urls import reverse
from django.utils import translation
from django.utils.formats import date_format

from lintel.core.mail import enqueue_mail
from lintel.core.models import PendingMail
from lintel.core.signed_ids import sign_id
from lintel.sites.models import Site
from lintel.units.models import Resident, Unit

UNSUBSCRIBE_PURPOSE = "resident-unsubscribe"


def notify_visitor_entry(site: Site, unit: Unit, *, visitor_name: str, at: datetime) -> None:
    context = {"visitor_name": visitor_name, "entered_at": format_site_time(site, at)}
    notify_residents(site, unit, "units/mail/visitor_entry.txt", context)


def notify_package_arrival(site: Site, unit: Unit, *, carrier: str, at: datetime) -> None:
    context = {"carrier": carrier, "received_at": format_site_time(site, at)}
    notify_residents(site, unit, "units/mail/package_arrival.txt", context)


def notify_uncollected_packages(site: Site, unit: Unit, *, package_count: int) -> None:
    context = {"package_count": package_count}
    notify_residents(site, unit, "units/mail/package_reminder.txt", context)


def notify_residents(site: Site, unit: Unit, template_name: str, context: dict[str, Any]) -> None:
    """Enqueue one message per subscribed address of `unit`, in at most two queries."""
    residents_by_address = {
        resident.email.lower(): resident
        for resident in unit.resident_list
        if resident.email and resident.receives_mail
    }
    shared_context = {
        **context,
        "site_name": site.name,
        "unit_label": unit.label,
        "action_url": settings.PUBLIC_URL + reverse("portal-unit", args=[unit.id]),
    }
    mails = [
        PendingMail(
            recipient=resident.email,
            language=site.language,
            template_name=template_name,
            context={**shared_context, "unsubscribe_url": build_unsubscribe_url(resident)},
        )
        for resident in residents_by_address.values()
    ]
    enqueue_mail(*mails)


def format_site_time(site: Site, instant: datetime) -> str:
    with translation.override(site.language):
        return date_format(instant.astimezone(site.zone_info), "j M, H:i")


def build_unsubscribe_url(resident: Resident) -> str:
    token = sign_id(resident.id, purpose=UNSUBSCRIBE_PURPOSE)
    return settings.PUBLIC_URL + reverse("portal-unsubscribe", args=[token])
