from typing import Any

from config.settings.environment import env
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

# A JSON list of {"urls": [...], "username"?, "credential"?}, sent to phones and intercoms.
ICE_SERVERS: list[dict[str, Any]] = env.json("ICE_SERVERS", default=[])

JANUS_URL: str = env.str("JANUS_URL", default="ws://127.0.0.1:8188")
JANUS_API_SECRET: str = env.str("JANUS_API_SECRET", default="")
# Authenticates Kamailio to the HA1 hook, which refuses every request while this is empty.
SIP_HOOK_SECRET: str = env.str("SIP_HOOK_SECRET", default="")
