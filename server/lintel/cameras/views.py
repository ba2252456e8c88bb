from uuid import UUID

from django.http import HttpResponse, QueryDict
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from lintel.cameras.models import Camera
from lintel.cameras.serializers import CameraSerializer, StreamAuthorizationSerializer
from lintel.cameras.tokens import is_valid_stream_token
from lintel.core.image_responses import (
    IMAGE_RESPONSES,
    FirstRendererNegotiation,
    build_image_response,
)
from lintel.core.views import PublicView
from lintel.sites.viewsets import SiteScopedViewSet


class CameraViewSet(SiteScopedViewSet[Camera]):
    queryset = Camera.objects.filter(active=True)
    serializer_class = CameraSerializer
    ordering = ("name", "id")

    @extend_schema(operation_id="getCameraThumbnail", responses=IMAGE_RESPONSES)
    @action(
        detail=True,
        url_path="thumbnail",
        url_name="thumbnail",
        content_negotiation_class=FirstRendererNegotiation,
    )
    def get_thumbnail(self, request: Request, pk: UUID) -> HttpResponse:
        return build_image_response(self.get_object().thumbnail)


class StreamAuthorizationView(PublicView):
    """The authentication hook of MediaMTX, which serves a request only after a 2xx response."""

    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        serializer = StreamAuthorizationSerializer(data=request.data)
        if not serializer.is_valid():
            return Response(status=status.HTTP_401_UNAUTHORIZED)
        token = QueryDict(serializer.validated_data["query"]).get("token", "")
        if not is_valid_stream_token(token, path_name=serializer.validated_data["path"]):
            return Response(status=status.HTTP_401_UNAUTHORIZED)
        return Response(status=status.HTTP_204_NO_CONTENT)
