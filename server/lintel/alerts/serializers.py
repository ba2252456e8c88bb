import uuid

from django.urls import reverse
from rest_framework import serializers

from lintel.alerts.models import Alert, Incident, SubjectType
from lintel.core.fields import NullableChoiceField, OptionalTextField, RequiredTextField

MAX_NOTE_LENGTH = 2000


class AlertSerializer(serializers.ModelSerializer[Alert]):
    actor_name = serializers.CharField(source="actor.name", allow_null=True)
    incident_kind = NullableChoiceField(Incident.Kind.values, source="incident.kind")
    incident_subject_type = NullableChoiceField(SubjectType.values, source="incident.subject_type")

    class Meta:
        model = Alert
        fields = (
            "id",
            "site_id",
            "kind",
            "subject_type",
            "subject_id",
            "subject_name",
            "location",
            "actor_id",
            "actor_name",
            "incident_kind",
            "incident_subject_type",
            "is_audible",
            "at",
        )
        read_only_fields = fields


class IncidentSerializer(serializers.ModelSerializer[Incident]):
    subject_type = NullableChoiceField(SubjectType.values)
    snapshot_url = serializers.SerializerMethodField()
    reported_by_name = serializers.CharField(source="reported_by.name", allow_null=True)
    acknowledged_by_name = serializers.CharField(source="acknowledged_by.name", allow_null=True)
    resolved_by_name = serializers.CharField(source="resolved_by.name", allow_null=True)

    class Meta:
        model = Incident
        fields = (
            "id",
            "site_id",
            "kind",
            "source",
            "title",
            "description",
            "location",
            "at",
            "occurrence_count",
            "subject_type",
            "subject_id",
            "subject_name",
            "camera_id",
            "snapshot_url",
            "state",
            "reported_by_id",
            "reported_by_name",
            "acknowledged_by_id",
            "acknowledged_by_name",
            "acknowledged_at",
            "resolved_by_id",
            "resolved_by_name",
            "resolved_at",
            "note",
            "updated_at",
        )
        read_only_fields = fields

    def get_snapshot_url(self, incident: Incident) -> str | None:
        if not incident.snapshot:
            return None
        return reverse("incidents-snapshot", args=[incident.id])


class NewIncidentSerializer(serializers.Serializer[Incident]):
    id = serializers.UUIDField(default=uuid.uuid4)
    title = RequiredTextField(max_length=120)
    location = OptionalTextField(max_length=120)
    description = OptionalTextField(max_length=MAX_NOTE_LENGTH)


class IncidentResolutionSerializer(serializers.Serializer[Incident]):
    note = RequiredTextField(max_length=MAX_NOTE_LENGTH)
