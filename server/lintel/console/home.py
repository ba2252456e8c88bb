"""The console's home page: the checklist until the site is configured, then the dashboard."""

import json
from typing import Any

from django.contrib import messages
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.utils.formats import date_format
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from lintel.console.dashboard import (
    count_current_activity,
    count_daily_visits,
    list_offline_devices,
)
from lintel.console.services import SetupIncompleteError, finish_setup
from lintel.console.setup import SETUP_STEPS, count_site_resources
from lintel.sites.admin_base.roles import get_console_site, is_site_administrator
from lintel.sites.admin_base.scoping import get_row_url
from lintel.sites.models import Site

CHART_LABEL_COLOR = "#858096"
CHART_OPTIONS = {
    "animation": False,
    "maintainAspectRatio": False,
    "plugins": {"legend": {"display": False}},
    "scales": {
        "x": {"grid": {"display": False}, "ticks": {"color": CHART_LABEL_COLOR}},
        "y": {"ticks": {"color": CHART_LABEL_COLOR, "precision": 0, "maxTicksLimit": 6}},
    },
}


def render_home(request: HttpRequest, admin_context: dict[str, Any]) -> HttpResponse:
    site = get_console_site(request)
    context = {**admin_context, "site": site, "title": _("Home"), "content_title": _("Home")}
    if site.configured:
        return render(request, "console/dashboard.html", context | build_dashboard_context(site))
    return render(request, "console/checklist.html", context | build_checklist_context(site))


def build_checklist_context(site: Site) -> dict[str, Any]:
    counts = count_site_resources(site)
    return {"steps": [(step, counts[step.resource]) for step in SETUP_STEPS]}


def build_dashboard_context(site: Site) -> dict[str, Any]:
    days, visit_counts, parking_counts = zip(*count_daily_visits(site), strict=True)
    labels = [date_format(day, "j M") for day in days]
    return {
        "counts": {"visits_today": visit_counts[-1], **count_current_activity(site)},
        "offline_devices": [(device, get_row_url(device)) for device in list_offline_devices(site)],
        "chart_options": json.dumps(CHART_OPTIONS),
        "visit_chart": build_chart_json(labels, visit_counts),
        "parking_chart": build_chart_json(labels, parking_counts),
    }


def build_chart_json(labels: list[str], values: tuple[int, ...]) -> str | None:
    """Return the Chart.js data of a bar chart, or None if every value is zero."""
    dataset = {"data": values, "backgroundColor": "var(--color-primary-500)", "borderRadius": 4}
    return json.dumps({"labels": labels, "datasets": [dataset]}) if any(values) else None


@require_POST
def handle_finish_setup(request: HttpRequest) -> HttpResponse:
    if not is_site_administrator(request):
        raise PermissionDenied
    try:
        finish_setup(get_console_site(request))
    except SetupIncompleteError:
        messages.error(request, _("Add at least one unit before you finish."))
    else:
        messages.success(request, _("Setup is finished. Your staff can use the app now."))
    return redirect("admin:index")
