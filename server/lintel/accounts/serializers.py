from typing import Any

from rest_framework import serializers

from lintel.accounts.models import MAX_PUSH_TOKEN_LENGTH, StaffUser
from lintel.core.fields import OptionalTextField
from lintel.core.lengths import MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH
from lintel.sites.fields import SiteRelatedField
from lintel.sites.serializers import SiteSerializer

MAX_JWT_LENGTH = 1024


class StaffUserSerializer(serializers.ModelSerializer[StaffUser]):
    site_id = serializers.UUIDField(allow_null=True)
    site = SiteSerializer(allow_null=True)
    active = serializers.BooleanField(source="is_active")

    class Meta:
        model = StaffUser
        fields = ("id", "site_id", "site", "name", "email", "role", "active", "push_token")
        read_only_fields = fields


class ProfileUpdateSerializer(serializers.Serializer[Any]):
    push_token = OptionalTextField(max_length=MAX_PUSH_TOKEN_LENGTH)


class CredentialsSerializer(serializers.Serializer[Any]):
    email = serializers.CharField(max_length=MAX_EMAIL_LENGTH)
    password = serializers.CharField(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)


class PasswordResetSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=MAX_EMAIL_LENGTH)


class AccessTokenSerializer(serializers.Serializer[Any]):
    token = serializers.CharField(max_length=MAX_JWT_LENGTH)


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh_token = serializers.CharField(max_length=MAX_JWT_LENGTH)


class SignInResultSerializer(AccessTokenSerializer, RefreshTokenSerializer):
    profile = StaffUserSerializer()


class QueuedWriteSerializer(serializers.Serializer[Any]):
    # On a shared phone, the sender of a queued write can differ from the user who made it.
    recorded_by = SiteRelatedField(
        queryset=StaffUser.objects.all(), default=serializers.CurrentUserDefault()
    )
