from uuid import UUID

from django.db import transaction

from lintel.accounts.models import StaffUser
from lintel.core.locks import lock_row
from lintel.core.serializers import serialize_row
from lintel.realtime.publishing import publish_event
from lintel.shifts.models import ShiftNote, ShiftNoteConfirmation
from lintel.shifts.queries import select_shift_notes
from lintel.shifts.serializers import ShiftNoteSerializer


@transaction.atomic
def create_shift_note(note_id: UUID, text: str, *, author: StaffUser) -> ShiftNote:
    note = ShiftNote.objects.create(id=note_id, site=author.get_site(), text=text, author=author)
    publish_shift_note(note)
    return note


@transaction.atomic
def confirm_shift_note(note_id: UUID, *, user: StaffUser) -> ShiftNote:
    """Record that `user` read the note. A repeated confirmation keeps the first time."""
    site = user.get_site()
    # The lock makes the published note include a concurrent confirmation.
    lock_row(ShiftNote, id=note_id, site=site)
    confirmation = ShiftNoteConfirmation(site=site, note_id=note_id, user=user)
    ShiftNoteConfirmation.objects.bulk_create([confirmation], ignore_conflicts=True)
    note = select_shift_notes().get(id=note_id)
    publish_shift_note(note)
    return note


def publish_shift_note(note: ShiftNote) -> None:
    publish_event(note.site_id, "shift_note_updated", serialize_row(ShiftNoteSerializer, note))
