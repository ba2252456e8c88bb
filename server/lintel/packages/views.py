from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from lintel.core.errors import BodyTooLargeError
from lintel.core.image_responses import (
    IMAGE_RESPONSES,
    FirstRendererNegotiation,
    build_image_response,
)
from lintel.core.serializers import ErrorBodySerializer
from lintel.packages.filters import PackageFilter
from lintel.packages.images import MAX_UPLOAD_BYTES
from lintel.packages.models import Package
from lintel.packages.photo_storage import store_package_photo
from lintel.packages.queries import list_recent_carriers, select_packages
from lintel.packages.serializers import (
    HandOverSerializer,
    NewPackageSerializer,
    PackageSerializer,
    RecentCarriersSerializer,
)
from lintel.packages.services import HandOver, hand_over_package, receive_package
from lintel.sites.viewsets import SiteScopedViewSet


class PackageViewSet(SiteScopedViewSet[Package]):
    queryset = select_packages()
    serializer_class = PackageSerializer
    filterset_class = PackageFilter
    ordering = ("-state_changed_at", "-id")

    @extend_schema(
        operation_id="createPackage",
        request=NewPackageSerializer,
        responses={201: PackageSerializer, 200: PackageSerializer},
    )
    def create(self, request: Request) -> Response:
        return self.create_idempotently(self.create_package)

    def create_package(self) -> Package:
        values = self.validate_request(NewPackageSerializer)
        handled_by = values.pop("recorded_by")
        package = Package(site=self.site, handled_by=handled_by, sent_by=self.user, **values)
        return receive_package(package)

    @extend_schema(operation_id="handOverPackage", request=HandOverSerializer)
    @action(detail=True, methods=["post"], url_path="hand-over")
    def hand_over(self, request: Request, pk: UUID) -> Response:
        package = self.get_object()
        hand_over = HandOver(sent_by=self.user, **self.validate_request(HandOverSerializer))
        return self.build_response(hand_over_package(package, hand_over))

    @extend_schema(operation_id="getRecentCarriers", responses=RecentCarriersSerializer)
    @action(detail=False, url_path="carriers", url_name="carriers")
    def get_recent_carriers(self, request: Request) -> Response:
        return Response({"carriers": list_recent_carriers(self.site)})

    @extend_schema(operation_id="getPackagePhoto", responses=IMAGE_RESPONSES)
    @action(detail=True, url_path="photo", content_negotiation_class=FirstRendererNegotiation)
    def get_photo(self, request: Request, pk: UUID) -> HttpResponse:
        return build_image_response(self.get_object().photo)

    @extend_schema(
        operation_id="uploadPackagePhoto",
        request={"image/jpeg": OpenApiTypes.BINARY, "image/png": OpenApiTypes.BINARY},
        responses={200: PackageSerializer, 503: ErrorBodySerializer},
    )
    @get_photo.mapping.put
    def upload_photo(self, request: Request, pk: UUID) -> Response:
        return self.build_response(store_package_photo(self.get_object(), read_upload(request)))

    @extend_schema(operation_id="getPackageThumbnail", responses=IMAGE_RESPONSES)
    @action(detail=True, url_path="thumbnail", content_negotiation_class=FirstRendererNegotiation)
    def get_thumbnail(self, request: Request, pk: UUID) -> HttpResponse:
        return build_image_response(self.get_object().thumbnail)


def read_upload(request: Request) -> bytes:
    """Return the raw body, whatever its Content-Type. Raises BodyTooLargeError."""
    upload: bytes = request.read(MAX_UPLOAD_BYTES + 1)
    if len(upload) > MAX_UPLOAD_BYTES:
        raise BodyTooLargeError(max_bytes=MAX_UPLOAD_BYTES)
    return upload
