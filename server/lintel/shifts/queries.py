from django.db.models import Prefetch, QuerySet

from lintel.shifts.models import ShiftNote, ShiftNoteConfirmation


def select_shift_notes() -> QuerySet[ShiftNote]:
    """Return notes with the related rows that ShiftNoteSerializer reads."""
    confirmations = Prefetch("confirmations", ShiftNoteConfirmation.objects.select_related("user"))
    return ShiftNote.objects.select_related("author").prefetch_related(confirmations)
