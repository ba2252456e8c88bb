from uuid import UUID

from django.db.models import Prefetch
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from lintel.shifts import services
from lintel.shifts.filters import ShiftNoteFilter
from lintel.shifts.models import ShiftNote, ShiftNoteConfirmation
from lintel.shifts.serializers import NewShiftNoteSerializer, ShiftNoteSerializer
from lintel.sites.viewsets import SiteScopedViewSet


class ShiftNoteViewSet(SiteScopedViewSet[ShiftNote]):
    queryset = ShiftNote.objects.select_related("author").prefetch_related(
        Prefetch("confirmations", ShiftNoteConfirmation.objects.select_related("user"))
    )
    serializer_class = ShiftNoteSerializer
    filterset_class = ShiftNoteFilter
    ordering = ("-created_at", "-id")

    @extend_schema(
        operation_id="createShiftNote",
        request=NewShiftNoteSerializer,
        responses={200: ShiftNoteSerializer, 201: ShiftNoteSerializer},
    )
    def create(self, request: Request) -> Response:
        return self.create_idempotently(self.create_note)

    def create_note(self) -> ShiftNote:
        values = self.validate_request(NewShiftNoteSerializer)
        return services.create_shift_note(values["id"], values["text"], author=self.user)

    @extend_schema(operation_id="confirmShiftNote", request=None)
    @action(detail=True, methods=["post"], url_path="confirm")
    def confirm_note(self, request: Request, pk: UUID) -> Response:
        services.confirm_shift_note(pk, user=self.user)
        return self.build_response(self.get_object())
