from rest_framework import serializers

from lintel.units.models import Resident, Unit


class ResidentSerializer(serializers.ModelSerializer[Resident]):
    class Meta:
        model = Resident
        fields = ("id", "name", "phone")
        read_only_fields = fields


class UnitSerializer(serializers.ModelSerializer[Unit]):
    contact_name = serializers.CharField(source="get_contact_name")
    residents = ResidentSerializer(source="resident_list", many=True)

    class Meta:
        model = Unit
        fields = ("id", "site_id", "label", "contact_name", "instructions", "residents")
        read_only_fields = fields
