from rest_framework import serializers

from lintel.units.models import Resident, Unit


class ResidentSerializer(serializers.ModelSerializer[Resident]):
    class Meta:
        model = Resident
        fields = ("id", "name", "phone")
        read_only_fields = fields


class UnitSerializer(serializers.ModelSerializer[Unit]):
    residents = ResidentSerializer(many=True)

    class Meta:
        model = Unit
        fields = ("id", "site_id", "label", "contact_name", "instructions", "residents")
        read_only_fields = fields
