import uuid
from typing import Any

from rest_framework import serializers

from lintel.access.models import AccessEvent, AccessPoint, FailureReason
from lintel.accounts.serializers import QueuedWriteSerializer
from lintel.core.fields import NullableChoiceField, OccurredAtField, TimestampField


class AccessPointSerializer(serializers.ModelSerializer[AccessPoint]):
    class Meta:
        model = AccessPoint
        fields = (
            "id",
            "site_id",
            "name",
            "type",
            "active",
            "is_default",
            "camera_id",
            "online",
            "offline_since",
            "updated_at",
        )
        read_only_fields = fields


class AccessEventSerializer(serializers.ModelSerializer[AccessEvent]):
    access_point_name = serializers.CharField(source="access_point.name", allow_null=True)
    failure_reason = NullableChoiceField(FailureReason.values)
    actor_name = serializers.CharField(source="actor.name", allow_null=True)
    visitor_name = serializers.CharField(source="visit.visitor_name", allow_null=True)

    class Meta:
        model = AccessEvent
        fields = (
            "id",
            "site_id",
            "access_point_id",
            "access_point_name",
            "kind",
            "result",
            "failure_reason",
            "incident_id",
            "actor_id",
            "actor_name",
            "visit_id",
            "visitor_name",
            "at",
        )
        read_only_fields = fields


class OpenCommandSerializer(serializers.Serializer[Any]):
    event_id = serializers.UUIDField(default=uuid.uuid4)
    expires_at = TimestampField(required=False)


class OpenResultSerializer(serializers.Serializer[AccessEvent]):
    result = serializers.ChoiceField(AccessEvent.Result.values)
    failure_reason = serializers.ChoiceField(FailureReason.values, required=False)

    def to_representation(self, event: AccessEvent) -> dict[str, Any]:
        """Omit the blank `failure_reason` of a successful event."""
        return {name: value for name, value in super().to_representation(event).items() if value}


class OpenFailureSerializer(QueuedWriteSerializer):
    event_id = serializers.UUIDField()
    at = OccurredAtField()
