from typing import Any

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.db import models


def build_cipher() -> MultiFernet:
    return MultiFernet(Fernet(key) for key in settings.DEVICE_CREDENTIAL_KEYS)


class EncryptedTextField(models.TextField[str, str]):
    """Text that is stored as a Fernet token. A query can match only the empty string."""

    def get_prep_value(self, value: Any) -> Any:
        plaintext = super().get_prep_value(value)
        return build_cipher().encrypt(plaintext.encode()).decode() if plaintext else plaintext

    def from_db_value(self, value: str | None, expression: Any, connection: Any) -> str | None:
        return build_cipher().decrypt(value).decode() if value else value
