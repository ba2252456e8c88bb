"""The connection check: one captured frame gives a camera's health and its thumbnail."""

import logging
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

from django.conf import settings
from django.core.files.base import ContentFile
from django.db import transaction
from django.utils import timezone

from lintel.cameras.failures import CameraError, CameraFailure
from lintel.cameras.frames import CapturedFrame
from lintel.cameras.models import Camera
from lintel.cameras.serializers import CameraSerializer
from lintel.core.serializers import serialize_row
from lintel.devices.health import Health, record_health
from lintel.realtime.publishing import publish_event

logger = logging.getLogger(__name__)

MAX_PARALLEL_CHECKS = 8
THUMBNAIL_SIZE = (640, 640)
THUMBNAIL_FIELDS = ["thumbnail", "thumbnail_at", "thumbnail_checksum"]
# Longer than an HLS segment, during which a live stream serves the same latest keyframe.
FROZEN_STREAM_DELAY = timedelta(seconds=20)


def check_connection(camera: Camera) -> CameraFailure | None:
    """Check the stored `camera`, record the result and return its failure, if any."""
    result = capture_thumbnail(camera)
    record_result(camera, result)
    return result if isinstance(result, CameraFailure) else None


def check_connections(cameras: Sequence[Camera]) -> None:
    """Check `cameras` in parallel, so that their timeouts overlap. Each has its `site` loaded."""
    with ThreadPoolExecutor(MAX_PARALLEL_CHECKS) as executor:
        for camera, result in zip(cameras, executor.map(capture_thumbnail, cameras), strict=True):
            record_result(camera, result)


def capture_thumbnail(camera: Camera) -> CapturedFrame | CameraFailure:
    # Imported here so that web processes, which rarely decode video, do not load FFmpeg.
    from lintel.cameras.capture.decoding import capture_frame

    if camera.is_relayed and not settings.MEDIAMTX_API_URL:
        return CameraFailure.RELAY_NOT_CONFIGURED
    try:
        frame = capture_frame(camera, max_size=THUMBNAIL_SIZE)
    except CameraError as error:
        return error.failure
    except Exception as error:
        # One camera must not stop the checks of its batch. The message can contain its URL.
        logger.error("Capture of camera %s raised %s.", camera.id, type(error))
        return CameraFailure.NO_VIDEO
    return CameraFailure.FROZEN if is_frozen(camera, frame) else frame


def is_repeated_frame(camera: Camera, frame: CapturedFrame) -> bool:
    return bool(frame.checksum) and frame.checksum == camera.thumbnail_checksum


def is_frozen(camera: Camera, frame: CapturedFrame) -> bool:
    if camera.thumbnail_at is None or not is_repeated_frame(camera, frame):
        return False
    return timezone.now() - camera.thumbnail_at >= FROZEN_STREAM_DELAY


def record_result(camera: Camera, result: CapturedFrame | CameraFailure) -> None:
    if isinstance(result, CameraFailure):
        record_failure(camera, result)
    else:
        record_frame(camera, result)


@transaction.atomic
def record_failure(camera: Camera, failure: CameraFailure) -> None:
    is_rejected = failure == CameraFailure.CREDENTIALS_REJECTED
    if record_health(camera, Health.CREDENTIALS_REJECTED if is_rejected else Health.OFFLINE):
        logger.warning("Camera %s is offline: %s.", camera.id, failure.value)
        publish_camera(camera)


@transaction.atomic
def record_frame(camera: Camera, frame: CapturedFrame) -> None:
    """Publish a recovery or a first thumbnail. Phones get later thumbnails when they refetch."""
    is_first_thumbnail = camera.thumbnail_at is None
    has_recovered = record_health(camera, Health.ONLINE)
    if not is_repeated_frame(camera, frame):
        store_thumbnail(camera, frame)
    if has_recovered or is_first_thumbnail:
        publish_camera(camera)


def store_thumbnail(camera: Camera, frame: CapturedFrame) -> None:
    """Replace the thumbnail, unless the camera was edited during the capture."""
    rows = Camera.objects.select_for_update(no_key=True)
    stored_camera = rows.filter(id=camera.id, updated_at=camera.updated_at).first()
    if stored_camera is None:
        return
    try:
        camera.thumbnail.save(f"{uuid4()}.jpg", ContentFile(frame.jpeg_bytes), save=False)
    except OSError:
        # The camera's health is still recorded.
        logger.exception("Could not store the thumbnail of camera %s.", camera.id)
        return
    camera.thumbnail_at = timezone.now()
    camera.thumbnail_checksum = frame.checksum
    camera.save(update_fields=THUMBNAIL_FIELDS)
    transaction.on_commit(lambda: stored_camera.thumbnail.delete(save=False), robust=True)


def publish_camera(camera: Camera) -> None:
    publish_event(camera.site_id, "camera_updated", serialize_row(CameraSerializer, camera))
