from django.db import transaction

from lintel.accounts.models import StaffUser
from lintel.accounts.staff import create_staff_user
from lintel.core.lengths import MAX_NAME_LENGTH
from lintel.sites.models import Site
from lintel.units.models import Unit


class SetupIncompleteError(Exception):
    pass


@transaction.atomic
def create_site(site: Site, *, administrator_email: str, administrator_name: str) -> StaffUser:
    """Store the unsaved `site` with its first administrator, and mail them a password link."""
    site.save()
    administrator = StaffUser(
        site=site,
        email=administrator_email,
        name=administrator_name or administrator_email.partition("@")[0][:MAX_NAME_LENGTH],
        role=StaffUser.Role.ADMIN,
    )
    create_staff_user(administrator)
    return administrator


def finish_setup(site: Site) -> None:
    """Set `configured`, which HasConfiguredSite requires for API access."""
    if not Unit.objects.filter(site=site, active=True).exists():
        raise SetupIncompleteError(f"Site {site.id} has no active unit.")
    site.configured = True
    site.save(update_fields=["configured"])
