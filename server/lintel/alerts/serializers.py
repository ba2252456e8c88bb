from rest_framework import serializers

from lintel.alerts.models import Alert


class AlertSerializer(serializers.ModelSerializer[Alert]):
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
            "is_audible",
            "at",
        )
        read_only_fields = fields
