from uuid import UUID

from django.db import transaction

from lintel.accounts.models import StaffUser
from lintel.shifts.models import ShiftNote, ShiftNoteConfirmation


@transaction.atomic
def create_shift_note(note_id: UUID, text: str, *, author: StaffUser) -> ShiftNote:
    return ShiftNote.objects.create(id=note_id, site=author.get_site(), text=text, author=author)


def confirm_shift_note(note_id: UUID, *, user: StaffUser) -> None:
    """Record that `user` read the note. A repeated confirmation keeps the first time."""
    note = ShiftNote.objects.get(id=note_id, site=user.get_site())
    confirmation = ShiftNoteConfirmation(site_id=note.site_id, note=note, user=user)
    ShiftNoteConfirmation.objects.bulk_create([confirmation], ignore_conflicts=True)
