"""Validates one data row of a roster."""

import re
from typing import NamedTuple

from django import forms
from django.utils.translation import gettext as _

from lintel.units.models import Resident, Unit
from lintel.units.roster.columns import Cell, Header
from lintel.units.roster.errors import CellError, RosterCellsError

FORM_FIELDS = {
    **forms.fields_for_model(Unit, ["label"]),
    **forms.fields_for_model(Resident, ["name", "email", "phone"]),
}
# A spreadsheet converts a label such as 1-2 to a date, and a long phone number to a float.
DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d \d\d:|\d\d?/\d\d?/\d{4}$")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
# Such as #REF! or #NAME?. A spreadsheet evaluates a phone number that starts with + as a formula.
FORMULA_ERROR_PATTERN = re.compile(r"#\S{3,20}[!?]")
# Mac Roman or cp850 text that was decoded as cp1252 has symbols in place of accented letters.
NON_ASCII_SYMBOL_PATTERN = re.compile(r"[^\w\x00-\x7f\u2018\u2019\u00b4]")
NON_TEXT_PATTERN = re.compile(r"[\x00-\x1f\N{REPLACEMENT CHARACTER}]")


class RosterEntry(NamedTuple):
    row_number: int
    label: str
    # Empty for a unit that has no resident.
    name: str = ""
    email: str = ""
    phone: str = ""


def parse_row(row_number: int, row: list[str], header: Header, encoding: str) -> RosterEntry:
    """Return the entry of `row`, or raise RosterCellsError."""
    if any(row[len(header.cells) :]):
        message = _("The row has more cells than the header. Put quotes around text with commas.")
        raise RosterCellsError([CellError(row_number, header.cells[-1], message)])

    values = {}
    errors = []
    for field, cell in read_cells(row, header).items():
        try:
            values[field] = clean_value(field, cell.value, encoding)
        except forms.ValidationError as error:
            quoted_value = f"“{cell.value[:60]}”: " if cell.value else ""
            errors.append(CellError(row_number, cell.column_name, quoted_value + error.messages[0]))
    if errors:
        raise RosterCellsError(errors)
    return RosterEntry(row_number, **values)


def read_cells(row: list[str], header: Header) -> dict[str, Cell]:
    resident_cells = {
        "name": read_name(row, header),
        "email": header.read_cell("email", row),
        "phone": header.read_cell("phone", row),
    }
    has_resident = any(cell.value for cell in resident_cells.values())
    return {"label": read_label(row, header), **(resident_cells if has_resident else {})}


def read_label(row: list[str], header: Header) -> Cell:
    """Prefix the unit with its building, because two buildings can both have a unit 101."""
    unit = header.read_cell("unit", row)
    building = header.read_cell("building", row).value
    if building and unit.value and not unit.value.startswith(f"{building}-"):
        return Cell(unit.column_name, f"{building}-{unit.value}")
    return unit


def read_name(row: list[str], header: Header) -> Cell:
    full_name = header.read_cell("full_name", row)
    if full_name.value:
        return full_name
    # Beside a last name, "Name" and "Nombre" hold the first name.
    first_field = "first_name" if "first_name" in header.indexes_by_field else "name"
    parts = [
        header.read_cell(field, row) for field in (first_field, "last_name", "second_last_name")
    ]
    column_name = full_name.column_name or parts[0].column_name or _("Name")
    return Cell(column_name, " ".join(part.value for part in parts if part.value))


def clean_value(field: str, value: str, encoding: str) -> str:
    if field == "label" and not value:
        raise forms.ValidationError(_("The unit is missing. Repeat it on each resident's row."))
    if field == "name" and not value:
        raise forms.ValidationError(_("The name is missing, or its column is not called Name."))
    if field == "label" and DATE_PATTERN.search(value):
        raise forms.ValidationError(_("This is a date. Format the column as text and retype it."))
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(value):
        raise forms.ValidationError(_("Digits were lost. Format the column as text and retype it."))
    if FORMULA_ERROR_PATTERN.search(value):
        raise forms.ValidationError(
            _("This is a formula error. Format the column as text and retype it.")
        )
    if field == "name" and has_decoding_errors(value, encoding):
        raise forms.ValidationError(_("Letters are damaged. Save the file as CSV UTF-8 or XLSX."))
    return str(FORM_FIELDS[field].clean(value))


def has_decoding_errors(name: str, encoding: str) -> bool:
    is_misdecoded = encoding == "cp1252" and NON_ASCII_SYMBOL_PATTERN.search(name)
    return bool(is_misdecoded or NON_TEXT_PATTERN.search(name))
