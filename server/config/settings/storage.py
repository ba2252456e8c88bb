from config.settings.environment import BASE_DIR, env

database = env.db("DATABASE_URL")
database["ENGINE"] = "lintel.core.postgresql"
database.setdefault("OPTIONS", {})["pool"] = {
    "min_size": 2,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    # Restarts the exponential backoff, whose delay would otherwise reach two minutes in an outage.
    "reconnect_timeout": 5,
}
DATABASES = {"default": database}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
PARKING_LOCK_TIMEOUT_MS = 5000

REDIS_URL: str = env.str("REDIS_URL")
# Namespaces keys and pub/sub channels, so that several installations can share one Redis.
REDIS_KEY_PREFIX: str = env.str("REDIS_KEY_PREFIX", default="lintel")
REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 0.5, "socket_timeout": 0.5}

CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": REDIS_KEY_PREFIX,
        "OPTIONS": REDIS_TIMEOUT_OPTIONS,
    },
}

MEDIA_ROOT: str = env.str("MEDIA_ROOT")
STATIC_ROOT: str | None = env.str("STATIC_ROOT", default=str(BASE_DIR / "staticfiles"))
STATIC_URL = "static/"
