from lintel.access.models.access_event import AccessEvent, FailureReason
from lintel.access.models.access_point import AccessPoint
from lintel.access.models.controller_event import ControllerEvent

__all__ = ["AccessEvent", "AccessPoint", "ControllerEvent", "FailureReason"]
