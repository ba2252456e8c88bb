from typing import Any

from django.urls import path

from lintel.calls.consumers import IntercomConsumer

websocket_urlpatterns: list[Any] = [
    path("ws/intercom", IntercomConsumer.as_asgi()),  # type: ignore[arg-type]
]
