from collections.abc import Callable
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from lintel.access.models import AccessEvent
from lintel.core.serializers import serialize_row, validate_body
from lintel.sites.viewsets import REJECTED_WRITE_ERRORS, SiteScopedViewSet
from lintel.visits.filters import RecurringAuthorizationFilter, VisitFilter
from lintel.visits.models import ParkingSpace, RecurringAuthorization, Visit
from lintel.visits.queries import select_visits
from lintel.visits.serializers import (
    EntrySerializer,
    MovementSerializer,
    NewVisitSerializer,
    ParkingSpaceSerializer,
    RecurringAuthorizationSerializer,
    VisitConflictSerializer,
    VisitFieldsSerializer,
    VisitorSuggestionListSerializer,
    VisitorSuggestionQuerySerializer,
    VisitSerializer,
)
from lintel.visits.services import movements, registration
from lintel.visits.services.deny_list import DenyListOverride
from lintel.visits.services.movements import Movement
from lintel.visits.suggestions import suggest_visitors

WRITE_RESPONSES = {200: VisitSerializer, 409: VisitConflictSerializer}


class VisitViewSet(SiteScopedViewSet[Visit]):
    queryset = select_visits()
    serializer_class = VisitSerializer
    filterset_class = VisitFilter
    ordering = ("-current_until", "-id")

    @extend_schema(
        operation_id="listVisitorSuggestions",
        description="The latest visit of each of at most eight earlier visitors.",
        parameters=[VisitorSuggestionQuerySerializer],
        filters=False,
        responses=VisitorSuggestionListSerializer,
    )
    @action(detail=False, url_path="suggestions", url_name="suggestions")
    def list_suggestions(self, request: Request) -> Response:
        search = validate_body(VisitorSuggestionQuerySerializer, request.query_params)["search"]
        page = {"results": suggest_visitors(self.site, search), "next": None}
        return Response(serialize_row(VisitorSuggestionListSerializer, page))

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
        deny_list_override = self.pop_deny_list_override(values)
        created_by = values.pop("recorded_by")
        visit = Visit(site=self.site, created_by=created_by, sent_by=self.user, **values)
        return registration.create_visit(
            visit,
            accepted_parking_issue=accepted_parking_issue,
            deny_list_override=deny_list_override,
        )

    @extend_schema(
        operation_id="updateVisit", request=VisitFieldsSerializer, responses=WRITE_RESPONSES
    )
    def partial_update(self, request: Request, pk: UUID) -> Response:
        changes = self.validate_request(VisitFieldsSerializer, partial=True)
        accepted_parking_issue = changes.pop("accepted_parking_issue", None)
        deny_list_override = self.pop_deny_list_override(changes)
        visit = registration.update_visit(
            pk,
            changes,
            site=self.site,
            accepted_parking_issue=accepted_parking_issue,
            deny_list_override=deny_list_override,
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
        operation_id="markVisitEntry", request=EntrySerializer, responses=WRITE_RESPONSES
    )
    @action(detail=True, methods=["post"], url_path="entry")
    def mark_entry(self, request: Request, pk: UUID) -> Response:
        return self.record_movement_idempotently(pk, self.record_entry)

    def record_entry(self, visit_id: UUID) -> Visit:
        values = self.validate_request(EntrySerializer)
        deny_list_override = self.pop_deny_list_override(values)
        movement = Movement(sent_by=self.user, **values)
        return movements.mark_entry(visit_id, movement, deny_list_override)

    @extend_schema(
        operation_id="markVisitExit", request=MovementSerializer, responses=WRITE_RESPONSES
    )
    @action(detail=True, methods=["post"], url_path="exit")
    def mark_exit(self, request: Request, pk: UUID) -> Response:
        return self.record_movement_idempotently(pk, self.record_exit)

    def record_exit(self, visit_id: UUID) -> Visit:
        values = self.validate_request(MovementSerializer)
        return movements.mark_exit(visit_id, Movement(sent_by=self.user, **values))

    def record_movement_idempotently(
        self, visit_id: UUID, record_movement: Callable[[UUID], Visit]
    ) -> Response:
        """Respond with the updated visit, or with the stored one if `eventId` is repeated."""
        try:
            return self.build_response(record_movement(visit_id))
        except REJECTED_WRITE_ERRORS:
            if self.find_repeated_row(AccessEvent, "event_id") is None:
                raise
            return self.build_response(self.get_object())

    def pop_deny_list_override(self, values: dict[str, Any]) -> DenyListOverride | None:
        note = values.pop("deny_list_override_note", "")
        is_queued = values.pop("queued", False)
        actor = values.get("recorded_by", self.user)
        return DenyListOverride(actor, note) if note or is_queued else None


class ParkingSpaceViewSet(SiteScopedViewSet[ParkingSpace]):
    queryset = ParkingSpace.objects.all()
    serializer_class = ParkingSpaceSerializer
    ordering = ("label",)


class RecurringAuthorizationViewSet(SiteScopedViewSet[RecurringAuthorization]):
    queryset = RecurringAuthorization.objects.select_related("unit")
    serializer_class = RecurringAuthorizationSerializer
    filterset_class = RecurringAuthorizationFilter
    ordering = ("visitor_name", "id")
