from typing import Any

from lintel.access.models import AccessEvent
from lintel.access.services.opening import open_access_point
from lintel.accounts.models import StaffUser
from lintel.calls.errors import CallEndedError, NoLinkedDoorError
from lintel.calls.models import CallLog
from lintel.calls.services.signalling import send_call_to_intercom


def open_call_door(call: CallLog, *, actor: StaffUser, **command: Any) -> AccessEvent:
    """Open the door of the call's intercom. `command` holds the values of OpenCommandSerializer."""
    if call.state == CallLog.State.ENDED:
        raise CallEndedError
    if call.intercom.access_point_id is None:
        raise NoLinkedDoorError

    event = open_access_point(call.intercom.access_point_id, actor=actor, **command)
    if event.result == AccessEvent.Result.OK:
        call.door_opened = True
        call.save(update_fields=["door_opened"])
        send_call_to_intercom(call, "door_opened")
    return event
