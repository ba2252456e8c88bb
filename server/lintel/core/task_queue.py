from typing import Any

from celery import Task
from django.conf import settings
from django.db import transaction


def enqueue_task(task: "Task[Any, Any]", *args: Any, countdown: float | None = None) -> None:
    """Send `task` to the broker after the current transaction commits.

    It is attempted once, within REDIS_TIMEOUT_OPTIONS, and a failure is only logged. Use it for
    work that may be lost or that a periodic task repeats.
    """

    def send_task() -> None:
        # By default, Celery and its transport each retry for seconds while the request waits.
        transport_options = {**settings.REDIS_TIMEOUT_OPTIONS, "max_retries": 0}
        with task.app.connection_for_write(transport_options=transport_options) as connection:
            task.app.send_task(
                task.name, args, countdown=countdown, connection=connection, retry=False
            )

    transaction.on_commit(send_task, robust=True)
