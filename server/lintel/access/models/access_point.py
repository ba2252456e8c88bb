from django.core.validators import MaxValueValidator, MinValueValidator, RegexValidator
from django.db import models
from django.utils.translation import gettext_lazy as _

from lintel.alerts.models import SubjectType
from lintel.cameras.models import Camera
from lintel.devices.fields import EncryptedTextField
from lintel.devices.models import TokenDevice
from lintel.devices.validators import validate_base_url, validate_certificate


class AccessPoint(TokenDevice):
    class Type(models.TextChoices):
        DOOR = "door", _("Door")
        BARRIER = "barrier", _("Barrier")

    class Driver(models.TextChoices):
        GENERIC = "generic", _("Generic HTTP")
        TWO_N = "2n", "2N"
        AXIS = "axis", "Axis"
        DAHUA = "dahua", "Dahua"
        HIKVISION = "hikvision", "Hikvision"
        SHELLY = "shelly", "Shelly"
        UNIFI = "unifi", "UniFi Access"

    subject_type = SubjectType.ACCESS_POINT

    type = models.CharField(_("type"), max_length=8, choices=Type, default=Type.DOOR)
    is_default = models.BooleanField(_("visitors use it by default"), default=False)
    camera = models.ForeignKey(
        Camera,
        models.SET_NULL,
        null=True,
        blank=True,
        related_name="access_points",
        verbose_name=_("camera"),
    )
    reports_every_unlock = models.BooleanField(
        _("reports every unlock and exit"),
        default=False,
        help_text=_(
            "Any other opening then raises a forced-door alarm. "
            "Leave this off if a key or an inside handle opens the door unreported."
        ),
    )

    # Each driver declares which of the fields below it reads.
    driver = models.CharField(
        _("controller"), max_length=16, choices=Driver, default=Driver.GENERIC
    )
    base_url = models.CharField(
        _("address"),
        max_length=200,
        validators=[validate_base_url],
        help_text=_("For example https://192.168.10.20"),
    )
    certificate = models.TextField(
        _("certificate"),
        max_length=8000,
        blank=True,
        validators=[validate_certificate],
        help_text=_("For an https address with a self-signed certificate, paste it here as PEM."),
    )
    username = EncryptedTextField(_("user name"), max_length=200, blank=True)
    password = EncryptedTextField(_("password"), max_length=200, blank=True)
    api_token = EncryptedTextField(
        _("API token"),
        max_length=500,
        blank=True,
        validators=[RegexValidator(r"^[!-~]+\Z", _("A token has no spaces or accents."))],
    )
    output_number = models.PositiveSmallIntegerField(
        _("door or relay number"),
        default=1,
        validators=[MinValueValidator(1), MaxValueValidator(128)],
        help_text=_("The controller's first door or relay is 1."),
    )
    door_identifier = models.CharField(_("door ID in the controller"), max_length=120, blank=True)
    pulse_seconds = models.PositiveSmallIntegerField(
        _("seconds to stay unlocked"),
        default=3,
        validators=[MinValueValidator(1), MaxValueValidator(30)],
    )

    class Meta:
        verbose_name = _("door")
        verbose_name_plural = _("doors")
        constraints = [
            models.UniqueConstraint(
                fields=["site", "type"],
                condition=models.Q(is_default=True),
                name="access_point_one_default_per_type",
            ),
        ]
