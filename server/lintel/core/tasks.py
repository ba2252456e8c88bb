from celery import shared_task

from lintel.core import readiness
from lintel.core.mail import BATCH_SIZE, delete_expired_mail, send_due_mail
from lintel.core.task_queue import enqueue_task


@shared_task
def send_pending_mail() -> None:
    delete_expired_mail()
    if send_due_mail() == BATCH_SIZE:
        # A loop would hold this worker process, and delay device checks, until the outbox is empty.
        enqueue_task(send_pending_mail)


@shared_task
def record_worker_heartbeat() -> None:
    readiness.record_worker_heartbeat()
