from aiohttp import web
from django.urls.converters import UUIDConverter

from dev.simulators.controllers import contract, control
from dev.simulators.controllers.state import STATES_BY_ID

CONTROLLER_PATH = "/{id:" + UUIDConverter.regex + "}"


def create_app() -> web.Application:
    app = web.Application()
    app[STATES_BY_ID] = {}
    app.router.add_get("/", control.handle_index)
    app.router.add_post("/", control.handle_create)
    app.router.add_get(CONTROLLER_PATH, control.handle_get_state)
    app.router.add_post(f"{CONTROLLER_PATH}/mode", control.handle_set_mode)
    app.router.add_post(f"{CONTROLLER_PATH}/events", control.handle_send_event)
    app.router.add_post(f"{CONTROLLER_PATH}/open", contract.handle_open)
    app.router.add_get(f"{CONTROLLER_PATH}/health", contract.handle_health)
    return app
