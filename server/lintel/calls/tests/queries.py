from lintel.calls.models import CallLog


def get_call_status(call):
    """Return the stored (state, outcome, end_reason) of `call`."""
    return CallLog.objects.values_list("state", "outcome", "end_reason").get(id=call.id)
