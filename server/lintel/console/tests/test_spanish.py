from lintel.accounts.passwords import send_invitation
from lintel.accounts.tests.factories import StaffUserFactory
from lintel.accounts.tests.mailbox import receive_mail
from lintel.units.roster.parsing import parse_roster

SPANISH_HEADERS = {"Accept-Language": "es-CL"}


def test_console_follows_browser_language(console_client):
    assert "Visitas de hoy" in console_client.get("/console/", headers=SPANISH_HEADERS).text


def test_selected_language_overrides_browser_language(console_client):
    console_client.post("/console/language/", {"language": "en"})

    assert "Visits today" in console_client.get("/console/", headers=SPANISH_HEADERS).text


def test_invitation_uses_language_of_site(db):
    send_invitation(StaffUserFactory(site__language="es"))

    assert receive_mail()[0].subject == "Elige tu contraseña de Lintel"


def test_spanish_template_has_no_ignored_column(console_client):
    response = console_client.get("/console/units/unit/import/?template", headers=SPANISH_HEADERS)

    assert parse_roster(response.content + b"7B,,,\r\n").ignored_columns == []
