from collections.abc import Mapping
from typing import Any
from uuid import UUID

import orjson
import socketio
from django.conf import settings
from django.db import transaction

from lintel.core.renderers import encode_json
from lintel.realtime.rooms import get_redis_channel, get_site_room

publisher = socketio.RedisManager(
    settings.REDIS_URL,
    channel=get_redis_channel(),
    write_only=True,
    redis_options=settings.REDIS_TIMEOUT_OPTIONS,
)


def publish_event(site_id: UUID, event_name: str, payload: Mapping[str, Any]) -> None:
    """Send `payload` to every socket of the site after the current transaction commits."""
    publish_to_room(get_site_room(site_id), event_name, payload)


def publish_to_room(room: str, event_name: str, payload: Mapping[str, Any]) -> None:
    def emit_event() -> None:
        publisher.emit(event_name, render_payload(payload), room=room)

    # robust=True: a Redis outage must not fail a write that is already committed.
    transaction.on_commit(emit_event, robust=True)


def render_payload(payload: Mapping[str, Any]) -> Any:
    """Return `payload` as the HTTP API renders it: camelCase keys and JSON types only."""
    return orjson.loads(encode_json(payload))
