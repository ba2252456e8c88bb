"""Gives each end-to-end test a site of its own, so that tests share no data."""

import secrets
from typing import Any

from aiohttp import web
from channels.db import database_sync_to_async

from dev.seed.accounts import create_site, create_user, load_test_accounts
from lintel.accounts.models import StaffUser
from lintel.units.models import Resident, Unit
from lintel.visits.models import ParkingSpace

USERS = {
    "staffUser": ("Camila Rojas", StaffUser.Role.STAFF),
    "secondStaffUser": ("Marcus Bell", StaffUser.Role.STAFF),
    "adminUser": ("Irene Soto", StaffUser.Role.ADMIN),
}
RESIDENT_NAMES_BY_UNIT = {"410": "Jonas Weber", "803": "Asha Nair", "1204": "Andrés Díaz"}


async def handle_create_site(request: web.Request) -> web.Response:
    options = await request.json()
    return web.json_response(await create_site_fixture(configured=options["configured"]))


@database_sync_to_async
def create_site_fixture(*, configured: bool) -> dict[str, Any]:
    """Create a site with parking spaces A and B, the USERS, and one resident per unit."""
    site = create_site("Alameda Towers", configured=configured)
    email_domain = f"{secrets.token_hex(6)}.example"
    password = load_test_accounts()["staffUser"]["password"]
    ParkingSpace.objects.bulk_create(ParkingSpace(site=site, label=label) for label in "AB")

    accounts = {}
    for key, (name, role) in USERS.items():
        accounts[key] = {"email": f"{key.lower()}@{email_domain}", "password": password}
        create_user(accounts[key], site=site, name=name, role=role)

    units = {}
    for label, name in RESIDENT_NAMES_BY_UNIT.items():
        unit = Unit.objects.create(site=site, label=label, contact_name=name)
        email = f"unit{label}@{email_domain}"
        Resident.objects.create(site=site, unit=unit, name=name, email=email, phone="+12025550142")
        units[label] = {"id": str(unit.id), "residentEmail": email}

    return {"id": str(site.id), "accounts": accounts, "units": units}
