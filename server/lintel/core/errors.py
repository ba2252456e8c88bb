from typing import Any
from uuid import UUID

from rest_framework import status
from rest_framework.exceptions import APIException, ValidationError


class ApiError(APIException):
    """An error whose body holds `extra_fields` beside `code` and `detail`."""

    def __init__(self, detail: str | None = None, **extra_fields: Any) -> None:
        super().__init__(detail)
        self.extra_fields = extra_fields


class ConflictError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    default_code = "conflict"


class InvalidTransitionError(ConflictError):
    default_code = "invalid_transition"

    def __init__(self, *, expected_state: str, actual_state: str) -> None:
        super().__init__(f"Expected state '{expected_state}', got '{actual_state}'.")


class BodyTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "body_too_large"

    def __init__(self, *, max_bytes: int) -> None:
        super().__init__(f"Request body exceeds {max_bytes} bytes.")


class IdUnavailableError(ValidationError):
    """The client chose an id that an unrelated row already has."""

    def __init__(self, id_field: str, row_id: UUID) -> None:
        super().__init__({id_field: f"Id {row_id} is not available."})
