"""Shows the mail that Django's file backend wrote to EMAIL_FILE_PATH."""

import asyncio

from aiohttp import web
from django.conf import settings

from dev.simulators.inbox.messages import read_messages
from dev.simulators.pages import render_page


def create_app() -> web.Application:
    app = web.Application()
    app.router.add_get("/", render_inbox)
    app.router.add_get("/messages", list_messages)
    return app


async def render_inbox(request: web.Request) -> web.Response:
    recipient = request.query.get("to", "")
    context = {
        "inbox_messages": await asyncio.to_thread(read_messages, recipient),
        "recipient": recipient,
        "portal_url": f"{settings.PUBLIC_URL}/residents/",
    }
    return render_page("simulators/inbox.html", context)


async def list_messages(request: web.Request) -> web.Response:
    messages = await asyncio.to_thread(read_messages, request.query.get("to", ""))
    return web.json_response(
        [
            {"subject": message.subject, "text": message.text, "links": message.links}
            for message in messages
        ]
    )
