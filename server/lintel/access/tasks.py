from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from lintel.access.models import ControllerEvent
from lintel.access.services import door_contacts, health, opening

CONTROLLER_EVENT_RETENTION = timedelta(days=30)


@shared_task
def check_access_points() -> None:
    health.check_access_points()


@shared_task
def review_door_openings() -> None:
    door_contacts.review_door_openings()


@shared_task
def complete_abandoned_attempts() -> None:
    opening.complete_abandoned_attempts()


@shared_task
def delete_old_controller_events() -> None:
    cutoff = timezone.now() - CONTROLLER_EVENT_RETENTION
    ControllerEvent.objects.filter(received_at__lt=cutoff).delete()
