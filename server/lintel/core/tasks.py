from celery import shared_task

from lintel.core import readiness
from lintel.core.mail import delete_expired_mail, send_due_mail


@shared_task
def send_pending_mail() -> None:
    delete_expired_mail()
    send_due_mail()


@shared_task
def record_worker_heartbeat() -> None:
    readiness.record_worker_heartbeat()
