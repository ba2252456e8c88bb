import hashlib
import logging
from dataclasses import dataclass

from django.core.cache import cache
from redis import RedisError
from rest_framework.exceptions import Throttled

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` requests per key, in a window that starts with the key's first request.

    The counters are in Django's cache. While Redis is unreachable, every request is allowed.
    """

    name: str
    max_count: int
    window_seconds: int

    def allow_request(self, key: object) -> bool:
        """Count one request of `key`, such as a user id, and return whether it is in the limit."""
        key_digest = hashlib.sha256(str(key).encode()).hexdigest()
        try:
            return self.increment_counter(f"rate-limit:{self.name}:{key_digest}") <= self.max_count
        except RedisError as error:
            logger.warning("Rate limit %r is not enforced: %r", self.name, error)
            return True

    def check_request(self, key: object) -> None:
        """Count one request of `key`. Past the limit, raise Throttled (HTTP 429)."""
        if not self.allow_request(key):
            raise Throttled(wait=self.window_seconds)

    def increment_counter(self, cache_key: str) -> int:
        if cache.add(cache_key, 1, self.window_seconds):
            return 1
        try:
            request_count = cache.incr(cache_key)
        except ValueError:
            # The counter expired after add().
            return 1
        if request_count == 1:
            # The counter expired inside incr(), and Redis recreated it without a timeout.
            cache.touch(cache_key, self.window_seconds)
        return request_count
