import ipaddress
import zoneinfo
from functools import cache

from django.core.exceptions import ValidationError
from django.utils.translation import gettext_lazy as _


@cache
def list_timezone_names() -> list[str]:
    # These two are files of the server's time zone database that phones do not know.
    return sorted(zoneinfo.available_timezones() - {"Factory", "localtime"})


def validate_timezone(name: str) -> None:
    if name not in list_timezone_names():
        raise ValidationError(
            _("“%(name)s” is not a time zone. Use a name such as America/Santiago."),
            params={"name": name},
        )


def validate_network(network: str) -> None:
    try:
        ipaddress.ip_network(network)
    except ValueError as error:
        raise ValidationError(
            _("“%(network)s” is not a network. Use a range such as 192.168.10.0/24."),
            params={"network": network},
        ) from error
