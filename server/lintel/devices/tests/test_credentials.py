from cryptography.fernet import Fernet
from django.db.models import TextField
from django.db.models.functions import Cast

from lintel.access.models import AccessPoint
from lintel.access.tests.factories import AccessPointFactory
from lintel.devices.tokens import find_device_by_token, issue_device_token


def test_password_is_stored_encrypted(db, settings):
    AccessPointFactory(password="contraseña")

    ciphertext = AccessPoint.objects.values_list(Cast("password", TextField()), flat=True).get()

    assert Fernet(settings.DEVICE_CREDENTIAL_KEYS[0]).decrypt(ciphertext).decode() == "contraseña"


def test_previous_key_still_decrypts(db, settings):
    AccessPointFactory(password="contraseña")

    settings.DEVICE_CREDENTIAL_KEYS = [Fernet.generate_key(), *settings.DEVICE_CREDENTIAL_KEYS]

    assert AccessPoint.objects.get().password == "contraseña"


def test_token_identifies_device(db):
    device = AccessPointFactory()

    assert find_device_by_token(AccessPoint.objects.all(), issue_device_token(device)) == device


def test_token_is_not_stored(db):
    token = issue_device_token(AccessPointFactory())

    assert token not in str(AccessPoint.objects.values().get())


def test_new_token_revokes_previous_token(db):
    device = AccessPointFactory()
    previous_token = issue_device_token(device)

    issue_device_token(device)

    assert find_device_by_token(AccessPoint.objects.all(), previous_token) is None
