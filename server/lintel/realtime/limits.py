"""Limits on the messages that one WebSocket connection may send."""

import time

from rest_framework.exceptions import Throttled

MAX_MESSAGE_LENGTH = 64 * 1024
MAX_MESSAGES_PER_WINDOW = 200
WINDOW_SECONDS = 10


class MessageRateLimiter:
    """Counts the messages of one connection in fixed windows of WINDOW_SECONDS."""

    def __init__(self) -> None:
        self.window_start = time.monotonic()
        self.message_count = 0

    def count_message(self) -> None:
        """Raise Throttled if the current window already holds MAX_MESSAGES_PER_WINDOW messages."""
        now = time.monotonic()
        if now - self.window_start >= WINDOW_SECONDS:
            self.window_start = now
            self.message_count = 0
        self.message_count += 1
        if self.message_count > MAX_MESSAGES_PER_WINDOW:
            raise Throttled(
                detail=f"Exceeded {MAX_MESSAGES_PER_WINDOW} messages in {WINDOW_SECONDS} seconds."
            )
