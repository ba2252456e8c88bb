"""Turns the bytes of a CSV or XLSX file into rows of text."""

import csv
import io
import re
import unicodedata
import zipfile
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any

import charset_normalizer
import clevercsv
import openpyxl
from django.utils.translation import gettext as _

from lintel.units.roster.errors import RosterFileError

MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 100
# Counts empty rows too, which a workbook stores at no cost in size.
MAX_ROW_NUMBER = 100_000
MAX_SHEET_COUNT = 20
MAX_UNZIPPED_MEGABYTES = 20
SNIFF_LENGTH = 8192


@dataclass(frozen=True)
class Table:
    # The rows that hold a letter or digit, by their 1-based number in the spreadsheet.
    rows: dict[int, list[str]]
    encoding: str = "utf_8"


def read_tables(content: bytes) -> list[Table]:
    """Return the table of a CSV file, or one table per visible sheet of a workbook."""
    if zipfile.is_zipfile(io.BytesIO(content)):
        return read_workbook(io.BytesIO(content))
    return [read_csv(content)]


def build_unreadable_error() -> RosterFileError:
    return RosterFileError(_("This file cannot be read. Save it as CSV UTF-8 or XLSX."))


def read_csv(content: bytes) -> Table:
    match = charset_normalizer.from_bytes(
        content, cp_isolation=["utf_8", "utf_16", "cp1252"]
    ).best()
    if match is None:
        raise build_unreadable_error()
    text = str(match)
    lines = io.StringIO(text, newline="")
    reader = csv.reader(lines, delimiter=detect_delimiter(text), skipinitialspace=True, strict=True)
    try:
        return Table(collect_rows(reader), match.encoding)
    except csv.Error as error:
        message = _("A quotation mark is misplaced or not closed, at or before line %(line)s.")
        raise RosterFileError(message % {"line": reader.line_num}) from error


def detect_delimiter(text: str) -> str:
    try:
        dialect = clevercsv.Sniffer().sniff(text[:SNIFF_LENGTH], list(",;\t|"))
    except clevercsv.Error as error:
        raise build_unreadable_error() from error
    if dialect is None:
        raise build_unreadable_error()
    # A file with one column has no delimiter.
    return dialect.delimiter or ","


def read_workbook(file: io.BytesIO) -> list[Table]:
    try:
        check_unzipped_size(file)
        workbook = openpyxl.load_workbook(file, read_only=True, data_only=True)
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        if len(sheets) > MAX_SHEET_COUNT:
            message = _("The workbook has more than %(limit)s sheets. Copy the list to a new one.")
            raise RosterFileError(message % {"limit": MAX_SHEET_COUNT})
        return [read_sheet(sheet) for sheet in sheets]
    except RosterFileError:
        raise
    except Exception as error:
        # openpyxl has no base exception: a damaged workbook raises zip, XML, key or type errors.
        raise build_unreadable_error() from error


def check_unzipped_size(file: io.BytesIO) -> None:
    byte_count = sum(entry.file_size for entry in zipfile.ZipFile(file).infolist())
    if byte_count > MAX_UNZIPPED_MEGABYTES * 1024 * 1024:
        message = _("The workbook holds more than %(limit)s MB of data. Save the list as CSV.")
        raise RosterFileError(message % {"limit": MAX_UNZIPPED_MEGABYTES})


def read_sheet(sheet: Any) -> Table:
    # The declared dimensions can be wrong, or span millions of empty cells.
    sheet.reset_dimensions()
    cell_rows = sheet.iter_rows(max_col=MAX_COLUMN_COUNT)
    return Table(collect_rows([format_cell(cell) for cell in cells] for cells in cell_rows))


def format_cell(cell: Any) -> str:
    """Return the text that a spreadsheet shows: 101 with the format 0000 is "0101"."""
    value = cell.value
    if value is None:
        return ""
    if cell.data_type == "n" and value == int(value):
        digit_count = len(cell.number_format) if re.fullmatch("0+", cell.number_format) else 0
        return str(int(value)).zfill(digit_count)
    return str(value)


def collect_rows(raw_rows: Iterable[list[str]]) -> dict[int, list[str]]:
    rows = {}
    for row_number, cells in enumerate(raw_rows, start=1):
        if re.search(r"[^\W_]", "".join(cells)):
            rows[row_number] = [cell and normalize_text(cell) for cell in cells[:MAX_COLUMN_COUNT]]
        if len(rows) > MAX_ROW_COUNT or row_number > MAX_ROW_NUMBER:
            message = _("The list has more than %(limit)s rows. Split it into several files.")
            raise RosterFileError(message % {"limit": MAX_ROW_COUNT})
    return rows


def normalize_text(text: str) -> str:
    """Compose accents, drop zero-width spaces and direction marks, and collapse whitespace."""
    visible_text = re.sub("[\u200b\u200e\u200f\u202a-\u202e\ufeff]", "", text)
    return " ".join(unicodedata.normalize("NFC", visible_text).split())
