from typing import Any

from django.core.management import BaseCommand
from django.db import transaction

from dev.seed.accounts import is_seeded, seed_accounts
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
        seed_visits(staff_user)
        self.stdout.write(f"Created the demo site {staff_user.site}.")
