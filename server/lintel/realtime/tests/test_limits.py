from unittest.mock import patch

import pytest
from rest_framework.exceptions import Throttled

from lintel.realtime.limits import MessageRateLimiter


@pytest.fixture
def monotonic():
    with patch("lintel.realtime.limits.time") as time:
        time.monotonic.return_value = 0
        yield time.monotonic


@pytest.fixture
def exhausted_limiter(monotonic):
    limiter = MessageRateLimiter()
    for _ in range(200):
        limiter.count_message()
    return limiter


def test_message_past_limit_is_throttled(exhausted_limiter, monotonic):
    monotonic.return_value = 9

    with pytest.raises(Throttled):
        exhausted_limiter.count_message()


def test_count_restarts_in_next_window(exhausted_limiter, monotonic):
    monotonic.return_value = 10

    exhausted_limiter.count_message()

    assert exhausted_limiter.message_count == 1
