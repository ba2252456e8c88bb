"""Sends call messages to phones and intercoms after the current transaction commits."""

from collections.abc import Mapping
from typing import Any

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

from lintel.calls.models import CallLog
from lintel.calls.payloads import CallAnswerSerializer, CallCandidateSerializer
from lintel.calls.serializers import CallLogSerializer, IntercomCallSerializer
from lintel.core.serializers import serialize_row
from lintel.realtime.publishing import publish_event, publish_to_room, render_payload

# The validated values of IceCandidateSerializer, or None for the end of candidates.
Candidate = dict[str, Any] | None


def send_call_to_phones(call: CallLog, event_name: str) -> None:
    publish_event(call.site_id, event_name, serialize_row(CallLogSerializer, call))


def send_candidate_to_phone(call: CallLog, candidate: Candidate) -> None:
    publish_to_room(call.phone_sid, "call_candidate", serialize_candidate(call, candidate))


def send_call_to_intercom(call: CallLog, message_type: str) -> None:
    send_to_intercom(call, message_type, serialize_row(IntercomCallSerializer, call))


def send_answer_to_intercom(call: CallLog, sdp: str) -> None:
    payload = serialize_row(CallAnswerSerializer, {"call_id": call.id, "sdp": sdp})
    send_to_intercom(call, "answer", payload)


def send_candidate_to_intercom(call: CallLog, candidate: Candidate) -> None:
    send_to_intercom(call, "candidate", serialize_candidate(call, candidate))


def serialize_candidate(call: CallLog, candidate: Candidate) -> dict[str, Any]:
    return serialize_row(CallCandidateSerializer, {"call_id": call.id, "candidate": candidate})


def send_to_intercom(call: CallLog, message_type: str, payload: Mapping[str, Any]) -> None:
    message = {"type": message_type, **render_payload(payload)}

    def send_event() -> None:
        event = {"type": "intercom.message", "message": message}
        async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].send)(call.intercom_channel, event)

    transaction.on_commit(send_event, robust=True)
