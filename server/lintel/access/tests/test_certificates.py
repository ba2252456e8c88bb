import ssl

import pytest

from lintel.access.tests.fake_authentication import BasicScheme
from lintel.access.tests.fake_controller import Reply, run_fake_controller
from lintel.devices.tests.certificates import generate_certificate

CERTIFICATE, PRIVATE_KEY = generate_certificate()


@pytest.fixture
def controller(tmp_path):
    chain_path = tmp_path / "controller.pem"
    chain_path.write_text(CERTIFICATE + PRIVATE_KEY)
    ssl_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    ssl_context.load_cert_chain(chain_path)
    with run_fake_controller(ssl_context) as controller:
        yield controller


def test_stored_certificate_is_trusted(access_point, open_door):
    access_point.certificate = CERTIFICATE

    assert open_door() is None


def test_self_signed_certificate_is_untrusted_by_default(open_door):
    assert open_door() == "certificate_untrusted"


def test_certificate_of_other_device_is_untrusted(access_point, open_door):
    access_point.certificate, _ = generate_certificate()

    assert open_door() == "certificate_untrusted"


def test_basic_challenge_over_https_gets_credentials(access_point, controller, open_door):
    access_point.driver = "axis"
    access_point.certificate = CERTIFICATE
    controller.scheme = BasicScheme()
    controller.reply = Reply({})

    assert open_door() is None
