from collections.abc import Collection

from django.db import transaction

from lintel.cameras.checks import publish_camera
from lintel.cameras.models import Camera
from lintel.cameras.tasks import apply_camera_change
from lintel.core.task_queue import enqueue_task

CONNECTION_FIELDS = frozenset({"source_url", "username", "password", "certificate"})
UPDATED_FIELDS = CONNECTION_FIELDS | {"name", "active", "credentials_rejected", "updated_at"}


@transaction.atomic
def save_camera(camera: Camera, *, changed_fields: Collection[str] = ()) -> None:
    """Store and publish an administrator's edit, then update the relay and check the camera."""
    if camera._state.adding:
        camera.save()
    else:
        if CONNECTION_FIELDS.intersection(changed_fields):
            camera.credentials_rejected = False
        # A full save could restore the name of a thumbnail that a concurrent check has deleted.
        camera.save(update_fields=UPDATED_FIELDS)
    publish_camera(camera)
    enqueue_task(apply_camera_change, str(camera.id))
