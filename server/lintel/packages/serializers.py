import uuid
from pathlib import PurePosixPath
from typing import Any

from rest_framework import serializers

from lintel.accounts.serializers import QueuedWriteSerializer
from lintel.core.fields import OccurredAtField, OptionalTextField, RequiredTextField
from lintel.core.lengths import MAX_NAME_LENGTH
from lintel.packages.models import Package
from lintel.sites.fields import SiteRelatedField
from lintel.units.models import Unit


def build_image_path(package: Package, endpoint: str, file_name: str | None) -> str | None:
    """Return a path that changes with `file_name`, so that clients can cache the image."""
    if not file_name:
        return None
    return f"/packages/{package.id}/{endpoint}?version={PurePosixPath(file_name).stem}"


class PackageSerializer(serializers.ModelSerializer[Package]):
    unit_label = serializers.CharField(source="unit.label")
    photo_url = serializers.SerializerMethodField()
    thumbnail_url = serializers.SerializerMethodField()
    handled_by = serializers.UUIDField(source="handled_by_id")
    handled_by_name = serializers.CharField(source="handled_by.name")
    delivered_by = serializers.UUIDField(source="delivered_by_id", allow_null=True)
    delivered_by_name = serializers.CharField(source="delivered_by.name", allow_null=True)

    class Meta:
        model = Package
        fields = (
            "id",
            "site_id",
            "unit_id",
            "unit_label",
            "carrier",
            "description",
            "storage_location",
            "tracking_number",
            "photo_url",
            "thumbnail_url",
            "state",
            "received_at",
            "handled_by",
            "handled_by_name",
            "delivered_at",
            "received_by",
            "delivered_by",
            "delivered_by_name",
            "updated_at",
        )
        read_only_fields = fields

    def get_photo_url(self, package: Package) -> str | None:
        return build_image_path(package, "photo", package.photo.name)

    def get_thumbnail_url(self, package: Package) -> str | None:
        return build_image_path(package, "thumbnail", package.thumbnail.name)


class NewPackageSerializer(QueuedWriteSerializer):
    id = serializers.UUIDField(default=uuid.uuid4)
    unit_id = SiteRelatedField(source="unit", queryset=Unit.objects.filter(active=True))
    carrier = OptionalTextField(max_length=60)
    description = OptionalTextField(max_length=200)
    storage_location = OptionalTextField(max_length=60)
    tracking_number = OptionalTextField(max_length=64)
    received_at = OccurredAtField()


class HandOverSerializer(QueuedWriteSerializer):
    received_by = RequiredTextField(max_length=MAX_NAME_LENGTH)
    delivered_at = OccurredAtField()


class RecentCarriersSerializer(serializers.Serializer[Any]):
    carriers = serializers.ListField(child=serializers.CharField())
