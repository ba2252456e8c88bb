import asyncio
import logging
from collections.abc import AsyncIterator
from typing import Any

import socketio
from redis import RedisError
from redis.asyncio import Redis

logger = logging.getLogger(__name__)

RETRY_INTERVAL_SECONDS = 1


class ResynchronizingRedisManager(socketio.AsyncRedisManager):
    """Disconnects this process's clients when its Redis subscription resumes after an outage.

    Redis does not store the events of that interval. A phone reloads its data when it reconnects.
    """

    async def _listen(self) -> AsyncIterator[bytes]:
        is_first_attempt = True
        while True:
            try:
                async for message in self.read_subscription():
                    if message["type"] == "message":
                        yield message["data"]
                    elif message["type"] == "subscribe" and not is_first_attempt:
                        await self.disconnect_clients()
                    is_first_attempt = False
            except RedisError as error:
                logger.warning("The Redis subscription failed: %r", error)
                is_first_attempt = False
                await asyncio.sleep(RETRY_INTERVAL_SECONDS)

    async def read_subscription(self) -> AsyncIterator[dict[str, Any]]:
        # A subscription is idle between events; a read timeout would drop it and lose events.
        client = Redis.from_url(self.redis_url, socket_timeout=None, socket_keepalive=True)
        async with client, client.pubsub() as subscription:
            await subscription.subscribe(self.channel)
            async for message in subscription.listen():
                yield message

    async def disconnect_clients(self) -> None:
        for sid, _ in list(self.get_participants("/", None)):
            await self.server.disconnect(sid, ignore_queue=True)
