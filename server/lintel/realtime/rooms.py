from uuid import UUID

from django.conf import settings


def get_redis_channel() -> str:
    return f"{settings.REDIS_KEY_PREFIX}:socketio"


def get_site_room(site_id: UUID) -> str:
    return f"site:{site_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"
