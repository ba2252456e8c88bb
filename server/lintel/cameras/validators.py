from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from lintel.devices.validators import is_valid_device_url

SOURCE_SCHEMES = ("rtsp", "http", "https")


def validate_source_url(source_url: str) -> None:
    if not is_valid_source_url(source_url):
        raise ValidationError(
            _(
                "Enter an RTSP or HLS address such as rtsp://192.168.10.30/stream1, "
                "with no user name or password."
            )
        )


def is_valid_source_url(source_url: str) -> bool:
    return is_valid_device_url(source_url, SOURCE_SCHEMES)
