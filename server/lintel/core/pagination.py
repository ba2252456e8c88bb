from typing import Any
from urllib.parse import parse_qs, urlsplit

from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import DataError
from rest_framework.exceptions import NotFound, ValidationError
from rest_framework.pagination import CursorPagination
from rest_framework.request import Request
from rest_framework.response import Response


class ForwardCursorPagination(CursorPagination):
    """Returns `{results, next}` in the order of the view's `ordering`, without a COUNT query."""

    page_size = 50
    page_size_query_param = "pageSize"
    max_page_size = 500
    # Rows that tie on the first ordering field, such as all visits inside, are paged by offset.
    # Past DRF's default cutoff of 1,000, `next` would name the same page forever.
    offset_cutoff = 100_000

    def get_ordering(self, request: Request, queryset: Any, view: Any) -> tuple[str, ...]:
        return tuple(view.ordering)

    def paginate_queryset(
        self, queryset: Any, request: Request, view: Any = None
    ) -> list[Any] | None:
        try:
            return super().paginate_queryset(queryset, request, view)
        except (NotFound, DjangoValidationError, DataError) as error:
            raise ValidationError({"cursor": "cursor must be the `next` of a page."}) from error

    def get_paginated_response(self, data: Any) -> Response:
        next_url = self.get_next_link()
        next_cursor = parse_qs(urlsplit(next_url).query)["cursor"][0] if next_url else None
        return Response({"results": data, "next": next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }
