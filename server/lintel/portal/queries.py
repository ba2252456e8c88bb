from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from lintel.packages.models import Package
from lintel.units.models import Resident, Unit
from lintel.visits.models import Visit

# An invitation stays listed for this long after its end.
HISTORY_WINDOW = timedelta(days=1)


def list_residents(email: str) -> list[Resident]:
    """Return one resident for each active unit that lists the lowercase address `email`."""
    candidates = (
        Resident.objects.filter(email__iexact=email, unit__active=True, site__configured=True)
        .select_related("site", "unit")
        .order_by("site__name", "unit__label", "name")
    )
    # iexact compares in upper case, which equates distinct addresses (U+0131 becomes "I").
    residents_by_unit = {
        resident.unit_id: resident for resident in candidates if resident.email.lower() == email
    }
    return list(residents_by_unit.values())


def select_invitations() -> QuerySet[Visit]:
    return Visit.objects.exclude(pass_code="").select_related("site", "unit", "parking_space")


def list_current_invitations(unit: Unit) -> QuerySet[Visit]:
    return (
        select_invitations()
        .filter(unit=unit, current_until__gt=timezone.now() - HISTORY_WINDOW)
        .exclude(state=Visit.State.CANCELLED)
        .order_by("start_at")
    )


def list_pending_packages(unit: Unit) -> QuerySet[Package]:
    packages = unit.packages.filter(site_id=unit.site_id, state=Package.State.RECEIVED)
    return packages.order_by("state_changed_at")
