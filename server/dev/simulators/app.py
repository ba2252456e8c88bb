from aiohttp import web

from dev.simulators import site_fixtures
from dev.simulators.cameras import app as cameras
from dev.simulators.controllers import app as controllers
from dev.simulators.inbox import app as inbox
from dev.simulators.intercoms import app as intercoms


def create_app() -> web.Application:
    app = web.Application()
    app.router.add_get("/", redirect_to_first_page)
    app.router.add_post("/sites", site_fixtures.handle_create_site)
    app.add_subapp("/controllers", controllers.create_app())
    app.add_subapp("/cameras", cameras.create_app())
    app.add_subapp("/intercoms", intercoms.create_app())
    app.add_subapp("/inbox", inbox.create_app())
    return app


async def redirect_to_first_page(request: web.Request) -> web.Response:
    raise web.HTTPFound("/controllers/")
