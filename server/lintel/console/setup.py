"""The set-up checklist, and the counts that it shares with the app's Site Setup screen."""

from dataclasses import dataclass

from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise

from lintel.access.models import AccessPoint
from lintel.accounts.models import StaffUser
from lintel.calls.models import Intercom
from lintel.cameras.models import Camera
from lintel.sites.models import Site
from lintel.units.models import Unit
from lintel.visits.models import ParkingSpace


@dataclass(frozen=True)
class SetupStep:
    # A key of count_site_resources().
    resource: str
    icon: str
    title: StrOrPromise
    description: StrOrPromise
    # Button labels by URL name.
    links: dict[str, StrOrPromise]


SETUP_STEPS = [
    SetupStep(
        "units",
        "apartment",
        _("Units and residents"),
        _("Required. Every visit and package is for a unit."),
        {
            "admin:units_unit_import_roster": _("Import a list"),
            "admin:units_unit_add_range": _("Add units"),
        },
    ),
    SetupStep(
        "parking_spaces",
        "local_parking",
        _("Visitor parking"),
        _("The app gives each visitor's car the first free space."),
        {"admin:visits_parkingspace_add_range": _("Add spaces")},
    ),
    SetupStep(
        "doors",
        "door_front",
        _("Doors and barriers"),
        _("Staff open them from the app."),
        {"admin:access_accesspoint_add": _("Add a door")},
    ),
    SetupStep(
        "cameras",
        "videocam",
        _("Cameras"),
        _("Staff watch them live in the app."),
        {"admin:cameras_camera_add": _("Add a camera")},
    ),
    SetupStep(
        "intercoms",
        "doorbell",
        _("Intercoms"),
        _("Their calls ring on the desk's phones."),
        {"admin:calls_intercom_add": _("Add an intercom")},
    ),
    SetupStep(
        "desk_staff",
        "badge",
        _("Desk staff"),
        _("Each concierge or guard gets their own account."),
        {"admin:accounts_staffuser_add": _("Add a staff member")},
    ),
]


def count_site_resources(site: Site) -> dict[str, int]:
    return {
        "units": Unit.objects.filter(site=site, active=True).count(),
        "parking_spaces": ParkingSpace.objects.filter(site=site, active=True).count(),
        "doors": AccessPoint.objects.filter(site=site, active=True).count(),
        "cameras": Camera.objects.filter(site=site, active=True).count(),
        "intercoms": Intercom.objects.filter(site=site, active=True).count(),
        "desk_staff": site.staff_users.filter(role=StaffUser.Role.STAFF, is_active=True).count(),
    }
