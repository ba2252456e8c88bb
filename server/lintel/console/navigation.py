"""The console's sidebar. The UNFOLD setting names these callbacks."""

from typing import Any

from django.http import HttpRequest
from django.urls import reverse
from django.utils.translation import gettext as _

from lintel.sites.admin_base.roles import get_console_site, is_operator, is_site_administrator
from lintel.sites.admin_base.scoping import get_row_url
from lintel.sites.models import Site


def get_language_url(request: HttpRequest) -> str:
    return reverse("admin:set_language")


def build_navigation(request: HttpRequest) -> list[dict[str, Any]]:
    groups = build_site_groups(get_console_site(request)) if is_site_administrator(request) else []
    if is_operator(request):
        operator_items = [
            build_item(_("Sites"), "domain", "sites_site"),
            build_item(_("Staff"), "badge", "accounts_staffuser"),
        ]
        groups.append({"title": _("Platform"), "items": operator_items})
    return groups


def build_site_groups(site: Site) -> list[dict[str, Any]]:
    return [
        {
            "items": [
                {"title": _("Home"), "icon": "home", "link": reverse("admin:index")},
                {"title": _("Site settings"), "icon": "settings", "link": get_row_url(site)},
            ],
        },
        {
            "title": _("People"),
            "items": [
                build_item(_("Staff"), "badge", "accounts_staffuser"),
                build_item(_("Residents"), "group", "units_resident"),
                build_item(_("Regular visitors"), "event_repeat", "visits_recurringauthorization"),
                build_item(_("Deny list"), "block", "visits_denylistentry"),
            ],
        },
        {
            "title": _("Building"),
            "items": [
                build_item(_("Units"), "apartment", "units_unit"),
                build_item(_("Parking spaces"), "local_parking", "visits_parkingspace"),
                build_item(_("Doors"), "door_front", "access_accesspoint"),
                build_item(_("Cameras"), "videocam", "cameras_camera"),
                build_item(_("Intercoms"), "doorbell", "calls_intercom"),
            ],
        },
        {
            "title": _("Logs"),
            "items": [
                build_item(_("Visits"), "how_to_reg", "visits_visit"),
                build_item(_("Packages"), "package_2", "packages_package"),
                build_item(_("Access events"), "key", "access_accessevent"),
                build_item(_("Calls"), "call", "calls_calllog"),
                build_item(_("Incidents"), "warning", "alerts_incident"),
                build_item(_("Shift notes"), "edit_note", "shifts_shiftnote"),
            ],
        },
    ]


def build_item(title: str, icon: str, admin_name: str) -> dict[str, str]:
    return {"title": title, "icon": icon, "link": reverse(f"admin:{admin_name}_changelist")}
