from uuid import UUID, uuid4

from celery import shared_task
from django.utils import timezone

from lintel.calls.models import RING_TIMEOUT, Intercom
from lintel.calls.payloads import TestRingSerializer
from lintel.calls.services import expiry, intercoms
from lintel.core.serializers import serialize_row
from lintel.realtime.publishing import publish_to_room
from lintel.realtime.rooms import get_session_room


@shared_task
def expire_calls() -> None:
    expiry.expire_calls()


@shared_task
def check_intercoms() -> None:
    for intercom_id in Intercom.objects.filter(active=True).values_list("id", flat=True):
        intercoms.update_health(intercom_id)


@shared_task
def send_test_ring(session_id: UUID) -> None:
    test_ring = {"id": uuid4(), "expires_at": timezone.now() + RING_TIMEOUT}
    payload = serialize_row(TestRingSerializer, test_ring)
    publish_to_room(get_session_room(session_id), "test_ring", payload)
