from rest_framework import serializers

from lintel.access.models import AccessEvent


class AccessEventSerializer(serializers.ModelSerializer[AccessEvent]):
    access_point_name = serializers.CharField(source="access_point.name", allow_null=True)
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
            "actor_id",
            "actor_name",
            "visit_id",
            "visitor_name",
            "at",
        )
        read_only_fields = fields
