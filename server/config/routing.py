import socketio
from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import re_path

from lintel.calls.routing import websocket_urlpatterns
from lintel.calls.sockets import CallNamespace
from lintel.realtime.server import socket_server

socket_server.register_namespace(CallNamespace())
socket_route = re_path(r"^socket\.io/", socketio.ASGIApp(socket_server))
django_route = re_path(r"", get_asgi_application())  # type: ignore[arg-type]

application = ProtocolTypeRouter(
    {
        "http": URLRouter([socket_route, django_route]),  # type: ignore[list-item]
        "websocket": URLRouter([socket_route, *websocket_urlpatterns]),
    }
)
