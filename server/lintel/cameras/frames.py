from dataclasses import dataclass


@dataclass(frozen=True)
class CapturedFrame:
    jpeg_bytes: bytes
    # Identifies a frame of an HLS stream. Empty for RTSP, which never serves an old frame.
    checksum: str
