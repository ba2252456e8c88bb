import re
import unicodedata

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

MIN_PLATE_LENGTH = 4
MAX_PLATE_LENGTH = 10

# White space, dots, middle dots, and ASCII and Unicode dashes.
PLATE_SEPARATORS = re.compile(r"[\s.\u00b7\u2022\u2027\u2219\u30fb\-\u2010-\u2015\u2212]")


def normalize_plate(plate: str) -> str:
    return PLATE_SEPARATORS.sub("", unicodedata.normalize("NFKC", plate)).upper()


def is_valid_plate(plate: str) -> bool:
    plate_norm = normalize_plate(plate)
    return plate_norm.isalnum() and MIN_PLATE_LENGTH <= len(plate_norm) <= MAX_PLATE_LENGTH


def validate_plate(plate: str) -> None:
    if not is_valid_plate(plate):
        raise ValidationError(
            _("A licence plate has %(min)d to %(max)d letters and digits."),
            params={"min": MIN_PLATE_LENGTH, "max": MAX_PLATE_LENGTH},
        )
