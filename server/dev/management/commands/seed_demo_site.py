from typing import Any

from django.core.management import BaseCommand
from django.db import transaction

from dev.seed.accounts import is_seeded, seed_accounts
from dev.seed.cameras import seed_cameras
from dev.seed.checkin import seed_checkin
from dev.seed.doors import seed_doors, seed_forced_door_snapshot
from dev.seed.intercoms import seed_intercoms
from dev.seed.packages import seed_packages
from dev.seed.units import seed_units
from dev.seed.visits import seed_visits


class Command(BaseCommand):
    help = "Create the demo building and the accounts of dev/test-accounts.json, once."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        if is_seeded():
            return
        staff_user = seed_accounts()
        seed_units(staff_user.get_site())
        seed_doors(staff_user)
        seed_cameras(staff_user)
        seed_forced_door_snapshot(staff_user)
        seed_intercoms(staff_user)
        seed_visits(staff_user)
        seed_checkin(staff_user)
        seed_packages(staff_user)
        self.stdout.write(f"Created the demo site {staff_user.site}.")
