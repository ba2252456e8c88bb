import uuid
from typing import Any

from rest_framework import serializers

from lintel.accounts.serializers import QueuedWriteSerializer
from lintel.core.fields import OccurredAtField, OptionalTextField, RequiredTextField, TimestampField
from lintel.core.lengths import (
    MAX_DOCUMENT_LENGTH,
    MAX_NAME_LENGTH,
    MAX_REASON_LENGTH,
    MAX_TYPED_PLATE_LENGTH,
)
from lintel.core.search import MAX_SEARCH_LENGTH
from lintel.core.serializers import ErrorBodySerializer
from lintel.sites.fields import SiteRelatedField
from lintel.units.models import Unit
from lintel.visits.models import ParkingIssue, ParkingSpace, RecurringAuthorization, Visit

MAX_OVERRIDE_NOTE_LENGTH = 500
PARKING_CONFLICTS = [issue for issue in ParkingIssue.values if issue != ParkingIssue.NONE]


class VisitSerializer(serializers.ModelSerializer[Visit]):
    unit_label = serializers.CharField(source="unit.label")
    parking_space_label = serializers.CharField(source="parking_space.label", allow_null=True)
    created_by = serializers.UUIDField(source="created_by_id", allow_null=True)
    created_by_name = serializers.CharField(source="created_by.name", allow_null=True)

    class Meta:
        model = Visit
        fields = (
            "id",
            "site_id",
            "kind",
            "visitor_name",
            "document",
            "unit_id",
            "unit_label",
            "reason",
            "pass_code",
            "start_at",
            "end_at",
            "state",
            "entered_at",
            "left_at",
            "needs_parking",
            "plate",
            "plate_norm",
            "parking_space_id",
            "parking_space_label",
            "parking_issue",
            "created_by",
            "created_by_name",
            "registered_at",
            "updated_at",
        )
        read_only_fields = fields


class DenyListOverrideSerializer(serializers.Serializer[Any]):
    deny_list_override_note = OptionalTextField(max_length=MAX_OVERRIDE_NOTE_LENGTH)
    queued = serializers.BooleanField(
        required=False,
        help_text="True for a write from the offline queue, which the deny list never refuses.",
    )


class VisitFieldsSerializer(DenyListOverrideSerializer):
    visitor_name = RequiredTextField(max_length=MAX_NAME_LENGTH)
    document = OptionalTextField(max_length=MAX_DOCUMENT_LENGTH)
    unit_id = SiteRelatedField(source="unit", queryset=Unit.objects.filter(active=True))
    reason = OptionalTextField(max_length=MAX_REASON_LENGTH)
    start_at = TimestampField()
    end_at = TimestampField()
    needs_parking = serializers.BooleanField(required=False)
    plate = OptionalTextField(max_length=MAX_TYPED_PLATE_LENGTH)
    accepted_parking_issue = serializers.ChoiceField(PARKING_CONFLICTS, required=False)


class NewVisitSerializer(VisitFieldsSerializer, QueuedWriteSerializer):
    id = serializers.UUIDField(default=uuid.uuid4)
    kind = serializers.ChoiceField(Visit.Kind.values, required=False)
    at = OccurredAtField(source="registered_at")


class MovementSerializer(QueuedWriteSerializer):
    event_id = serializers.UUIDField(default=uuid.uuid4)
    at = OccurredAtField()


class EntrySerializer(MovementSerializer, DenyListOverrideSerializer):
    pass


class VisitConflictSerializer(ErrorBodySerializer):
    parking_issue = serializers.ChoiceField(PARKING_CONFLICTS, required=False)
    deny_list_reasons = serializers.ListField(child=serializers.CharField(), required=False)


class VisitorSuggestionQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(
        max_length=MAX_SEARCH_LENGTH, help_text="At least three characters of a name or plate."
    )


class VisitorSuggestionListSerializer(serializers.Serializer[Any]):
    results = VisitSerializer(many=True)
    next = serializers.CharField(allow_null=True, help_text="Always null.")


class ParkingSpaceSerializer(serializers.ModelSerializer[ParkingSpace]):
    class Meta:
        model = ParkingSpace
        fields = ("id", "site_id", "label", "active")
        read_only_fields = fields


class RecurringAuthorizationSerializer(serializers.ModelSerializer[RecurringAuthorization]):
    unit_label = serializers.CharField(source="unit.label")
    weekdays = serializers.ListField(
        child=serializers.IntegerField(), help_text="1 is Monday and 7 is Sunday."
    )

    class Meta:
        model = RecurringAuthorization
        fields = (
            "id",
            "site_id",
            "visitor_name",
            "document",
            "plate",
            "plate_norm",
            "unit_id",
            "unit_label",
            "reason",
            "weekdays",
            "start_time",
            "end_time",
            "valid_from",
            "valid_until",
        )
        read_only_fields = fields
