"""Recognizes a roster's header row, in English and Spanish and as other products write it."""

import re
from dataclasses import dataclass
from itertools import chain, islice
from typing import NamedTuple

from django.utils.translation import gettext as _

from lintel.core.search import split_search_words
from lintel.units.roster.errors import RosterFileError

# fmt: off
HEADERS_BY_FIELD = {
    "unit": [
        "unit", "unit code", "unit name", "unit label", "unit / household ID", "apartment", "apt",
        "apt / unit", "flat", "suite", "unidad", "departamento", "depto", "dpto", "apartamento",
        "apto", "vivienda",
    ],
    # These name the unit only in a file that has no column above: "Office" can hold a phone.
    "secondary_unit": [
        "unit ID", "household ID", "office", "house", "lot", "oficina", "casa", "lote",
    ],
    "building": ["building", "tower", "block", "edificio", "torre", "bloque"],
    "full_name": ["full name", "nombre completo", "nombre y apellido", "nombre y apellidos"],
    "name": [
        "name", "resident", "resident name", "tenant", "tenant name", "occupant", "contact name",
        "nombre", "residente", "nombre residente", "arrendatario", "inquilino",
    ],
    # These name the resident only in a file that has no other name column.
    "owner_name": ["owner", "owner name", "propietario", "nombre propietario", "copropietario"],
    "first_name": ["first name", "given name", "forename", "nombres", "primer nombre"],
    "last_name": [
        "last name", "surname", "family name", "apellido", "apellidos", "apellido paterno",
        "primer apellido",
    ],
    "second_last_name": ["apellido materno", "segundo apellido"],
    "email": [
        "email", "email address", "mail", "resident email", "primary email", "correo",
        "correo electrónico",
    ],
    "phone": [
        "phone", "telephone", "tel", "mobile", "mobile phone", "cell", "cell phone", "home phone",
        "resident phone", "primary phone", "teléfono", "teléfono móvil", "fono", "celular", "móvil",
    ],
}
# fmt: on
# A file can have several of these columns. The first non-empty cell is imported.
REPEATABLE_FIELDS = {"email", "phone"}
# Dropping these makes "Unit number" and "N° de depto" match "unit" and "depto".
STOP_WORDS = {"number", "no", "num", "numero", "nro", "n", "de", "del", "required", "optional"}
EMPTY_VALUES = {"", "-", "--", "\N{EN DASH}", "\N{EM DASH}", "n/a", "#n/a", "null", "s/i"}
HEADER_SEARCH_ROW_COUNT = 20
MAX_HEADER_LENGTH = 100


def build_header_key(header: str) -> str:
    """Reduce `header` to its letters, without case, accents or STOP_WORDS."""
    spaced_header = re.sub(r"[\W\d_]|(?<=[a-z])(?=[A-Z])", " ", header[:MAX_HEADER_LENGTH])
    return "".join(word for word in split_search_words(spaced_header) if word not in STOP_WORDS)


FIELDS_BY_HEADER_KEY = {
    build_header_key(header): field
    for field, headers in HEADERS_BY_FIELD.items()
    for header in headers
}


class Cell(NamedTuple):
    column_name: str
    value: str


@dataclass(frozen=True)
class Header:
    row_number: int
    cells: list[str]
    indexes_by_field: dict[str, list[int]]

    def read_cell(self, field: str, row: list[str]) -> Cell:
        """Return the first non-empty cell of `row` among the columns of `field`."""
        indexes = self.indexes_by_field.get(field, [])
        for index in indexes:
            if index < len(row) and row[index].casefold() not in EMPTY_VALUES:
                return Cell(self.cells[index], row[index])
        return Cell(self.cells[indexes[0]] if indexes else "", "")

    def get_ignored_columns(self) -> list[str]:
        used_indexes = set(chain(*self.indexes_by_field.values()))
        return [cell for index, cell in enumerate(self.cells) if cell and index not in used_indexes]


def find_header(rows: dict[int, list[str]]) -> Header | None:
    """Return the leading row that names a unit column and the most other fields."""
    candidates = [build_header(*row) for row in islice(rows.items(), HEADER_SEARCH_ROW_COUNT)]
    headers = [header for header in candidates if "unit" in header.indexes_by_field]
    return max(headers, key=lambda header: len(header.indexes_by_field), default=None)


def build_header(row_number: int, cells: list[str]) -> Header:
    indexes_by_field: dict[str, list[int]] = {}
    for index, cell in enumerate(cells):
        if field := FIELDS_BY_HEADER_KEY.get(build_header_key(cell)):
            indexes_by_field.setdefault(field, []).append(index)

    if secondary_unit_indexes := indexes_by_field.pop("secondary_unit", None):
        indexes_by_field.setdefault("unit", secondary_unit_indexes)
    owner_indexes = indexes_by_field.pop("owner_name", None)
    if owner_indexes and indexes_by_field.keys().isdisjoint(["name", "full_name", "first_name"]):
        indexes_by_field["name"] = owner_indexes
    return Header(row_number, cells, indexes_by_field)


def check_duplicate_columns(header: Header) -> None:
    for field, indexes in header.indexes_by_field.items():
        if len(indexes) > 1 and field not in REPEATABLE_FIELDS:
            names = {"first": header.cells[indexes[0]], "second": header.cells[indexes[1]]}
            message = _("The columns “%(first)s” and “%(second)s” mean the same. Delete one.")
            raise RosterFileError(message % names)
