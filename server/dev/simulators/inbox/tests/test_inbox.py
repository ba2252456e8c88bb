import pytest
from aiohttp import test_utils

from dev.simulators.inbox.app import create_app
from lintel.core.mail_rendering import render_mail
from lintel.core.tests.factories import PendingMailFactory

ACTION_URL = "http://127.0.0.1:8000/residents/sign-in/a-b_c/"


@pytest.fixture
async def inbox_client(settings, tmp_path):
    """A client of an inbox that holds one message, to elena@example.com."""
    settings.EMAIL_BACKEND = "django.core.mail.backends.filebased.EmailBackend"
    settings.EMAIL_FILE_PATH = tmp_path
    context = {"visitor_name": "Mateo Díaz", "action_url": ACTION_URL}
    render_mail(PendingMailFactory.build(recipient="elena@example.com", context=context)).send()
    async with test_utils.TestClient(test_utils.TestServer(create_app())) as client:
        yield client


async def fetch_messages(client, recipient):
    return await (await client.get("/messages", params={"to": recipient})).json()


async def test_subject_is_decoded(inbox_client):
    [message] = await fetch_messages(inbox_client, "elena@example.com")

    assert message["subject"] == "Mateo Díaz has arrived"


async def test_links_are_extracted(inbox_client):
    [message] = await fetch_messages(inbox_client, "elena@example.com")

    assert message["links"] == [ACTION_URL]


async def test_mail_to_other_recipient_is_omitted(inbox_client):
    assert await fetch_messages(inbox_client, "hugo@example.com") == []


async def test_page_links_action_url(inbox_client):
    response = await inbox_client.get("/")

    assert f'<a href="{ACTION_URL}"' in await response.text()
