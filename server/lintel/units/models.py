from django.db import models
from django.db.models.functions import Upper
from django.utils.functional import cached_property
from django.utils.translation import gettext_lazy as _

from lintel.core.collations import NATURAL_COLLATION
from lintel.core.lengths import MAX_NAME_LENGTH
from lintel.sites.models import SiteScopedModel


class Unit(SiteScopedModel):
    label = models.CharField(_("unit"), max_length=40, db_collation=NATURAL_COLLATION)
    contact_name = models.CharField(_("main contact"), max_length=MAX_NAME_LENGTH, blank=True)
    instructions = models.TextField(_("instructions for the desk"), max_length=1000, blank=True)
    # A removed unit stays as an inactive row, because its visits and packages refer to it.
    active = models.BooleanField(_("active"), default=True)

    class Meta:
        verbose_name = _("unit")
        verbose_name_plural = _("units")
        constraints = [models.UniqueConstraint(fields=["site", "label"], name="unit_label_unique")]

    def __str__(self) -> str:
        return self.label

    @cached_property
    def resident_list(self) -> list["Resident"]:
        """Loaded once per instance, or for many units by a Prefetch with this `to_attr`."""
        return list(self.residents.all())

    def get_contact_name(self) -> str:
        """Return `contact_name`, or the first resident's name if it is empty."""
        return self.contact_name or next((resident.name for resident in self.resident_list), "")


class Resident(SiteScopedModel):
    unit = models.ForeignKey(Unit, models.CASCADE, related_name="residents", verbose_name=_("unit"))
    name = models.CharField(_("name"), max_length=MAX_NAME_LENGTH)
    # Not unique: a household can share an address, and an owner can have several units.
    email = models.EmailField(_("email"), blank=True)
    phone = models.CharField(_("phone"), max_length=40, blank=True)
    receives_mail = models.BooleanField(_("gets mail about visitors and packages"), default=True)

    class Meta:
        verbose_name = _("resident")
        verbose_name_plural = _("residents")
        ordering = ["name"]
        indexes = [models.Index(Upper("email"), name="resident_email")]

    def __str__(self) -> str:
        return self.name
