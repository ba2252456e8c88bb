"""The mode of each simulated camera, kept in a file so that it survives a restart."""

import time
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from django.conf import settings


class Mode(StrEnum):
    LIVE = "live"
    FROZEN = "frozen"
    OFFLINE = "offline"


def get_mode_path(camera_id: UUID) -> Path:
    return Path(settings.MEDIA_ROOT) / "simulated-cameras" / str(camera_id)


def get_mode(camera_id: UUID) -> Mode:
    path = get_mode_path(camera_id)
    return Mode(path.read_text()) if path.exists() else Mode.LIVE


def set_mode(camera_id: UUID, mode: Mode) -> None:
    path = get_mode_path(camera_id)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text(mode)


def get_stream_timestamp(camera_id: UUID) -> float:
    """Return the Unix time that the stream has reached, which stops when the camera freezes."""
    if get_mode(camera_id) == Mode.FROZEN:
        return get_mode_path(camera_id).stat().st_mtime
    return time.time()
