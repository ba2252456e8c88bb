import httpx
from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from lintel.devices.validators import MAX_PORT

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
    try:
        url = httpx.URL(source_url)
    except httpx.InvalidURL:
        return False
    has_origin = url.scheme in SOURCE_SCHEMES and bool(url.raw_host)
    has_valid_port = url.port is None or 0 < url.port <= MAX_PORT
    return has_origin and has_valid_port and not (url.userinfo or url.fragment)
