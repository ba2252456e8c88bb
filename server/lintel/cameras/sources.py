from urllib.parse import quote

import httpx

from lintel.cameras.models import Camera
from lintel.devices.addresses import resolve_device_address


def build_checked_source_url(camera: Camera) -> str:
    """Return `source_url` with its credentials, for FFmpeg or MediaMTX. Never log the result.

    Raises what resolve_device_address() raises.
    """
    url = httpx.URL(camera.source_url)
    address = resolve_device_address(url.raw_host.decode(), camera.site.device_networks)
    # An HLS source keeps its host name, which TLS and virtual hosts need.
    if url.scheme == "rtsp":
        url = url.copy_with(host=address)
    if camera.username or camera.password:
        userinfo = f"{quote(camera.username, safe='')}:{quote(camera.password, safe='')}"
        url = url.copy_with(userinfo=userinfo.encode())
    return str(url)
