from typing import Any

from aiohttp import web
from django.template.loader import render_to_string


def render_page(template_name: str, context: dict[str, Any]) -> web.Response:
    """Render a template that extends simulators/base.html. `context` must hold loaded rows."""
    return web.Response(text=render_to_string(template_name, context), content_type="text/html")
