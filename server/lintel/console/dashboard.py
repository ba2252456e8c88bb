"""The counts on the console's home page."""

from datetime import date, timedelta
from typing import NamedTuple

from django.db.models import Count, Q
from django.db.models.functions import TruncDate
from django.utils import timezone

from lintel.access.models import AccessPoint
from lintel.alerts.models import Incident
from lintel.alerts.queries import UNRESOLVED_STATES
from lintel.calls.models import CallLog, Intercom
from lintel.cameras.models import Camera
from lintel.devices.models import Device
from lintel.packages.models import Package
from lintel.sites.models import Site
from lintel.visits.models import ParkingAssignment, ParkingIssue, Visit

CHART_DAY_COUNT = 14


class DailyCount(NamedTuple):
    day: date
    visit_count: int = 0
    parking_count: int = 0


def count_daily_visits(site: Site) -> list[DailyCount]:
    """Count the visits that start on each of the site's last CHART_DAY_COUNT days, today last."""
    end_at = site.get_day_start(timezone.now()) + timedelta(days=1)
    start_at = end_at - timedelta(days=CHART_DAY_COUNT)
    # parking_space is cleared on exit, so it cannot tell which visits had a space.
    had_parking = Q(needs_parking=True, parking_issue=ParkingIssue.NONE)
    rows = (
        Visit.objects.filter(site=site, start_at__gte=start_at, start_at__lt=end_at)
        .exclude(state=Visit.State.CANCELLED)
        .values_list(TruncDate("start_at", tzinfo=site.zone_info))
        .annotate(visit_count=Count("id"), parking_count=Count("id", filter=had_parking))
    )
    counts_by_day = {row[0]: DailyCount(*row) for row in rows}
    days = [start_at.date() + timedelta(days=offset) for offset in range(CHART_DAY_COUNT)]
    return [counts_by_day.get(day, DailyCount(day)) for day in days]


def count_current_activity(site: Site) -> dict[str, int]:
    now = timezone.now()
    assignments = ParkingAssignment.objects.filter(site=site, start_at__lte=now, end_at__gt=now)
    calls_today = CallLog.objects.filter(site=site, started_at__gte=site.get_day_start(now))
    return {
        "visitors_inside": Visit.objects.filter(site=site, state=Visit.State.INSIDE).count(),
        "assigned_spaces": assignments.count(),
        "pending_packages": Package.objects.filter(site=site, state=Package.State.RECEIVED).count(),
        "missed_calls": calls_today.filter(outcome=CallLog.Outcome.MISSED).count(),
        "open_incidents": Incident.objects.filter(site=site, state__in=UNRESOLVED_STATES).count(),
    }


def list_offline_devices(site: Site) -> list[Device]:
    return [
        device
        for model in (AccessPoint, Camera, Intercom)
        for device in model.objects.filter(site=site, active=True, online=False).order_by("name")
    ]
