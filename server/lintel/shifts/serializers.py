import uuid

from rest_framework import serializers

from lintel.core.fields import RequiredTextField
from lintel.shifts.models import MAX_NOTE_LENGTH, ShiftNote, ShiftNoteConfirmation


class ShiftNoteConfirmationSerializer(serializers.ModelSerializer[ShiftNoteConfirmation]):
    user_name = serializers.CharField(source="user.name")

    class Meta:
        model = ShiftNoteConfirmation
        fields = ("user_id", "user_name", "confirmed_at")
        read_only_fields = fields


class ShiftNoteSerializer(serializers.ModelSerializer[ShiftNote]):
    author_name = serializers.CharField(source="author.name")
    confirmations = ShiftNoteConfirmationSerializer(many=True)

    class Meta:
        model = ShiftNote
        fields = (
            "id",
            "site_id",
            "text",
            "author_id",
            "author_name",
            "created_at",
            "confirmations",
        )
        read_only_fields = fields


class NewShiftNoteSerializer(serializers.Serializer[ShiftNote]):
    id = serializers.UUIDField(default=uuid.uuid4)
    text = RequiredTextField(max_length=MAX_NOTE_LENGTH)
