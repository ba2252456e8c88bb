"""Reports whether PostgreSQL, Redis and the Celery worker are available."""

import psycopg
from django.core.cache import cache
from django.db import connection
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe
from redis import RedisError

CONNECT_TIMEOUT_SECONDS = 2
HEARTBEAT_CACHE_KEY = "worker-heartbeat"
HEARTBEAT_TIMEOUT_SECONDS = 30


@require_safe
def get_readiness(request: HttpRequest) -> JsonResponse:
    availability = {"postgresql": is_database_available(), **check_redis_and_worker()}
    return JsonResponse(availability, status=200 if all(availability.values()) else 503)


def is_database_available() -> bool:
    # Bypasses the pool, which waits 30 seconds for PostgreSQL to come back.
    parameters = {**connection.get_connection_params(), "connect_timeout": CONNECT_TIMEOUT_SECONDS}
    try:
        psycopg.connect(**parameters).close()
    except psycopg.OperationalError:
        return False
    return True


def check_redis_and_worker() -> dict[str, bool]:
    try:
        return {"redis": True, "worker": cache.has_key(HEARTBEAT_CACHE_KEY)}
    except RedisError:
        return {"redis": False, "worker": False}


def record_worker_heartbeat() -> None:
    cache.set(HEARTBEAT_CACHE_KEY, True, HEARTBEAT_TIMEOUT_SECONDS)
