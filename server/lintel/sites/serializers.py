from rest_framework import serializers

from lintel.sites.models import Site


class SiteSerializer(serializers.ModelSerializer[Site]):
    class Meta:
        model = Site
        fields = ("id", "name", "timezone", "configured", "created_at")
        read_only_fields = fields
