from lintel.access.models.access_event import INCONCLUSIVE_REASONS, AccessEvent, FailureReason
from lintel.access.models.access_point import AccessPoint
from lintel.access.models.controller_event import ControllerEvent

__all__ = ["INCONCLUSIVE_REASONS", "AccessEvent", "AccessPoint", "ControllerEvent", "FailureReason"]
