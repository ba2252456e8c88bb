from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone
from django_filters import rest_framework as filters

from lintel.shifts.models import ShiftNote

# Covers a long weekend without showing a new employee every earlier note.
RECENT_NOTE_MAX_AGE = timedelta(days=7)


class ShiftNoteFilter(filters.FilterSet):
    recent = filters.BooleanFilter(
        method="filter_recent", help_text="If true, only the notes of the last 7 days."
    )

    def filter_recent(
        self, notes: QuerySet[ShiftNote], name: str, is_recent: bool
    ) -> QuerySet[ShiftNote]:
        cutoff = timezone.now() - RECENT_NOTE_MAX_AGE
        return notes.filter(created_at__gt=cutoff) if is_recent else notes
