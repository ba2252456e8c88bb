from uuid import UUID

from django.utils.crypto import get_random_string

from lintel.visits.models.visit import PASS_CODE_LENGTH, Visit

# No two characters are easily confused (0 and O, 5 and S), and without vowels no code is a word.
PASS_CODE_ALPHABET = "234679CDFHJKMNPRTVWX"


def allocate_pass_code(site_id: UUID) -> str:
    """Return a random pass code that no visit of the site has."""
    while True:
        pass_code = get_random_string(PASS_CODE_LENGTH, PASS_CODE_ALPHABET)
        if not Visit.objects.filter(site_id=site_id, pass_code=pass_code).exists():
            return pass_code


def normalize_pass_code(typed_code: str) -> str:
    return "".join(filter(str.isalnum, typed_code)).upper()
