"""Development settings: the production settings with local defaults and plain HTTP."""

import os
from pathlib import Path
from urllib.parse import urlsplit

SERVER_PORT = int(os.environ.get("SERVER_PORT", "8000"))
SIMULATOR_PORT = int(os.environ.get("SIMULATOR_PORT", "8090"))
SIMULATOR_URL = f"http://127.0.0.1:{SIMULATOR_PORT}"

database_url = os.environ.setdefault("DATABASE_URL", "postgres:///lintel_dev")
database_name = urlsplit(database_url).path.lstrip("/")
DEV_DATA_DIRECTORY = Path(__file__).resolve().parents[1] / ".data" / database_name

os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ.setdefault("REDIS_KEY_PREFIX", database_name)
os.environ.setdefault("PUBLIC_URL", f"http://127.0.0.1:{SERVER_PORT}")
os.environ.setdefault("SECRET_KEY", "development-only-secret-key-never-used-in-production")
os.environ.setdefault("DEVICE_CREDENTIAL_KEYS", "ZGV2ZWxvcG1lbnQtb25seS1jcmVkZW50aWFsLWtleSE=")
os.environ.setdefault("DEFAULT_FROM_EMAIL", "Lintel <desk@lintel.example>")
os.environ.setdefault("MEDIA_ROOT", str(DEV_DATA_DIRECTORY / "media"))

from config.settings import *

INSTALLED_APPS += ["corsheaders", "dev"]
MIDDLEWARE.insert(0, "corsheaders.middleware.CorsMiddleware")

# The browser preview is served from another loopback port.
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(127\.0\.0\.1|localhost):\d+$"]
CORS_EXPOSE_HEADERS = ["X-Server-Time"]

ALLOWED_HOSTS += ["localhost"]
CSRF_COOKIE_SECURE = False
SESSION_COOKIE_SECURE = False
SECURE_SSL_REDIRECT = False
CAMERA_DIRECT_SCHEMES = ["https", "http"]

# Keeps request paths and exception messages, which production omits.
LOGGING["formatters"]["default"]["class"] = "logging.Formatter"

STATIC_ROOT = None
WHITENOISE_USE_FINDERS = True

EMAIL_BACKEND = "django.core.mail.backends.filebased.EmailBackend"
EMAIL_FILE_PATH = DEV_DATA_DIRECTORY / "mail"
CELERY_BEAT_SCHEDULER = "celery.beat:Scheduler"
