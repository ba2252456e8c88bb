from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from lintel.alerts import services
from lintel.alerts.filters import IncidentFilter
from lintel.alerts.models import Alert, Incident
from lintel.alerts.queries import select_incidents
from lintel.alerts.serializers import (
    AlertSerializer,
    IncidentResolutionSerializer,
    IncidentSerializer,
    NewIncidentSerializer,
)
from lintel.core.image_responses import (
    IMAGE_RESPONSES,
    FirstRendererNegotiation,
    build_image_response,
)
from lintel.sites.viewsets import SiteScopedViewSet


class AlertViewSet(SiteScopedViewSet[Alert]):
    queryset = Alert.objects.select_related("actor", "incident")
    serializer_class = AlertSerializer
    ordering = ("-at", "-id")


class IncidentViewSet(SiteScopedViewSet[Incident]):
    queryset = select_incidents()
    serializer_class = IncidentSerializer
    filterset_class = IncidentFilter
    ordering = ("-at", "-id")

    @extend_schema(
        operation_id="reportIncident",
        request=NewIncidentSerializer,
        responses={200: IncidentSerializer, 201: IncidentSerializer},
    )
    def create(self, request: Request) -> Response:
        return self.create_idempotently(self.report_incident)

    def report_incident(self) -> Incident:
        values = self.validate_request(NewIncidentSerializer)
        return services.raise_incident(
            Incident(site=self.site, kind=Incident.Kind.MANUAL, reported_by=self.user, **values)
        )

    @extend_schema(operation_id="acknowledgeIncident", request=None)
    @action(detail=True, methods=["post"], url_path="acknowledge")
    def acknowledge_incident(self, request: Request, pk: UUID) -> Response:
        return self.build_response(services.acknowledge_incident(pk, actor=self.user))

    @extend_schema(operation_id="resolveIncident", request=IncidentResolutionSerializer)
    @action(detail=True, methods=["post"], url_path="resolve")
    def resolve_incident(self, request: Request, pk: UUID) -> Response:
        incident = self.get_object()
        note = self.validate_request(IncidentResolutionSerializer)["note"]
        return self.build_response(
            services.resolve_incident(incident.id, actor=self.user, note=note)
        )

    @extend_schema(operation_id="getIncidentSnapshot", responses=IMAGE_RESPONSES)
    @action(
        detail=True,
        url_path="snapshot",
        url_name="snapshot",
        content_negotiation_class=FirstRendererNegotiation,
    )
    def get_snapshot(self, request: Request, pk: UUID) -> HttpResponse:
        return build_image_response(self.get_object().snapshot)
