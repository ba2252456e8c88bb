from django.core.files.uploadedfile import SimpleUploadedFile

from lintel.accounts.tests.factories import StaffUserFactory
from lintel.console.tests.pages import create_console_client, list_messages
from lintel.units.models import Resident, Unit

IMPORT_URL = "/console/units/unit/import/"
ROSTER = b"Unit,Name,Pet\n0101,Asha Nair,Cat\n"


def upload_roster(client, content=ROSTER, file_name="roster.csv"):
    return client.post(IMPORT_URL, {"file": SimpleUploadedFile(file_name, content)})


def confirm_preview(client, preview_response):
    return client.post(IMPORT_URL, {"preview_id": preview_response.context["preview_id"]})


def test_preview_stores_nothing(console_client):
    upload_roster(console_client)

    assert Unit.objects.count() == 0


def test_preview_lists_rows(console_client):
    rows = upload_roster(console_client).context["entry_table"]["rows"]

    assert rows == [(2, "0101", "Asha Nair", "", "", "New")]


def test_preview_names_ignored_columns(console_client):
    assert "<strong>Pet</strong>" in upload_roster(console_client).text


def test_preview_escapes_markup(console_client):
    assert "&lt;b&gt;Asha" in upload_roster(console_client, b"Unit,Name\n1,<b>Asha\n").text


def test_confirmation_stores_rows(site, console_client):
    confirm_preview(console_client, upload_roster(console_client))

    assert Resident.objects.get(site=site, unit__label="0101").name == "Asha Nair"


def test_superseded_preview_is_rejected(console_client):
    first_preview = upload_roster(console_client)
    upload_roster(console_client, b"Unit\n202\n")

    response = confirm_preview(console_client, first_preview)

    assert list_messages(response) == ["That preview has expired. Choose the file again."]


def test_preview_of_other_site_cannot_be_confirmed(console_client):
    other_client = create_console_client(StaffUserFactory(role="admin"))

    confirm_preview(other_client, upload_roster(console_client))

    assert Unit.objects.count() == 0


def test_invalid_cell_is_reported_by_row_and_column(console_client):
    response = upload_roster(console_client, b"Unit,Name,E-mail\n1,Asha,\n2,Jonas,jonas@\n")

    assert response.context["error_table"]["rows"] == [
        (3, "E-mail", "“jonas@”: Enter a valid email address.")
    ]


def test_legacy_workbook_is_rejected(console_client):
    response = upload_roster(console_client, file_name="roster.xls")

    assert "Save it as CSV UTF-8 or XLSX." in response.text


def test_file_over_five_megabytes_is_rejected(console_client):
    response = upload_roster(console_client, b"x" * (5 * 1024 * 1024 + 1))

    assert "The file is larger than 5 MB." in response.text


def test_filled_template_imports_every_column(console_client):
    template = console_client.get(f"{IMPORT_URL}?template").content

    response = upload_roster(console_client, template + b"7B,Asha,asha@example.com,555\r\n")

    assert response.context["entry_table"]["rows"] == [
        (2, "7B", "Asha", "asha@example.com", "555", "New")
    ]
