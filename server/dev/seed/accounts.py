import json
from functools import cache
from pathlib import Path
from typing import Any

from django.contrib.auth.hashers import make_password

from lintel.accounts.models import StaffUser
from lintel.sites.models import Site

TEST_ACCOUNTS_PATH = Path(__file__).resolve().parents[3] / "dev" / "test-accounts.json"


def load_test_accounts() -> dict[str, dict[str, str]]:
    return dict(json.loads(TEST_ACCOUNTS_PATH.read_text()))


def is_seeded() -> bool:
    return StaffUser.objects.filter(email=load_test_accounts()["staffUser"]["email"]).exists()


def create_site(name: str, *, configured: bool = True) -> Site:
    return Site.objects.create(
        name=name,
        timezone="America/Santiago",
        configured=configured,
        device_networks=["127.0.0.1/32"],
    )


@cache
def hash_password(password: str) -> str:
    return make_password(password)


def create_user(account: dict[str, str], **fields: Any) -> StaffUser:
    password_hash = hash_password(account["password"])
    return StaffUser.objects.create(email=account["email"], password=password_hash, **fields)


def seed_accounts() -> StaffUser:
    """Create the sites and every test account. Return the demo site's `staffUser`."""
    accounts = load_test_accounts()
    site = create_site("Alameda Towers")
    unconfigured_site = create_site("Harbour Point", configured=False)

    create_user(accounts["secondStaffUser"], site=site, name="Marcus Bell")
    create_user(accounts["adminUser"], site=site, name="Irene Soto", role=StaffUser.Role.ADMIN)
    create_user(accounts["disabledUser"], site=site, name="Pablo Vera", is_active=False)
    create_user(accounts["noSiteUser"], name="Nora Quinn")
    create_user(accounts["unconfiguredSiteUser"], site=unconfigured_site, name="Omar Haddad")
    create_user(accounts["otherSiteUser"], site=create_site("Cedar Court"), name="Grace Lin")
    create_user(accounts["operatorUser"], name="Sam Okafor", is_superuser=True)
    return create_user(accounts["staffUser"], site=site, name="Camila Rojas")
