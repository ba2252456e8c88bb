from celery import shared_task

from lintel.visits.services import overstay


@shared_task
def raise_overstay_alerts() -> None:
    overstay.raise_overstay_alerts()
