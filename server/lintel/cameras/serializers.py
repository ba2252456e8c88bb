from datetime import datetime
from typing import Any

from django.conf import settings
from django.urls import reverse
from django.utils import timezone
from rest_framework import serializers

from lintel.cameras.models import Camera
from lintel.cameras.tokens import STREAM_TOKEN_LIFETIME, issue_stream_token


class CameraSerializer(serializers.ModelSerializer[Camera]):
    stream_url = serializers.SerializerMethodField()
    stream_url_expires_at = serializers.SerializerMethodField()
    thumbnail_url = serializers.SerializerMethodField()

    class Meta:
        model = Camera
        fields = (
            "id",
            "site_id",
            "name",
            "active",
            "online",
            # Computed before stream_url, so that it is never later than the token's expiry.
            "stream_url_expires_at",
            "stream_url",
            "thumbnail_url",
            "thumbnail_at",
            "updated_at",
        )
        read_only_fields = fields

    def get_stream_url(self, camera: Camera) -> str:
        if not camera.is_relayed:
            return camera.source_url
        token = issue_stream_token(camera.id)
        return f"{settings.MEDIAMTX_HLS_URL}/{camera.id}/index.m3u8?token={token}"

    def get_stream_url_expires_at(self, camera: Camera) -> datetime | None:
        if not camera.is_relayed:
            return None
        return timezone.now().replace(microsecond=0) + STREAM_TOKEN_LIFETIME

    def get_thumbnail_url(self, camera: Camera) -> str | None:
        if camera.thumbnail_at is None:
            return None
        # `version` changes the URL with each thumbnail, so image caches need no invalidation.
        query = {"version": int(camera.thumbnail_at.timestamp() * 1000)}
        return reverse("cameras-thumbnail", kwargs={"pk": camera.id}, query=query)


class StreamAuthorizationSerializer(serializers.Serializer[Any]):
    """The fields that Lintel reads from a request to `authHTTPAddress` of MediaMTX."""

    action = serializers.ChoiceField(["read"])
    protocol = serializers.ChoiceField(["hls"])
    path = serializers.CharField(max_length=100)
    query = serializers.CharField(max_length=500)
