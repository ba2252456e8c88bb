import asyncio
import logging
from collections.abc import AsyncIterator
from typing import Any

import socketio
from redis import RedisError
from redis.asyncio import Redis

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 5
RETRY_INTERVAL_SECONDS = 1


class ResynchronizingRedisManager(socketio.AsyncRedisManager):
    """Disconnects this process's clients when its Redis subscription resumes after an outage.

    Redis does not store the events of that interval. A phone reloads its data when it reconnects.
    """

    def __init__(self, url: str, channel: str) -> None:
        super().__init__(url, channel=channel)
        self.first_attempt_finished = asyncio.Event()

    async def _listen(self) -> AsyncIterator[bytes]:
        while True:
            try:
                async for message in self.read_subscription():
                    if message["type"] == "message":
                        yield message["data"]
                    elif message["type"] == "subscribe" and self.first_attempt_finished.is_set():
                        await self.disconnect_clients()
                    self.first_attempt_finished.set()
            except RedisError as error:
                logger.warning("The Redis subscription failed: %r", error)
                self.first_attempt_finished.set()
                await asyncio.sleep(RETRY_INTERVAL_SECONDS)

    async def read_subscription(self) -> AsyncIterator[dict[str, Any]]:
        # A subscription is idle between events; a read timeout would drop it and lose events.
        client = Redis.from_url(
            self.redis_url,
            socket_connect_timeout=CONNECT_TIMEOUT_SECONDS,
            socket_timeout=None,
            socket_keepalive=True,
        )
        async with client, client.pubsub() as subscription:
            await subscription.subscribe(self.channel)
            async for message in subscription.listen():
                yield message

    async def disconnect_clients(self) -> None:
        for sid, _ in list(self.get_participants("/", None)):
            await self.server.disconnect(sid, ignore_queue=True)
