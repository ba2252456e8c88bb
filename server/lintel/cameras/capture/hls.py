import asyncio
import time
from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO

import av
import httpx
from asgiref.sync import async_to_sync

from lintel.cameras.capture.errors import CAPTURE_ERRORS, classify_error
from lintel.cameras.failures import CameraError, CameraFailure
from lintel.cameras.models import Camera
from lintel.devices.http import create_device_client

MAX_FILE_BYTES = 16 * 1024 * 1024
MAX_REQUEST_COUNT = 30

HLS_OPTIONS = {
    # FFmpeg would follow a playlist to any host. These two leave io_open as its only way to read.
    "protocol_whitelist": "none",
    "http_persistent": "0",
    "http_multiple": "0",
    "live_start_index": "-1",
    "probesize": "32",
    "analyzeduration": "0",
}


class HlsReader:
    """Supplies FFmpeg with the playlists and segments of one capture, through the device client."""

    def __init__(self, camera: Camera, deadline: float) -> None:
        self.camera = camera
        self.device_networks = camera.site.device_networks
        self.source_url = httpx.URL(camera.source_url)
        self.deadline = deadline
        self.request_count = 0
        self.request_failure: CameraFailure | None = None

    @contextmanager
    def open_container(self) -> Iterator[av.container.InputContainer]:
        try:
            with av.open(
                str(self.source_url),
                "r",
                format="hls",
                container_options=HLS_OPTIONS,
                io_open=self.open_file,
                timeout=self.deadline - time.monotonic(),
            ) as container:
                yield container
        except (av.FFmpegError, CameraError):
            raise CameraError(self.request_failure or CameraFailure.NO_VIDEO) from None

    def open_file(self, url: str, flags: int, options: dict[str, str]) -> BytesIO:
        """Return an empty file on failure: av prints a callback's exception, URL included."""
        self.request_count += 1
        if self.request_failure or self.request_count > MAX_REQUEST_COUNT:
            return BytesIO()
        try:
            return BytesIO(async_to_sync(self.fetch_file)(httpx.URL(url)))
        except CAPTURE_ERRORS as error:
            self.request_failure = classify_error(error)
            return BytesIO()

    async def fetch_file(self, url: httpx.URL) -> bytes:
        client = create_device_client(
            self.device_networks,
            certificate=self.camera.certificate,
            max_response_bytes=MAX_FILE_BYTES,
            auth=self.get_credentials(url),
        )
        async with asyncio.timeout(self.deadline - time.monotonic()), client:
            response = await client.get(url)
        return response.raise_for_status().content

    def get_credentials(self, url: httpx.URL) -> tuple[str, str] | None:
        """Return the camera's credentials only if `url` has the origin of `source_url`."""
        credentials = (self.camera.username, self.camera.password)
        is_same_origin = (
            url.scheme == self.source_url.scheme and url.netloc == self.source_url.netloc
        )
        return credentials if is_same_origin and any(credentials) else None
