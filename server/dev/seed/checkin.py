from datetime import timedelta

from django.utils import timezone

from lintel.accounts.models import StaffUser
from lintel.shifts.models import ShiftNote, ShiftNoteConfirmation
from lintel.sites.models import Site
from lintel.units.models import Unit
from lintel.visits.models import DenyListEntry, RecurringAuthorization, Weekday


def seed_checkin(staff_user: StaffUser) -> None:
    site = staff_user.get_site()
    seed_recurring_authorization(site)
    seed_shift_note(staff_user)
    DenyListEntry.objects.create(
        site=site,
        visitor_name="Víctor Salas",
        document="9.876.543-3",
        plate="ZX-KP 77",
        reason="Former contractor. Call the administrator before letting him in.",
    )


def seed_recurring_authorization(site: Site) -> None:
    today = timezone.localdate(timezone=site.zone_info)
    RecurringAuthorization.objects.create(
        site=site,
        visitor_name="Rosa Contreras",
        unit=Unit.objects.get(site=site, label="702"),
        reason="Cleaning",
        weekdays=sorted({Weekday.TUESDAY.value, today.isoweekday()}),
        valid_from=today - timedelta(days=30),
        valid_until=today + timedelta(days=150),
    )


def seed_shift_note(author: StaffUser) -> None:
    """Create a note that everyone has confirmed, so that it interrupts no sign-in."""
    site = author.get_site()
    note = ShiftNote.objects.create(
        site=site,
        author=author,
        text="Lift B is being serviced this week. Send deliveries to lift A.",
        created_at=timezone.now() - timedelta(hours=26),
    )
    confirmed_at = note.created_at + timedelta(minutes=20)
    readers = StaffUser.objects.filter(site=site, is_active=True).exclude(id=author.id)
    ShiftNoteConfirmation.objects.bulk_create(
        ShiftNoteConfirmation(site=site, note=note, user=reader, confirmed_at=confirmed_at)
        for reader in readers
    )
