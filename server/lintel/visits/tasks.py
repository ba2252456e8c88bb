from celery import shared_task

from lintel.visits.services import entry_mail, overstay


@shared_task
def enqueue_entry_mail() -> None:
    entry_mail.enqueue_entry_mail()


@shared_task
def raise_overstay_alerts() -> None:
    overstay.raise_overstay_alerts()
