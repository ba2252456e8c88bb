from collections.abc import Collection

import httpx
from cryptography import x509
from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

MAX_PORT = 65535


def validate_base_url(base_url: str) -> None:
    if not is_valid_base_url(base_url):
        raise ValidationError(
            _("Enter an address such as https://192.168.10.20, with no user name or password.")
        )


def is_valid_base_url(base_url: str) -> bool:
    # The URL is stored unencrypted, and a query can hold a credential.
    return is_valid_device_url(base_url, ("http", "https")) and not httpx.URL(base_url).query


def is_valid_device_url(device_url: str, schemes: Collection[str]) -> bool:
    try:
        url = httpx.URL(device_url)
    except httpx.InvalidURL:
        return False

    has_origin = url.scheme in schemes and bool(url.raw_host)
    has_valid_port = url.port is None or 0 < url.port <= MAX_PORT
    return has_origin and has_valid_port and not (url.userinfo or url.fragment)


def validate_certificate(certificate: str) -> None:
    if count_certificates(certificate) != 1 or "PRIVATE KEY" in certificate:
        raise ValidationError(
            _("Paste the device's own certificate, from BEGIN CERTIFICATE to END CERTIFICATE.")
        )


def count_certificates(pem_text: str) -> int:
    try:
        return len(x509.load_pem_x509_certificates(pem_text.encode("ascii")))
    except ValueError:
        return 0
