from urllib.parse import urlsplit

from cryptography.fernet import Fernet, MultiFernet
from django.core.exceptions import ImproperlyConfigured

from config.settings.devices import DEVICE_CREDENTIAL_KEYS
from config.settings.environment import env

MIN_SECRET_KEY_LENGTH = 50

SECRET_KEY: str = env.str("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters.")

try:
    MultiFernet([Fernet(key) for key in DEVICE_CREDENTIAL_KEYS])
except ValueError as error:
    raise ImproperlyConfigured("DEVICE_CREDENTIAL_KEYS must be a list of Fernet keys.") from error

# The origin at which phones and browsers reach the server, such as https://desk.example.com.
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")

# Gateways on the same host call their hooks through the loopback address.
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname, "127.0.0.1"]
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]

CSRF_COOKIE_SECURE = True
SESSION_COOKIE_SECURE = True
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^internal/"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

DATA_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024
