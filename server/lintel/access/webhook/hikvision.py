"""Hikvision's event notification: JSON, alone or as the text part of a multipart body."""

from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from rest_framework import serializers
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser, MultiPartParser

from lintel.access.models import AccessPoint, ControllerEvent
from lintel.access.queries import select_access_points
from lintel.access.services.controller_events import ControllerReport
from lintel.core.errors import BodyTooLargeError
from lintel.core.parsers import JSONObjectParser
from lintel.core.serializers import validate_body

# A notification can include a picture, which is discarded.
MAX_MULTIPART_BYTES = 2 * 1024 * 1024

# Keys are (majorEventType, subEventType). The controller classifies each opening itself, so its
# unlock, exit button and door contact events need no entry.
KINDS_BY_EVENT_TYPE = {
    (5, 6): ControllerEvent.Kind.DENIED,  # No permission
    (5, 7): ControllerEvent.Kind.DENIED,  # Outside the validity period
    (5, 8): ControllerEvent.Kind.DENIED,  # Expired card
    (5, 9): ControllerEvent.Kind.DENIED,  # Unknown card
    (5, 39): ControllerEvent.Kind.DENIED,  # Fingerprint mismatch
    (5, 76): ControllerEvent.Kind.DENIED,  # Face mismatch
    (5, 27): ControllerEvent.Kind.FORCED,
}


class MultipartNotificationParser(BaseParser):
    """Parses the JSON in the first text part, whose name varies with the firmware."""

    media_type = "multipart/form-data"

    def parse(
        self, stream: IO[bytes], media_type: str | None = None, parser_context: Any = None
    ) -> dict[str, Any]:
        if int(parser_context["request"].headers["Content-Length"]) > MAX_MULTIPART_BYTES:
            raise BodyTooLargeError(max_bytes=MAX_MULTIPART_BYTES)
        text_parts = list(MultiPartParser().parse(stream, media_type, parser_context).data.values())
        if not text_parts:
            raise ParseError("Multipart body has no text part.")
        return JSONObjectParser().parse(BytesIO(str(text_parts[0]).encode()))


class AccessControllerEventSerializer(serializers.Serializer[Any]):
    major_event_type = serializers.IntegerField()
    sub_event_type = serializers.IntegerField()
    serial_no = serializers.CharField(max_length=20, default="")
    door_no = serializers.IntegerField(min_value=0, max_value=1000, default=0)
    current_event = serializers.BooleanField(default=True)


class NotificationSerializer(serializers.Serializer[Any]):
    date_time = serializers.CharField(max_length=40, default="")
    # JSONObjectParser converts the key "AccessControllerEvent" to this name.
    _access_controller_event = AccessControllerEventSerializer(source="event", required=False)


def is_hikvision_notification(body: Mapping[str, Any]) -> bool:
    return "kind" not in body and ("date_time" in body or "_access_controller_event" in body)


def parse_hikvision_notification(
    sender: AccessPoint, body: Mapping[str, Any]
) -> ControllerReport | None:
    """Return None for a heartbeat, an unmapped event type or a door that is not set up."""
    notification = validate_body(NotificationSerializer, body)
    event = notification.get("event")
    if event is None:
        return None
    kind = KINDS_BY_EVENT_TYPE.get((event["major_event_type"], event["sub_event_type"]))
    access_point = find_controller_door(sender, event["door_no"])
    if kind is None or access_point is None:
        return None
    # serialNo alone is not unique: it restarts when the controller's log is cleared.
    event_id = f"{notification['date_time']}/{event['serial_no']}" if event["serial_no"] else ""
    return ControllerReport(access_point.id, kind, event_id, is_replay=not event["current_event"])


def find_controller_door(sender: AccessPoint, door_number: int) -> AccessPoint | None:
    """A controller sends the events of all its doors to one URL. `door_number` 0 means unnamed."""
    if door_number in (0, sender.output_number):
        return sender
    doors = select_access_points().filter(
        site_id=sender.site_id, base_url=sender.base_url, output_number=door_number, active=True
    )
    return doors.first()
