from urllib.parse import urlsplit

from config.settings.environment import env

SECRET_KEY: str = env.str("SECRET_KEY")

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
