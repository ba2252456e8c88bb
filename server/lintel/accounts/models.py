import uuid
from datetime import timedelta
from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from lintel.core.lengths import MAX_NAME_LENGTH
from lintel.sites.models import Site

MAX_PUSH_TOKEN_LENGTH = 200
SESSION_IDLE_TIMEOUT = timedelta(days=30)


class StaffUserManager(BaseUserManager["StaffUser"]):
    @classmethod
    def normalize_email(cls, email: str | None) -> str:
        return (email or "").strip().lower()

    def get_by_natural_key(self, username: str | None) -> "StaffUser":
        return self.get(email=self.normalize_email(username))

    def create_superuser(self, email: str, name: str, password: str) -> "StaffUser":
        operator = self.model(email=self.normalize_email(email), name=name, is_superuser=True)
        operator.set_password(password)
        operator.save()
        return operator


class StaffUser(AbstractBaseUser):
    class Role(models.TextChoices):
        STAFF = "staff", _("Desk staff")
        ADMIN = "admin", _("Administrator")

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    site = models.ForeignKey(
        Site,
        models.PROTECT,
        null=True,
        blank=True,
        related_name="staff_users",
        verbose_name=_("site"),
    )
    email = models.EmailField(_("email"), unique=True)
    name = models.CharField(_("name"), max_length=MAX_NAME_LENGTH)
    role = models.CharField(_("role"), max_length=8, choices=Role, default=Role.STAFF)
    is_active = models.BooleanField(_("active"), default=True)
    is_superuser = models.BooleanField(_("platform operator"), default=False)
    push_token = models.CharField(max_length=MAX_PUSH_TOKEN_LENGTH, blank=True, editable=False)

    objects: ClassVar[StaffUserManager] = StaffUserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"
    REQUIRED_FIELDS = ["name"]

    class Meta:
        verbose_name = _("staff member")
        verbose_name_plural = _("staff")
        constraints = [
            models.CheckConstraint(
                condition=models.Q(email=Lower("email")), name="staff_user_email_lowercase"
            ),
        ]

    def __str__(self) -> str:
        return self.name

    def clean(self) -> None:
        self.email = StaffUserManager.normalize_email(self.email)

    @property
    def has_configured_site(self) -> bool:
        return self.site is not None and self.site.configured

    @property
    def is_site_administrator(self) -> bool:
        return self.site_id is not None and self.role == StaffUser.Role.ADMIN

    @property
    def is_staff(self) -> bool:
        """Django's flag for access to the admin site. It is False for Role.STAFF."""
        return self.is_superuser or self.is_site_administrator

    def get_full_name(self) -> str:
        return self.name

    def get_site(self) -> Site:
        if self.site is None:
            raise Site.DoesNotExist(f"StaffUser {self.id} has no site.")
        return self.site


class StaffSessionQuerySet(models.QuerySet["StaffSession"]):
    def filter_valid(self) -> "StaffSessionQuerySet":
        idle_cutoff = timezone.now() - SESSION_IDLE_TIMEOUT
        return self.filter(user__is_active=True, refreshed_at__gt=idle_cutoff)


class StaffSession(models.Model):
    """One sign-in. Both tokens name it, so deleting the row revokes them."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(StaffUser, models.CASCADE, related_name="sessions")
    refreshed_at = models.DateTimeField(default=timezone.now)

    objects = StaffSessionQuerySet.as_manager()

    def __str__(self) -> str:
        return str(self.id)
