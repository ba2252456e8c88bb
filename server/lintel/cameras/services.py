from collections.abc import Collection

from django.db import transaction

from lintel.cameras.checks import publish_camera
from lintel.cameras.models import Camera
from lintel.cameras.tasks import apply_camera_change
from lintel.core.task_queue import enqueue_task
from lintel.devices.locks import lock_edited_device

CONNECTION_FIELDS = frozenset({"source_url", "username", "password", "certificate"})


@transaction.atomic
def save_camera(camera: Camera, *, changed_fields: Collection[str] = ()) -> None:
    """Store and publish an administrator's edit, then update the relay and check the camera."""
    lock_edited_device(camera)
    if CONNECTION_FIELDS.intersection(changed_fields):
        camera.credentials_rejected = False
    camera.save()
    publish_camera(camera)
    enqueue_task(apply_camera_change, str(camera.id))
