from collections.abc import Callable
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from lintel.access.models import AccessEvent
from lintel.sites.viewsets import REJECTED_WRITE_ERRORS, SiteScopedViewSet
from lintel.visits.filters import VisitFilter
from lintel.visits.models import ParkingSpace, Visit
from lintel.visits.queries import select_visits
from lintel.visits.serializers import (
    MovementSerializer,
    NewVisitSerializer,
    ParkingSpaceSerializer,
    VisitConflictSerializer,
    VisitFieldsSerializer,
    VisitSerializer,
)
from lintel.visits.services import movements, registration
from lintel.visits.services.movements import Movement

WRITE_RESPONSES = {200: VisitSerializer, 409: VisitConflictSerializer}


class VisitViewSet(SiteScopedViewSet[Visit]):
    queryset = select_visits()
    serializer_class = VisitSerializer
    filterset_class = VisitFilter
    ordering = ("-current_until", "-id")

    @extend_schema(
        operation_id="createVisit",
        request=NewVisitSerializer,
        responses={201: VisitSerializer, **WRITE_RESPONSES},
    )
    def create(self, request: Request) -> Response:
        return self.create_idempotently(self.create_visit)

    def create_visit(self) -> Visit:
        values = self.validate_request(NewVisitSerializer)
        accepted_parking_issue = values.pop("accepted_parking_issue", None)
        created_by = values.pop("recorded_by")
        visit = Visit(site=self.site, created_by=created_by, sent_by=self.user, **values)
        return registration.create_visit(visit, accepted_parking_issue=accepted_parking_issue)

    @extend_schema(
        operation_id="updateVisit", request=VisitFieldsSerializer, responses=WRITE_RESPONSES
    )
    def partial_update(self, request: Request, pk: UUID) -> Response:
        changes = self.validate_request(VisitFieldsSerializer, partial=True)
        accepted_parking_issue = changes.pop("accepted_parking_issue", None)
        visit = registration.update_visit(
            pk, changes, site=self.site, accepted_parking_issue=accepted_parking_issue
        )
        return self.build_response(visit)

    @extend_schema(operation_id="cancelVisit")
    def destroy(self, request: Request, pk: UUID) -> Response:
        registration.cancel_visit(pk, site=self.site)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="retryVisitParking", request=None, responses=WRITE_RESPONSES)
    @action(detail=True, methods=["post"], url_path="retry-parking")
    def retry_parking(self, request: Request, pk: UUID) -> Response:
        return self.build_response(registration.retry_parking(pk, site=self.site))

    @extend_schema(
        operation_id="markVisitEntry", request=MovementSerializer, responses=WRITE_RESPONSES
    )
    @action(detail=True, methods=["post"], url_path="entry")
    def mark_entry(self, request: Request, pk: UUID) -> Response:
        return self.apply_movement(pk, movements.mark_entry)

    @extend_schema(
        operation_id="markVisitExit", request=MovementSerializer, responses=WRITE_RESPONSES
    )
    @action(detail=True, methods=["post"], url_path="exit")
    def mark_exit(self, request: Request, pk: UUID) -> Response:
        return self.apply_movement(pk, movements.mark_exit)

    def apply_movement(
        self, visit_id: UUID, mark_movement: Callable[[UUID, Movement], Visit]
    ) -> Response:
        try:
            movement = Movement(sent_by=self.user, **self.validate_request(MovementSerializer))
            return self.build_response(mark_movement(visit_id, movement))
        except REJECTED_WRITE_ERRORS:
            if self.find_repeated_row(AccessEvent, "event_id") is None:
                raise
            return self.build_response(self.get_object())


class ParkingSpaceViewSet(SiteScopedViewSet[ParkingSpace]):
    queryset = ParkingSpace.objects.all()
    serializer_class = ParkingSpaceSerializer
    ordering = ("label",)
