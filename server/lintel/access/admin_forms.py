from typing import Any

from django.utils.translation import gettext_lazy as _

from lintel.access.drivers.registry import DRIVERS
from lintel.access.models import AccessPoint
from lintel.devices.admin_forms import DeviceForm

DRIVER_FIELDS = (
    "username",
    "password",
    "api_token",
    "output_number",
    "door_identifier",
    "pulse_seconds",
)


def build_display_condition(field_name: str) -> str:
    """Return the Alpine.js expression that shows `field_name` only for the drivers that read it."""
    drivers = [name for name, driver in DRIVERS.items() if field_name in driver.field_names]
    return " || ".join(f"driver == '{name}'" for name in drivers)


class AccessPointForm(DeviceForm):
    address_field = "base_url"
    secret_fields = ("password", "api_token")

    class Meta:
        help_texts = {
            "is_default": _("A visit's screen opens the default door, or the default barrier."),
            "camera": _("Optional. It takes a picture when the door is forced."),
        }

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        driver = DRIVERS.get(self.data.get("driver", ""))
        self.used_fields = driver.field_names if driver else DRIVER_FIELDS
        for name in DRIVER_FIELDS:
            is_stored_secret = name in self.secret_fields and getattr(self.instance, name)
            self.fields[name].required = not is_stored_secret

    def clean(self) -> None:
        self.check_address_allowed()
        for name in DRIVER_FIELDS:
            if name not in self.used_fields:
                self.reset_field(name)
            elif name in self.secret_fields:
                self.restore_secret(name)

    def reset_field(self, name: str) -> None:
        """Discard the value and errors of `name`: the browser also submits hidden fields."""
        self.errors.pop(name, None)
        self.cleaned_data[name] = getattr(AccessPoint(), name)
