import logging
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from lintel.alerts.models import Incident
from lintel.alerts.services import attach_snapshot
from lintel.cameras.checks import MAX_PARALLEL_CHECKS, check_connections
from lintel.cameras.failures import CameraError
from lintel.cameras.queries import select_connectable_cameras
from lintel.cameras.relay import reconcile_relay_paths

logger = logging.getLogger(__name__)

# The interval of check_cameras, so that a slow worker builds no backlog.
CHECK_EXPIRY_SECONDS = 30
SNAPSHOT_SIZE = (1920, 1920)
# A later frame would be mistaken for a picture of the incident.
MAX_SNAPSHOT_DELAY = timedelta(minutes=1)


@shared_task
def check_cameras() -> None:
    """Reconcile the relay's paths and enqueue a connection check of every camera."""
    reconcile_relay_paths()
    stored_ids = select_connectable_cameras().values_list("id", flat=True)
    camera_ids = [str(camera_id) for camera_id in stored_ids]
    for start_index in range(0, len(camera_ids), MAX_PARALLEL_CHECKS):
        batch = camera_ids[start_index : start_index + MAX_PARALLEL_CHECKS]
        check_camera_batch.apply_async((batch,), expires=CHECK_EXPIRY_SECONDS)


@shared_task
def check_camera_batch(camera_ids: list[str]) -> None:
    check_connections(list(select_connectable_cameras().filter(id__in=camera_ids)))


@shared_task
def apply_camera_change(camera_id: str) -> None:
    reconcile_relay_paths()
    check_camera_batch([camera_id])


@shared_task
def store_incident_snapshot(incident_id: str) -> None:
    """Attach the current frame of the incident's camera, unless it has a snapshot."""
    # Imported here so that web processes, which rarely decode video, do not load FFmpeg.
    from lintel.cameras.capture.decoding import capture_frame

    incident = Incident.objects.get(id=incident_id)
    is_late = timezone.now() - incident.at > MAX_SNAPSHOT_DELAY
    if incident.camera_id is None or incident.snapshot or is_late:
        return
    cameras = select_connectable_cameras()
    camera = cameras.filter(id=incident.camera_id, site_id=incident.site_id).first()
    if camera is None:
        return
    try:
        frame = capture_frame(camera, max_size=SNAPSHOT_SIZE)
    except CameraError as error:
        logger.warning("No snapshot for incident %s: %s.", incident.id, error.failure.value)
        return
    attach_snapshot(incident.id, frame.jpeg_bytes)
