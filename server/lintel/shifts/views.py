from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from lintel.shifts import services
from lintel.shifts.filters import ShiftNoteFilter
from lintel.shifts.models import ShiftNote
from lintel.shifts.queries import select_shift_notes
from lintel.shifts.serializers import NewShiftNoteSerializer, ShiftNoteSerializer
from lintel.sites.viewsets import SiteScopedViewSet


class ShiftNoteViewSet(SiteScopedViewSet[ShiftNote]):
    queryset = select_shift_notes()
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
        return self.build_response(services.confirm_shift_note(pk, user=self.user))
