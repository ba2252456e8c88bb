import pytest

from lintel.units.roster.errors import RosterCellsError, RosterFileError
from lintel.units.roster.parsing import parse_roster

HEADER = "Unit,Name,Email,Phone\n"
ROW = "0101,José Muñoz,jose@example.com,+56 9 5550 1234\n"
CLEAN_TEXT = HEADER + ROW
EXPECTED_VALUES = [("0101", "José Muñoz", "jose@example.com", "+56 9 5550 1234")]


def parse_values(text, encoding="utf-8"):
    return [entry[1:] for entry in parse_roster(text.encode(encoding)).entries]


def get_cell_errors(text, encoding="utf-8"):
    with pytest.raises(RosterCellsError) as error:
        parse_values(text, encoding)
    return error.value.cell_errors


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_encoding_does_not_change_result(encoding):
    assert parse_values(CLEAN_TEXT, encoding) == EXPECTED_VALUES


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(CLEAN_TEXT.replace(",", ";"), id="semicolons"),
        pytest.param(CLEAN_TEXT.replace(",", "\t"), id="tabs"),
        pytest.param(CLEAN_TEXT.replace(",", " , "), id="padded cells"),
        pytest.param(CLEAN_TEXT.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(CLEAN_TEXT.replace("é", "e\u0301"), id="decomposed accent"),
        pytest.param(f"Residents by unit\n\n{CLEAN_TEXT}", id="title"),
        pytest.param(f"{HEADER}\n,,,\n{ROW}\n", id="empty rows"),
        pytest.param(f"{HEADER}----\n{ROW}", id="separator row"),
        pytest.param(CLEAN_TEXT + HEADER, id="repeated header"),
        pytest.param(CLEAN_TEXT + ROW, id="duplicate row"),
        pytest.param(f"{CLEAN_TEXT}Total,1,,\n", id="total row"),
        pytest.param(f"N° Depto,Nombre,Correo electrónico,Teléfono\n{ROW}", id="Spanish header"),
        pytest.param(f"APT #,full_name,E-Mail,phoneNumber\n{ROW}", id="header spelling"),
    ],
)
def test_layout_does_not_change_result(text):
    assert parse_values(text) == EXPECTED_VALUES


@pytest.mark.parametrize(
    "text",
    [
        "Last name,First name,Unit\nMuñoz Vera,José,7B\n",
        "Depto,Nombre,Apellido paterno,Apellido materno\n7B,José,Muñoz,Vera\n",
        "Unit,Full name,Last name\n7B,José Muñoz Vera,Muñoz\n",
        "Unit,Owner,Resident\n7B,Cedar Holdings,José Muñoz Vera\n",
    ],
)
def test_name_columns_give_full_name(text):
    assert parse_values(text) == [("7B", "José Muñoz Vera", "", "")]


def test_building_prefixes_unit():
    assert parse_values("Tower,Unit\nA,101\nB,101\n") == [
        ("A-101", "", "", ""),
        ("B-101", "", "", ""),
    ]


def test_single_column_lists_units():
    assert parse_values("Unit\n101\n") == [("101", "", "", "")]


def test_unit_can_start_with_number_sign():
    assert parse_values("Unit\n#12-04\n") == [("#12-04", "", "", "")]


def test_first_non_empty_phone_is_used():
    assert parse_values("Unit,Name,Phone,Mobile\n1,Asha,N/A,555\n") == [("1", "Asha", "", "555")]


@pytest.mark.parametrize(
    ("row", "expected_column", "expected_message"),
    [
        (",Asha,,", "Unit", "The unit is missing."),
        ("1,,asha@example.com,", "Name", "The name is missing"),
        ("1,Asha,asha@,", "Email", "Enter a valid email address."),
        ("1,Asha,,5.69555E+10", "Phone", "Digits were lost."),
        ("1,Asha,,#ERROR!", "Phone", "This is a formula error."),
        ("1,#¿NOMBRE?,,", "Name", "This is a formula error."),
        ("#REF!,Asha,,", "Unit", "This is a formula error."),
        ("1,Nair,Asha,asha@example.com,555", "Phone", "more cells than the header"),
        (f"{'9' * 41},Asha,,", "Unit", "at most 40 characters"),
        ("0101,José Muñoz,other@example.com,", "Email", "Row 2 has the same unit and name"),
    ],
)
def test_error_names_row_column_and_cause(row, expected_column, expected_message):
    [error] = get_cell_errors(CLEAN_TEXT + row)

    assert (error.row_number, error.column_name) == (3, expected_column)
    assert expected_message in error.message


def test_misread_mac_roman_name_is_rejected():
    [error] = get_cell_errors("Unit,Name\n1,Tomás Vera\n", "mac_roman")

    assert "Save the file as CSV UTF-8" in error.message


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        pytest.param(ROW, "No column is called Unit", id="no header"),
        pytest.param(f"{CLEAN_TEXT}1,A\0,,", "cannot be read", id="NUL character"),
        pytest.param(HEADER, "no rows below", id="no rows"),
        pytest.param("Unit,Apartment\n1,2\n", "mean the same", id="two unit columns"),
        pytest.param(f'{CLEAN_TEXT}1,"Asha,,\n{ROW}', "quotation mark", id="unclosed quote"),
        pytest.param(HEADER + "1,,,\n" * 20_001, "more than 20000 rows", id="too many rows"),
    ],
)
def test_unreadable_file_is_rejected_with_cause(text, expected_message):
    with pytest.raises(RosterFileError, match=expected_message):
        parse_values(text)
