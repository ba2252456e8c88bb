from config.settings.environment import env
from config.settings.security import PUBLIC_URL

# URL schemes of HLS sources that phones play without the relay.
CAMERA_DIRECT_SCHEMES = ["https"]

# The control API of MediaMTX, such as http://127.0.0.1:9997. Empty when there is no relay.
MEDIAMTX_API_URL: str = env.str("MEDIAMTX_API_URL", default="").rstrip("/")
# The URL at which phones reach the HLS server of MediaMTX.
MEDIAMTX_HLS_URL: str = env.str("MEDIAMTX_HLS_URL", default=f"{PUBLIC_URL}/streams").rstrip("/")
