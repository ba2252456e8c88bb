import random
from itertools import product

from django.utils.text import slugify

from lintel.sites.models import Site
from lintel.units.models import Resident, Unit

GIVEN_NAMES = "Andrés Asha Beatriz Chen Daniel Elena Felipe Greta Hugo Inés Jonas Laura Nadia Raúl"
FAMILY_NAMES = "Araya Becker Castro Díaz Fuentes Kim López Moreau Muñoz Nair Okoye Rossi Weber"
INSTRUCTIONS_BY_UNIT = {"1204": "Call before sending anyone up.", "803": "Leave groceries cool."}


def seed_units(site: Site) -> None:
    """Create 15 floors of 8 units, each with one or two residents."""
    generator = random.Random(1)
    for floor, door in product(range(1, 16), range(1, 9)):
        label = f"{floor}{door:02}"
        family_name = generator.choice(FAMILY_NAMES.split())
        given_names = generator.sample(GIVEN_NAMES.split(), generator.randint(1, 2))
        names = [f"{given_name} {family_name}" for given_name in given_names]
        unit = Unit.objects.create(
            site=site,
            label=label,
            contact_name=names[0],
            instructions=INSTRUCTIONS_BY_UNIT.get(label, ""),
        )
        for name in names:
            Resident.objects.create(
                site=site,
                unit=unit,
                name=name,
                email=f"{slugify(name)}.{label}@residents.example",
                phone=f"+1 202 555 01{generator.randrange(100):02}",
            )
