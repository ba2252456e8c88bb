"""Serves stored JPEG files from API views."""

from collections.abc import Iterable

from django.db.models.fields.files import FieldFile
from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from rest_framework.exceptions import NotFound
from rest_framework.negotiation import BaseContentNegotiation
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request

IMAGE_RESPONSES = {(200, "image/jpeg"): OpenApiTypes.BINARY}


class FirstRendererNegotiation(BaseContentNegotiation):
    """Ignores Accept. An image loader sends `image/*`, which would otherwise get a 406."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type


def build_image_response(image_file: FieldFile) -> HttpResponse:
    if not image_file:
        raise NotFound
    try:
        with image_file.open("rb"):
            content = image_file.read()
    except FileNotFoundError as error:
        raise NotFound from error
    return HttpResponse(content, content_type="image/jpeg")
