"""Reads a roster file into validated entries, without database access."""

import re
from dataclasses import dataclass

from django.utils.translation import gettext as _

from lintel.core.search import split_search_words
from lintel.units.roster.columns import Header, check_duplicate_columns, find_header
from lintel.units.roster.errors import CellError, RosterCellsError, RosterFileError
from lintel.units.roster.rows import RosterEntry, parse_row
from lintel.units.roster.tables import Table, read_tables

TOTAL_ROW_PATTERN = re.compile(r"(grand |sub)?total(s|es| general)?[\s:\d]*", re.IGNORECASE)

ResidentKey = tuple[str, ...]


@dataclass(frozen=True)
class Roster:
    entries: list[RosterEntry]
    unit_column_name: str
    ignored_columns: list[str]


def parse_roster(content: bytes) -> Roster:
    """Return the roster in `content`. Raises RosterFileError or RosterCellsError."""
    table, header = select_table(read_tables(content))
    check_duplicate_columns(header)
    entries = parse_entries(table, header)
    if not entries:
        raise RosterFileError(_("There are no rows below the column names."))
    unit_column_name = header.cells[header.indexes_by_field["unit"][0]]
    return Roster(entries, unit_column_name, header.get_ignored_columns())


def select_table(tables: list[Table]) -> tuple[Table, Header]:
    candidates = [(table, header) for table in tables if (header := find_header(table.rows))]
    if not candidates:
        raise RosterFileError(
            _("No column is called Unit. Start the list with the row: Unit, Name, Email, Phone.")
        )
    if len(candidates) > 1:
        raise RosterFileError(_("Several sheets have a Unit column. Import one sheet at a time."))
    return candidates[0]


def parse_entries(table: Table, header: Header) -> list[RosterEntry]:
    entries: dict[ResidentKey, RosterEntry] = {}
    errors = []
    for row_number, row in table.rows.items():
        if row_number <= header.row_number or not is_data_row(row, header):
            continue
        try:
            entry = parse_row(row_number, row, header, table.encoding)
            first_entry = entries.setdefault(build_resident_key(entry.label, entry.name), entry)
            check_duplicate(entry, first_entry, header)
        except RosterCellsError as error:
            errors.extend(error.cell_errors)
    if errors:
        raise RosterCellsError(errors)
    return list(entries.values())


def is_data_row(row: list[str], header: Header) -> bool:
    """Return False for a total, and for the header that a report repeats on each page."""
    first_value = next((cell for cell in row if cell), "")
    return row != header.cells and not TOTAL_ROW_PATTERN.fullmatch(first_value)


def build_resident_key(label: str, name: str) -> ResidentKey:
    """Identify a resident by unit and name, ignoring case, accents and word order."""
    return (label.casefold(), *sorted(split_search_words(name)))


def check_duplicate(entry: RosterEntry, first_entry: RosterEntry, header: Header) -> None:
    first_row_number = first_entry.row_number
    for field in ("email", "phone"):
        if getattr(entry, field) != getattr(first_entry, field):
            message = _("Row %(row)s has the same unit and name with other details. Keep one.")
            column_name = header.read_cell(field, []).column_name
            error = CellError(entry.row_number, column_name, message % {"row": first_row_number})
            raise RosterCellsError([error])
