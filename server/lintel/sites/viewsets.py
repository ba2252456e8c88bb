from collections.abc import Callable
from typing import TYPE_CHECKING, Any, TypeVar

from django.db import IntegrityError
from django.db.models import QuerySet
from rest_framework import serializers, status
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ReadOnlyModelViewSet

from lintel.core.errors import ConflictError, IdUnavailableError
from lintel.core.serializers import serialize_row, validate_body
from lintel.sites.models import Site, SiteScopedModel
from lintel.sites.permissions import get_request_user

if TYPE_CHECKING:
    from lintel.accounts.models import StaffUser

Row = TypeVar("Row", bound=SiteScopedModel)
RepeatedRow = TypeVar("RepeatedRow", bound=SiteScopedModel)

# A write that repeats a stored id raises one of these, at the latest on its primary key.
REJECTED_WRITE_ERRORS = (ValidationError, ConflictError, IntegrityError)


class SiteScopedViewSet(ReadOnlyModelViewSet[Row]):
    # Lists and retrieves rows of the user's site. Subclasses add writes, which call services.
    # A docstring here would become the OpenAPI description of every operation.

    lookup_value_converter = "uuid"
    ordering: tuple[str, ...]

    @property
    def user(self) -> "StaffUser":
        return get_request_user(self.request)

    @property
    def site(self) -> Site:
        return self.user.get_site()

    def get_queryset(self) -> QuerySet[Row]:
        if getattr(self, "swagger_fake_view", False):
            return super().get_queryset().none()
        return super().get_queryset().filter(site=self.site)

    def get_object(self) -> Row:
        # DRF would apply the list's filters here too.
        return self.get_queryset().get(id=self.kwargs["pk"])

    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        rows = self.paginate_queryset(self.filter_queryset(self.get_queryset())) or []
        serializer_class = self.get_serializer_class()
        return self.get_paginated_response([serialize_row(serializer_class, row) for row in rows])

    def retrieve(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        return self.build_response(self.get_object())

    def validate_request(
        self, serializer_class: type[serializers.Serializer[Any]], *, partial: bool = False
    ) -> dict[str, Any]:
        context = {"request": self.request, "site": self.site}
        return validate_body(serializer_class, self.request.data, context=context, partial=partial)

    def build_response(self, row: Row, status_code: int = status.HTTP_200_OK) -> Response:
        return Response(serialize_row(self.get_serializer_class(), row), status=status_code)

    def create_idempotently(self, create_row: Callable[[], Row]) -> Response:
        """Respond 201 with the new row, or 200 with the stored row if the body repeats its `id`."""
        try:
            return self.build_response(create_row(), status.HTTP_201_CREATED)
        except REJECTED_WRITE_ERRORS:
            stored_row = self.find_repeated_row(self.get_queryset().model, "id")
            if stored_row is None:
                raise
            return self.build_response(stored_row)

    def find_repeated_row(self, model: type[RepeatedRow], id_field: str) -> RepeatedRow | None:
        """Return the stored row whose id the body's `id_field` repeats.

        Raises IdUnavailableError if a row of another site has that id.
        """
        try:
            row_id = serializers.UUIDField().run_validation(dict(self.request.data).get(id_field))
        except ValidationError:
            return None
        row = model._default_manager.filter(id=row_id).first()
        if row is not None and row.site_id != self.site.id:
            raise IdUnavailableError(id_field, row_id)
        return row
