import asyncio
from contextlib import suppress
from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, CommandError

from lintel.calls.sip.bridge import run_bridge


class Command(BaseCommand):
    help = "Connect the calls of SIP intercoms to phones through Janus. Run exactly one instance."

    def handle(self, *args: Any, **options: Any) -> None:
        if not settings.JANUS_API_SECRET:
            raise CommandError("Set the JANUS_API_SECRET environment variable.")
        with suppress(KeyboardInterrupt):
            asyncio.run(run_bridge())
