from lintel.calls.models.call_log import RING_TIMEOUT, CallLog
from lintel.calls.models.connections import (
    HEARTBEAT_INTERVAL_SECONDS,
    IntercomConnection,
    PhoneConnection,
)
from lintel.calls.models.intercom import Intercom, generate_sip_username

__all__ = [
    "HEARTBEAT_INTERVAL_SECONDS",
    "RING_TIMEOUT",
    "CallLog",
    "Intercom",
    "IntercomConnection",
    "PhoneConnection",
    "generate_sip_username",
]
