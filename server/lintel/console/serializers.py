from typing import Any

from rest_framework import serializers


class SiteSetupSerializer(serializers.Serializer[Any]):
    units = serializers.IntegerField()
    parking_spaces = serializers.IntegerField()
    doors = serializers.IntegerField()
    cameras = serializers.IntegerField()
    intercoms = serializers.IntegerField()
