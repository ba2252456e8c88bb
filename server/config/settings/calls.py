from config.settings.storage import REDIS_KEY_PREFIX, REDIS_URL

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # socket_timeout must exceed the layer's 5 s blocking read, or idle WebSockets close.
            "hosts": [{"address": REDIS_URL, "socket_timeout": 15}],
            "prefix": REDIS_KEY_PREFIX,
        },
    },
}
