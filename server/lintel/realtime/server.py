import socketio
from django.conf import settings

from lintel.realtime.limits import MAX_MESSAGE_LENGTH
from lintel.realtime.rooms import get_redis_channel

socket_server = socketio.AsyncServer(
    async_mode="asgi",
    # Handle each client's events in order. Other clients are still served concurrently.
    async_handlers=False,
    client_manager=socketio.AsyncRedisManager(
        settings.REDIS_URL,
        channel=get_redis_channel(),
        # A subscription is idle between events; a read timeout would drop it and lose events.
        redis_options={"socket_timeout": None, "socket_keepalive": True},
    ),
    # The handshake authenticates by token, not by cookie, so the origin grants nothing.
    cors_allowed_origins="*",
    max_http_buffer_size=MAX_MESSAGE_LENGTH,
    ping_interval=10,
    ping_timeout=10,
)
