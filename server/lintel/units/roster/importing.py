"""Compares a roster with a site's units and residents, and stores the difference."""

import re
from dataclasses import dataclass, field

from django.db import models, transaction
from django.utils.translation import gettext_lazy as _

from lintel.core.locks import lock_row
from lintel.sites.models import Site
from lintel.units.models import Resident, Unit
from lintel.units.roster.errors import CellError, RosterCellsError
from lintel.units.roster.parsing import Roster, build_resident_key
from lintel.units.roster.rows import RosterEntry


class Outcome(models.TextChoices):
    NEW = "new", _("New")
    UPDATED = "updated", _("Updated")
    UNCHANGED = "unchanged", _("No change")


@dataclass
class ImportPlan:
    new_units: list[Unit] = field(default_factory=list)
    restored_units: list[Unit] = field(default_factory=list)
    new_residents: list[Resident] = field(default_factory=list)
    updated_residents: list[Resident] = field(default_factory=list)
    outcomes: list[tuple[RosterEntry, Outcome]] = field(default_factory=list)


@transaction.atomic
def import_roster(site: Site, roster: Roster) -> ImportPlan:
    """Add and update units and residents. Deletes no row and clears no value."""
    # The lock makes a double submit see the first one's rows instead of duplicating them.
    lock_row(Site, id=site.id)
    plan = plan_import(site, roster)
    Unit.objects.bulk_create(plan.new_units)
    Unit.objects.filter(id__in=[unit.id for unit in plan.restored_units]).update(active=True)
    Resident.objects.bulk_create(
        plan.new_residents + plan.updated_residents,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["email", "phone"],
    )
    return plan


def plan_import(site: Site, roster: Roster) -> ImportPlan:
    """Return the changes that import_roster() would store. Raises RosterCellsError."""
    planner = ImportPlanner(site)
    check_leading_zeros(roster, planner.units)
    for entry in roster.entries:
        unit_outcome = planner.plan_unit(entry)
        outcome = planner.plan_resident(entry) if entry.name else unit_outcome
        planner.plan.outcomes.append((entry, outcome))
    return planner.plan


class ImportPlanner:
    def __init__(self, site: Site) -> None:
        self.site = site
        self.plan = ImportPlan()
        # Read before the units, which then include the unit of a concurrently added resident.
        residents = list(Resident.objects.filter(site=site))
        units_by_id = Unit.objects.filter(site=site).in_bulk()
        self.units = {unit.label.casefold(): unit for unit in units_by_id.values()}
        self.residents = {
            build_resident_key(units_by_id[resident.unit_id].label, resident.name): resident
            for resident in residents
        }

    def plan_unit(self, entry: RosterEntry) -> Outcome:
        unit = self.units.get(entry.label.casefold())
        if unit is None:
            unit = Unit(site=self.site, label=entry.label)
            self.units[entry.label.casefold()] = unit
            self.plan.new_units.append(unit)
            return Outcome.NEW
        if not unit.active:
            unit.active = True
            self.plan.restored_units.append(unit)
            return Outcome.UPDATED
        return Outcome.UNCHANGED

    def plan_resident(self, entry: RosterEntry) -> Outcome:
        resident = self.residents.get(build_resident_key(entry.label, entry.name))
        if resident is None:
            unit = self.units[entry.label.casefold()]
            details = {"name": entry.name, "email": entry.email, "phone": entry.phone}
            self.plan.new_residents.append(Resident(site=self.site, unit=unit, **details))
            return Outcome.NEW

        contact = (entry.email or resident.email, entry.phone or resident.phone)
        if contact == (resident.email, resident.phone):
            return Outcome.UNCHANGED
        resident.email, resident.phone = contact
        self.plan.updated_residents.append(resident)
        return Outcome.UPDATED


def check_leading_zeros(roster: Roster, units: dict[str, Unit]) -> None:
    """Reject a new unit 101 beside a stored 0101: a spreadsheet drops zeros when it opens CSV."""
    units_by_unpadded_label = {strip_leading_zeros(label): unit for label, unit in units.items()}
    message = _("Is “%(new)s” the existing unit “%(existing)s”? Write it the same way.")
    errors = []
    for entry in roster.entries:
        label = entry.label.casefold()
        similar_unit = units_by_unpadded_label.get(strip_leading_zeros(label))
        if similar_unit and label not in units:
            labels = {"new": entry.label, "existing": similar_unit.label}
            errors.append(CellError(entry.row_number, roster.unit_column_name, message % labels))
    if errors:
        raise RosterCellsError(errors)


def strip_leading_zeros(label: str) -> str:
    return re.sub(r"(?<!\d)0+(?=\d)", "", label)
