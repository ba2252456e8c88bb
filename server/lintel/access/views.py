from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from lintel.access.filters import AccessEventFilter
from lintel.access.models import AccessEvent, AccessPoint
from lintel.access.queries import select_access_events, select_access_points
from lintel.access.serializers import (
    AccessEventSerializer,
    AccessPointSerializer,
    OpenCommandSerializer,
    OpenFailureSerializer,
    OpenResultSerializer,
)
from lintel.access.services import opening
from lintel.core.serializers import serialize_row
from lintel.sites.viewsets import SiteScopedViewSet


class AccessPointViewSet(SiteScopedViewSet[AccessPoint]):
    queryset = select_access_points()
    serializer_class = AccessPointSerializer
    ordering = ("name", "id")

    def get_queryset(self) -> QuerySet[AccessPoint]:
        # History and queued writes can still refer to an inactive access point.
        access_points = super().get_queryset()
        return access_points.filter(active=True) if self.action == "list" else access_points

    @extend_schema(
        operation_id="openAccessPoint",
        request=OpenCommandSerializer,
        responses=OpenResultSerializer,
    )
    @action(detail=True, methods=["post"], url_path="open")
    def open_access_point(self, request: Request, pk: UUID) -> Response:
        values = self.validate_request(OpenCommandSerializer)
        event = opening.open_access_point(pk, actor=self.user, **values)
        return Response(serialize_row(OpenResultSerializer, event))

    @extend_schema(
        operation_id="logOpenFailure",
        request=OpenFailureSerializer,
        responses=AccessEventSerializer,
    )
    @action(detail=True, methods=["post"], url_path="open-failures")
    def log_open_failure(self, request: Request, pk: UUID) -> Response:
        access_point = self.get_object()
        values = self.validate_request(OpenFailureSerializer)
        event = opening.log_open_failure(access_point, sent_by=self.user, **values)
        return Response(serialize_row(AccessEventSerializer, event))


class AccessEventViewSet(SiteScopedViewSet[AccessEvent]):
    # A pending open command is stored as failed, which the history must not show yet.
    queryset = select_access_events().filter(pending_since=None)
    serializer_class = AccessEventSerializer
    filterset_class = AccessEventFilter
    ordering = ("-at", "-id")
