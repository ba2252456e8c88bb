from unittest.mock import patch

import pytest
import redis
from django.core.cache import cache
from rest_framework.exceptions import Throttled

from lintel.core.rate_limits import RateLimit


@pytest.fixture
def exhausted_limit(clock):
    rate_limit = RateLimit("test", max_count=2, window_seconds=60)
    rate_limit.check_request("first-key")
    rate_limit.check_request("first-key")
    return rate_limit


def test_request_past_max_count_is_throttled(exhausted_limit):
    with pytest.raises(Throttled):
        exhausted_limit.check_request("first-key")


def test_keys_have_separate_counters(exhausted_limit):
    assert exhausted_limit.allow_request("second-key")


def test_counter_resets_after_window(exhausted_limit, clock):
    clock.shift(61)

    assert exhausted_limit.allow_request("first-key")


def test_redis_outage_allows_request(exhausted_limit):
    with patch.object(cache, "add", side_effect=redis.ConnectionError):
        assert exhausted_limit.allow_request("first-key")
