from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _

from lintel.shifts.models import ShiftNote
from lintel.sites.admin_base.logs import LogAdmin


@admin.register(ShiftNote)
class ShiftNoteAdmin(LogAdmin):
    time_field = "created_at"
    fields = ("created_at", "author", "text", "list_readers")
    list_display = ("created_at", "author", "text", "list_readers")
    list_select_related = ("author",)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return super().get_queryset(request).prefetch_related("confirmations__user")

    @admin.display(description=_("read by"))
    def list_readers(self, note: ShiftNote) -> str:
        return ", ".join(confirmation.user.name for confirmation in note.confirmations.all())
