import socketio
from django.conf import settings

from lintel.realtime.limits import MAX_MESSAGE_LENGTH
from lintel.realtime.rooms import get_redis_channel
from lintel.realtime.subscription import ResynchronizingRedisManager

socket_server = socketio.AsyncServer(
    async_mode="asgi",
    # Handle each client's events in order. Other clients are still served concurrently.
    async_handlers=False,
    client_manager=ResynchronizingRedisManager(settings.REDIS_URL, channel=get_redis_channel()),
    # The handshake authenticates by token, not by cookie, so the origin grants nothing.
    cors_allowed_origins="*",
    max_http_buffer_size=MAX_MESSAGE_LENGTH,
    ping_interval=10,
    ping_timeout=10,
)
