from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone
from django_filters import rest_framework as filters

from lintel.shifts.models import ShiftNote

# Covers a long weekend without showing a new employee every earlier note.
UNREAD_NOTE_MAX_AGE = timedelta(days=7)


class ShiftNoteFilter(filters.FilterSet):
    unread = filters.BooleanFilter(
        method="filter_unread",
        help_text="Only others' notes of the last 7 days that the user has not confirmed.",
    )

    def filter_unread(
        self, notes: QuerySet[ShiftNote], name: str, unread: bool
    ) -> QuerySet[ShiftNote]:
        if not unread:
            return notes
        user = self.request.user
        recent_notes = notes.filter(created_at__gt=timezone.now() - UNREAD_NOTE_MAX_AGE)
        return recent_notes.exclude(author=user).exclude(confirmations__user=user)
