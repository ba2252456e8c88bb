"""Serializers of the socket messages that are not REST resources."""

from typing import Any

from rest_framework import serializers

MAX_SDP_LENGTH = 32 * 1024
MAX_CANDIDATE_LENGTH = 512


class SdpField(serializers.RegexField):
    def __init__(self, **kwargs: Any) -> None:
        # WebRTC parsers reject a description without its final line break.
        super().__init__(r"^v=0", max_length=MAX_SDP_LENGTH, trim_whitespace=False, **kwargs)


class IceServerSerializer(serializers.Serializer[Any]):
    urls = serializers.ListField(child=serializers.RegexField(r"^(stun|turn)s?:"), min_length=1)
    username = serializers.CharField(required=False)
    credential = serializers.CharField(required=False)


class IceCandidateSerializer(serializers.Serializer[Any]):
    candidate = serializers.CharField(max_length=MAX_CANDIDATE_LENGTH)
    sdp_mid = serializers.CharField(max_length=32, allow_null=True)
    sdp_m_line_index = serializers.IntegerField(min_value=0, max_value=255, allow_null=True)


class CallDeclineSerializer(serializers.Serializer[Any]):
    call_id = serializers.UUIDField()


class CallAnswerSerializer(serializers.Serializer[Any]):
    call_id = serializers.UUIDField()
    sdp = SdpField()


class CallCandidateSerializer(serializers.Serializer[Any]):
    """A null `candidate` marks the end of the sender's candidates."""

    call_id = serializers.UUIDField()
    candidate = IceCandidateSerializer(allow_null=True)


class CallHangupSerializer(serializers.Serializer[Any]):
    call_id = serializers.UUIDField()
    media_failed = serializers.BooleanField(default=False)


class TestRingSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    expires_at = serializers.DateTimeField()


class IntercomRingSerializer(serializers.Serializer[Any]):
    sdp = SdpField()


class IntercomReadySerializer(serializers.Serializer[Any]):
    ice_servers = IceServerSerializer(many=True)
