from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from lintel.accounts.models import StaffUser
from lintel.sites.models import SiteScopedModel

MAX_NOTE_LENGTH = 2000


class ShiftNote(SiteScopedModel):
    text = models.TextField(_("note"), max_length=MAX_NOTE_LENGTH)
    author = models.ForeignKey(
        StaffUser, models.PROTECT, related_name="+", verbose_name=_("written by")
    )
    created_at = models.DateTimeField(_("written"), default=timezone.now)

    class Meta:
        verbose_name = _("shift note")
        verbose_name_plural = _("shift notes")
        indexes = [models.Index(fields=["site", "-created_at", "-id"], name="shift_note_feed")]

    def __str__(self) -> str:
        return self.text


class ShiftNoteConfirmation(SiteScopedModel):
    note = models.ForeignKey(
        ShiftNote, models.CASCADE, related_name="confirmations", db_index=False
    )
    user = models.ForeignKey(StaffUser, models.PROTECT, related_name="+", verbose_name=_("read by"))
    confirmed_at = models.DateTimeField(_("read"), default=timezone.now)

    class Meta:
        verbose_name = _("read confirmation")
        verbose_name_plural = _("read confirmations")
        ordering = ["confirmed_at"]
        constraints = [
            models.UniqueConstraint(fields=["note", "user"], name="shift_note_confirmation_unique"),
        ]

    def __str__(self) -> str:
        return self.user.name
