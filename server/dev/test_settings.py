"""Settings of pytest and of the server processes that tests start."""

import os

os.environ.setdefault("REDIS_KEY_PREFIX", f"lintel-test-{os.getpid()}")

from dev.settings import *

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
# Otherwise each test client indexes every static file.
WHITENOISE_AUTOREFRESH = True
# A slow machine must not turn no_space into unconfirmed.
PARKING_LOCK_TIMEOUT_MS = 60_000
