from unittest.mock import patch

from django.test import Client

BROWSER_HEADERS = {"Accept": "text/html"}


def test_form_without_csrf_cookie_explains_next_step():
    response = Client(enforce_csrf_checks=True).post("/residents/sign-in/")

    assert "Go back, reload the page and try again." in response.text


def test_unknown_portal_path_links_to_portal(client):
    response = client.get("/residents/units/1204/", headers=BROWSER_HEADERS)

    assert 'href="/residents/"' in response.text


def test_other_unknown_path_links_to_root(client):
    assert 'href="/"' in client.get("/admin/", headers=BROWSER_HEADERS).text


def test_server_error_page_uses_browser_language(resident_client):
    resident_client.raise_request_exception = False
    headers = {**BROWSER_HEADERS, "Accept-Language": "es"}

    with patch("lintel.portal.views.base.list_residents", side_effect=RuntimeError):
        response = resident_client.get("/residents/", headers=headers)

    assert "Algo salió mal" in response.text
