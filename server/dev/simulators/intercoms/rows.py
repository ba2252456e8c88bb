"""The Intercom rows that the simulator connects as."""

from typing import Any

from lintel.calls.models import Intercom
from lintel.core.tokens import hash_token


def get_simulator_token(intercom: Intercom) -> str:
    """Derive the token from the row, so that the simulator knows it after a restart."""
    return f"simulator-{intercom.id}"


def create_simulated_intercom(**fields: Any) -> Intercom:
    intercom = Intercom(protocol=Intercom.Protocol.WEBSOCKET, **fields)
    intercom.token_hash = hash_token(get_simulator_token(intercom))
    intercom.save()
    return intercom


def list_simulated_intercoms() -> list[Intercom]:
    return [
        intercom
        for intercom in Intercom.objects.order_by("name")
        if intercom.token_hash == hash_token(get_simulator_token(intercom))
    ]
