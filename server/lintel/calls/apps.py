from typing import Any

from django.apps import AppConfig
from django.conf import settings
from django.core import checks

from lintel.calls.payloads import IceServerSerializer


class CallsConfig(AppConfig):
    name = "lintel.calls"

    def ready(self) -> None:
        checks.register(check_ice_servers)


def check_ice_servers(**kwargs: Any) -> list[checks.CheckMessage]:
    serializer = IceServerSerializer(data=settings.ICE_SERVERS, many=True)
    if serializer.is_valid():
        return []
    return [checks.Error(f"ICE_SERVERS is invalid: {serializer.errors}", id="calls.E001")]
