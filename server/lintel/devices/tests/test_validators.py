import pytest
from django.core.exceptions import ValidationError

from lintel.devices.tests.certificates import generate_certificate
from lintel.devices.validators import (
    count_certificates,
    is_valid_base_url,
    validate_base_url,
    validate_certificate,
)

CERTIFICATE, PRIVATE_KEY = generate_certificate()


@pytest.mark.parametrize(
    "base_url", ["http://127.0.0.1", "https://lobby:12445/", "https://[::1]/relays"]
)
def test_base_url_is_accepted(base_url):
    assert is_valid_base_url(base_url)


@pytest.mark.parametrize(
    "base_url",
    [
        "lobby",
        "ftp://lobby",
        "http://",
        "http://lobby:99999",
        "http://lobby:port",
        "http://admin:secret@lobby",
        "http://lobby?password=secret",
    ],
)
def test_base_url_is_rejected(base_url):
    with pytest.raises(ValidationError):
        validate_base_url(base_url)


def test_certificate_from_text_area_is_parsed():
    assert count_certificates(CERTIFICATE.replace("\n", "\r\n")) == 1


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("certificate", id="not PEM"),
        pytest.param(CERTIFICATE * 2, id="chain"),
        pytest.param(CERTIFICATE + PRIVATE_KEY, id="with private key"),
        pytest.param(f"ñ\n{CERTIFICATE}", id="not ASCII"),
    ],
)
def test_certificate_is_rejected(text):
    with pytest.raises(ValidationError):
        validate_certificate(text)
