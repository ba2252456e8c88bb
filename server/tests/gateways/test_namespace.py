import socket

import pytest
import redis

from lintel.accounts.tests.factories import StaffUserFactory

pytestmark = [pytest.mark.gateway, pytest.mark.usefixtures("network_namespace")]


def test_namespace_has_only_its_own_interfaces():
    assert sorted(name for _, name in socket.if_nameindex()) == ["lan0", "lan0-peer", "lo"]


def test_server_in_namespace_reaches_database(server, connect_http):
    assert connect_http(server, StaffUserFactory()).get("/auth/profile").status_code == 200


def test_namespace_reaches_redis(settings):
    assert redis.from_url(settings.REDIS_URL).ping() is True
