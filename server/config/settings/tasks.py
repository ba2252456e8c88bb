from datetime import timedelta
from typing import Any

from celery.schedules import crontab

from config.settings.storage import REDIS_KEY_PREFIX, REDIS_URL

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": f"{REDIS_KEY_PREFIX}:"}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False


def build_interval_entry(task_name: str, interval: timedelta) -> dict[str, Any]:
    """Return a beat entry whose runs expire after `interval`, so an outage leaves no backlog."""
    return {
        "task": task_name,
        "schedule": interval,
        "options": {"expires": interval.total_seconds()},
    }


CELERY_BEAT_SCHEDULE = {
    "check-access-points": build_interval_entry(
        "lintel.access.tasks.check_access_points", timedelta(seconds=30)
    ),
    "complete-abandoned-attempts": build_interval_entry(
        "lintel.access.tasks.complete_abandoned_attempts", timedelta(seconds=30)
    ),
    "review-door-openings": build_interval_entry(
        "lintel.access.tasks.review_door_openings", timedelta(seconds=30)
    ),
    "delete-old-controller-events": build_interval_entry(
        "lintel.access.tasks.delete_old_controller_events", timedelta(hours=1)
    ),
    "check-intercoms": build_interval_entry(
        "lintel.calls.tasks.check_intercoms", timedelta(seconds=30)
    ),
    "check-cameras": build_interval_entry(
        "lintel.cameras.tasks.check_cameras", timedelta(seconds=30)
    ),
    "expire-calls": build_interval_entry("lintel.calls.tasks.expire_calls", timedelta(seconds=5)),
    "raise-overstay-alerts": build_interval_entry(
        "lintel.visits.tasks.raise_overstay_alerts", timedelta(minutes=1)
    ),
    "enqueue-entry-mail": build_interval_entry(
        "lintel.visits.tasks.enqueue_entry_mail", timedelta(seconds=3)
    ),
    "send-pending-mail": build_interval_entry(
        "lintel.core.tasks.send_pending_mail", timedelta(seconds=3)
    ),
    "send-package-reminders": build_interval_entry(
        "lintel.packages.tasks.send_package_reminders", timedelta(hours=1)
    ),
    "record-worker-heartbeat": build_interval_entry(
        "lintel.core.tasks.record_worker_heartbeat", timedelta(seconds=5)
    ),
    "apply-retention": {
        "task": "lintel.console.tasks.apply_retention",
        "schedule": crontab(hour=3, minute=30),
    },
}
