# URL schemes of HLS sources that phones play without the relay.
CAMERA_DIRECT_SCHEMES = ["https"]
