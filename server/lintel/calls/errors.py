from uuid import UUID

from rest_framework import status
from rest_framework.exceptions import APIException, NotFound

from lintel.core.errors import ConflictError


class CallNotFoundError(NotFound):
    def __init__(self, call_id: UUID) -> None:
        super().__init__(f"Call {call_id} does not exist.")


class CallAnsweredError(ConflictError):
    default_code = "call_answered"
    default_detail = "The call was already answered."


class CallEndedError(ConflictError):
    default_code = "call_ended"
    default_detail = "The call has ended."


class NotCallParticipantError(ConflictError):
    default_code = "not_call_participant"
    default_detail = "This socket did not answer the call."


class IntercomBusyError(ConflictError):
    default_code = "intercom_busy"
    default_detail = "The intercom already has a call in progress."


class ConnectionRevokedError(ConflictError):
    default_code = "connection_revoked"
    default_detail = "The intercom was deactivated, has a new secret or has a newer connection."


class NoLinkedDoorError(ConflictError):
    default_code = "no_linked_door"
    default_detail = "The intercom has no accessPointId."


class DatabaseUnavailableError(APIException):
    default_code = "server_error"
    default_detail = "The database is unavailable."


class TaskQueueUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "server_error"
    default_detail = "The task queue is unavailable."
