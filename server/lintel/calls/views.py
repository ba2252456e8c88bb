from typing import Any, cast
from uuid import UUID

from drf_spectacular.utils import extend_schema
from kombu.exceptions import OperationalError as BrokerError
from rest_framework import status
from rest_framework.decorators import action, api_view
from rest_framework.request import Request
from rest_framework.response import Response

from lintel.access.serializers import OpenCommandSerializer, OpenResultSerializer
from lintel.accounts.models import StaffSession
from lintel.calls.errors import TaskQueueUnavailableError
from lintel.calls.filters import CallLogFilter
from lintel.calls.models import CallLog, Intercom
from lintel.calls.serializers import CallLogSerializer, IntercomSerializer
from lintel.calls.services.doors import open_call_door
from lintel.calls.services.expiry import expire_calls
from lintel.calls.tasks import send_test_ring
from lintel.core.rate_limits import RateLimit
from lintel.core.serializers import serialize_row
from lintel.sites.viewsets import SiteScopedViewSet

TEST_RING_DELAY_SECONDS = 10
TEST_RING_EXPIRY_SECONDS = 40
TEST_RING_RATE_LIMIT = RateLimit("test-ring", max_count=5, window_seconds=60)


class IntercomViewSet(SiteScopedViewSet[Intercom]):
    queryset = Intercom.objects.filter(active=True)
    serializer_class = IntercomSerializer
    ordering = ("name", "id")


class CallLogViewSet(SiteScopedViewSet[CallLog]):
    # Loading sip_ha1 would decrypt it once per row.
    queryset = CallLog.objects.select_related("intercom", "answered_by").defer("intercom__sip_ha1")
    serializer_class = CallLogSerializer
    filterset_class = CallLogFilter
    ordering = ("-started_at", "-id")

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        # Keeps each state correct while no Celery worker runs.
        expire_calls(site=self.site)

    @extend_schema(
        operation_id="openCallDoor", request=OpenCommandSerializer, responses=OpenResultSerializer
    )
    @action(detail=True, methods=["post"], url_path="open-door")
    def open_door(self, request: Request, pk: UUID) -> Response:
        call = self.get_object()
        command = self.validate_request(OpenCommandSerializer)
        event = open_call_door(call, actor=self.user, **command)
        return Response(serialize_row(OpenResultSerializer, event))


@extend_schema(operation_id="requestTestRing", request=None, responses={202: None})
@api_view(["POST"])
def request_test_ring(request: Request) -> Response:
    """Emit `test_ring` to the sockets of the requesting session after ten seconds."""
    session = cast(StaffSession, request.auth)
    TEST_RING_RATE_LIMIT.check_request(session.user_id)
    try:
        send_test_ring.apply_async(
            (session.id,),
            countdown=TEST_RING_DELAY_SECONDS,
            expires=TEST_RING_EXPIRY_SECONDS,
            retry=False,
        )
    except BrokerError as error:
        raise TaskQueueUnavailableError from error
    return Response(status=status.HTTP_202_ACCEPTED)
