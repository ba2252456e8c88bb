from typing import Any

from django.conf import settings
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from lintel.calls.models import CallLog, Intercom
from lintel.calls.payloads import IceServerSerializer
from lintel.core.serializers import serialize_row


class IntercomSerializer(serializers.ModelSerializer[Intercom]):
    class Meta:
        model = Intercom
        fields = ("id", "site_id", "name", "access_point_id", "camera_id", "has_display", "online")
        read_only_fields = fields


class CallOfferSerializer(serializers.Serializer[Any]):
    sdp = serializers.CharField()
    ice_servers = IceServerSerializer(many=True)


class CallLogSerializer(serializers.ModelSerializer[CallLog]):
    intercom_name = serializers.CharField(source="intercom.name", read_only=True)
    access_point_id = serializers.UUIDField(
        source="intercom.access_point_id", allow_null=True, read_only=True
    )
    camera_id = serializers.UUIDField(source="intercom.camera_id", allow_null=True, read_only=True)
    has_display = serializers.BooleanField(source="intercom.has_display", read_only=True)
    answered_by = serializers.UUIDField(source="answered_by_id", allow_null=True, read_only=True)
    answered_by_name = serializers.CharField(
        source="answered_by.name", allow_null=True, read_only=True
    )
    offer = serializers.SerializerMethodField()

    class Meta:
        model = CallLog
        fields = (
            "id",
            "site_id",
            "intercom_id",
            "intercom_name",
            "access_point_id",
            "camera_id",
            "has_display",
            "state",
            "outcome",
            "end_reason",
            "started_at",
            "expires_at",
            "answered_at",
            "ended_at",
            "answered_by",
            "answered_by_name",
            "declined_by",
            "door_opened",
            "offer",
        )
        read_only_fields = fields

    @extend_schema_field(CallOfferSerializer(allow_null=True))
    def get_offer(self, call: CallLog) -> dict[str, Any] | None:
        if call.state != CallLog.State.RINGING:
            return None
        offer = {"sdp": call.offer_sdp, "ice_servers": settings.ICE_SERVERS}
        return serialize_row(CallOfferSerializer, offer)


class IntercomCallSerializer(serializers.ModelSerializer[CallLog]):
    """A call as its intercom receives it, without staff data."""

    call_id = serializers.UUIDField(source="id", read_only=True)

    class Meta:
        model = CallLog
        fields = ("call_id", "expires_at", "end_reason", "door_opened")
        read_only_fields = fields
