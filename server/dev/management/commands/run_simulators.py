from typing import Any

from aiohttp import web
from django.conf import settings
from django.core.management import BaseCommand

from dev.simulators.app import create_app


class Command(BaseCommand):
    help = "Serve the device simulators and their control page on SIMULATOR_PORT."

    def handle(self, *args: Any, **options: Any) -> None:
        web.run_app(
            create_app(), host="127.0.0.1", port=settings.SIMULATOR_PORT, shutdown_timeout=1
        )
