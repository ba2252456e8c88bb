import io
import zipfile
from datetime import date

import openpyxl
import pytest

from lintel.units.roster.errors import RosterCellsError, RosterFileError
from lintel.units.roster.parsing import parse_roster


@pytest.fixture
def workbook():
    workbook = openpyxl.Workbook()
    workbook.active.append(["Unit", "Name", "Phone"])
    workbook.active.append([101, "José Muñoz", 56955501234])
    return workbook


def parse_workbook(workbook):
    file = io.BytesIO()
    workbook.save(file)
    return parse_roster(file.getvalue()).entries


def build_archive(content):
    file = io.BytesIO()
    with zipfile.ZipFile(file, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("content.xml", content)
    return file.getvalue()


def test_numbers_are_read_as_text(workbook):
    assert parse_workbook(workbook) == [(2, "101", "José Muñoz", "", "56955501234")]


def test_number_format_keeps_leading_zero(workbook):
    workbook.active["A2"].number_format = "0000"

    assert parse_workbook(workbook)[0].label == "0101"


def test_cover_sheet_is_skipped(workbook):
    workbook.create_sheet("Cover", 0).append(["Alameda Towers"])

    assert parse_workbook(workbook)[0].label == "101"


def test_two_roster_sheets_are_rejected(workbook):
    workbook.copy_worksheet(workbook.active)

    with pytest.raises(RosterFileError, match="Several sheets"):
        parse_workbook(workbook)


def test_unit_converted_to_date_is_rejected(workbook):
    workbook.active["A2"] = date(2027, 2, 1)

    with pytest.raises(RosterCellsError) as error:
        parse_workbook(workbook)

    assert "This is a date." in error.value.cell_errors[0].message


def test_cell_in_last_row_of_sheet_is_rejected(workbook):
    workbook.active["XFD1048576"] = "x"

    with pytest.raises(RosterFileError, match="more than 20000 rows"):
        parse_workbook(workbook)


def test_archive_over_twenty_megabytes_is_rejected():
    with pytest.raises(RosterFileError, match="more than 20 MB"):
        parse_roster(build_archive(bytes(20 * 1024 * 1024 + 1)))


def test_archive_without_workbook_is_rejected():
    with pytest.raises(RosterFileError, match="cannot be read"):
        parse_roster(build_archive(b"<document/>"))
