from celery import shared_task

from lintel.core.mail import delete_expired_mail, send_due_mail


@shared_task
def send_pending_mail() -> None:
    delete_expired_mail()
    send_due_mail()
