from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import ValidationError
from django.db import models
from django.utils.translation import gettext_lazy as _

from lintel.core.lengths import (
    MAX_DOCUMENT_LENGTH,
    MAX_NAME_LENGTH,
    MAX_REASON_LENGTH,
    MAX_TYPED_PLATE_LENGTH,
)
from lintel.core.search import split_search_words
from lintel.sites.models import SiteScopedModel
from lintel.units.models import Unit
from lintel.visits.identity import build_identifier_key, split_name_parts
from lintel.visits.models.visit import Visit
from lintel.visits.plates import validate_plate


class DenyListEntry(SiteScopedModel):
    visitor_name = models.CharField(
        _("name"),
        max_length=MAX_NAME_LENGTH,
        blank=True,
        help_text=_("Matches every visitor whose name has all of these words, in any order."),
    )
    document = models.CharField(_("ID document"), max_length=MAX_DOCUMENT_LENGTH, blank=True)
    plate = models.CharField(
        _("licence plate"),
        max_length=MAX_TYPED_PLATE_LENGTH,
        blank=True,
        validators=[validate_plate],
    )
    unit = models.ForeignKey(
        Unit,
        models.CASCADE,
        null=True,
        blank=True,
        related_name="+",
        verbose_name=_("unit"),
        help_text=_("Leave empty for the whole building."),
    )
    reason = models.CharField(
        _("reason"), max_length=MAX_REASON_LENGTH, help_text=_("The desk sees this in the warning.")
    )
    created_at = models.DateTimeField(_("added"), auto_now_add=True)

    # Normalized copies, set by save(). Punctuation can be typed as nothing or as a space, so
    # "O'Brien" has the words ["obrien"] and the parts ["o", "brien"].
    name_words = ArrayField(models.TextField(), default=list, editable=False)
    name_parts = ArrayField(models.TextField(), default=list, editable=False)
    document_key = models.TextField(editable=False)
    plate_key = models.TextField(editable=False)

    class Meta:
        verbose_name = _("deny list entry")
        verbose_name_plural = _("deny list")

    def __str__(self) -> str:
        return self.visitor_name or self.document or self.plate

    def save(self, **options: Any) -> None:
        self.name_words = split_search_words(self.visitor_name)
        self.name_parts = split_name_parts(self.visitor_name)
        self.document_key = build_identifier_key(self.document)
        self.plate_key = build_identifier_key(self.plate)
        super().save(**options)

    def clean(self) -> None:
        if not split_search_words(f"{self.visitor_name} {self.document} {self.plate}"):
            raise ValidationError(_("Enter a name, an ID document or a licence plate."))


class DenyListMatch(SiteScopedModel):
    """A match for which an incident was raised."""

    visit = models.ForeignKey(Visit, models.CASCADE, related_name="+", db_index=False)
    # A constraint would fail a check-in that overlaps the entry's deletion. Orphans are not read.
    entry = models.ForeignKey(DenyListEntry, models.CASCADE, related_name="+", db_constraint=False)
    # False if the match was found in a queued write, whose author saw no warning.
    is_overridden = models.BooleanField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["visit", "entry"], name="deny_list_match_unique"),
        ]

    def __str__(self) -> str:
        return f"{self.visit_id} matches {self.entry_id}"
