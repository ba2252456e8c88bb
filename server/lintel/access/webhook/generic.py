"""Lintel's own event format, as a JSON body or as the query of an action URL."""

from collections.abc import Mapping
from typing import Any

from rest_framework import serializers

from lintel.access.models import AccessPoint, ControllerEvent
from lintel.access.services.controller_events import ControllerReport
from lintel.core.fields import OptionalTextField
from lintel.core.serializers import validate_body


class GenericEventSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(ControllerEvent.Kind.values)
    id = OptionalTextField(source="device_event_id", max_length=120)
    replay = serializers.BooleanField(source="is_replay", default=False)


def parse_generic_event(access_point: AccessPoint, fields: Mapping[str, Any]) -> ControllerReport:
    return ControllerReport(access_point.id, **validate_body(GenericEventSerializer, fields))
