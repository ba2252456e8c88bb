"""Captures one frame from a camera, connecting only inside its site's `device_networks`."""

import hashlib
import time

import av
import httpx

from lintel.cameras.capture.errors import CAPTURE_ERRORS, classify_error
from lintel.cameras.capture.hls import HlsReader
from lintel.cameras.failures import CameraError, CameraFailure
from lintel.cameras.frames import CapturedFrame
from lintel.cameras.models import Camera
from lintel.cameras.sources import build_checked_source_url
from lintel.core.jpeg import encode_jpeg

CAPTURE_TIMEOUT_SECONDS = 10
MAX_FRAME_PIXELS = 8192 * 4320

RTSP_OPTIONS = {
    "rtsp_transport": "tcp",
    "allowed_media_types": "video",
    # FFmpeg otherwise analyses the stream for about 3 s before it returns a packet.
    "probesize": "32",
    "analyzeduration": "0",
}


def capture_frame(camera: Camera, *, max_size: tuple[int, int]) -> CapturedFrame:
    """Return the camera's latest keyframe, scaled to fit `max_size`, or raise CameraError."""
    is_rtsp = httpx.URL(camera.source_url).scheme == "rtsp"
    deadline = time.monotonic() + CAPTURE_TIMEOUT_SECONDS
    try:
        source = open_rtsp(camera) if is_rtsp else HlsReader(camera, deadline).open_container()
        with source as container:
            frame = decode_first_frame(container, deadline)
    except CAPTURE_ERRORS as error:
        # `from None`: the text of `error` can include the URL and its password.
        raise CameraError(classify_error(error)) from None

    image = frame.to_image()
    image.thumbnail(max_size)
    jpeg_bytes = encode_jpeg(image)
    checksum = hashlib.sha256(f"{frame.pts}".encode() + jpeg_bytes).hexdigest()
    return CapturedFrame(jpeg_bytes, "" if is_rtsp else checksum)


def open_rtsp(camera: Camera) -> av.container.InputContainer:
    return av.open(
        build_checked_source_url(camera),
        "r",
        format="rtsp",
        container_options=RTSP_OPTIONS,
        timeout=CAPTURE_TIMEOUT_SECONDS,
    )


def decode_first_frame(container: av.container.InputContainer, deadline: float) -> av.VideoFrame:
    # `cctx` is None for a codec that FFmpeg cannot decode.
    if not container.streams.video or container.streams.video[0].cctx is None:
        raise CameraError(CameraFailure.NO_VIDEO)
    stream = container.streams.video[0]
    stream.cctx.options = {"max_pixels": str(MAX_FRAME_PIXELS)}
    for packet in container.demux(stream):
        if frames := packet.decode():
            return frames[0]
        # A stream without keyframes keeps sending packets, so no read timeout ends it.
        if time.monotonic() > deadline:
            break
    raise CameraError(CameraFailure.NO_VIDEO)
