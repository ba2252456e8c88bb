"""A live HLS stream without a running encoder.

Segment N is second N of the Unix epoch, so a playlist is computed from the clock and a segment is
encoded when it is first requested.
"""

from datetime import datetime
from functools import lru_cache
from io import BytesIO
from zoneinfo import ZoneInfo

import av

from dev.simulators.cameras.scenes.rendering import FRAME_HEIGHT, FRAME_WIDTH, render_frame

FRAMES_PER_SECOND = 10
PLAYLIST_SEGMENT_COUNT = 6
ENCODER_OPTIONS = {"preset": "ultrafast", "tune": "zerolatency", "threads": "1"}


def build_playlist(end_index: int) -> str:
    """Return the playlist of the segments just before `end_index`."""
    start_index = end_index - PLAYLIST_SEGMENT_COUNT
    lines = [
        "#EXTM3U",
        "#EXT-X-VERSION:3",
        "#EXT-X-TARGETDURATION:1",
        f"#EXT-X-MEDIA-SEQUENCE:{start_index}",
        *(f"#EXTINF:1.000,\n{index}.ts" for index in range(start_index, end_index)),
    ]
    return "\n".join(lines) + "\n"


@lru_cache(maxsize=64)
def encode_segment(camera_name: str, zone_info: ZoneInfo, segment_index: int) -> bytes:
    output = BytesIO()
    with av.open(output, "w", format="mpegts") as container:
        stream = container.add_stream("libx264", FRAMES_PER_SECOND, dict(ENCODER_OPTIONS))
        stream.cctx.width, stream.cctx.height = FRAME_WIDTH, FRAME_HEIGHT
        first_pts = segment_index * FRAMES_PER_SECOND
        for pts in range(first_pts, first_pts + FRAMES_PER_SECOND):
            local_time = datetime.fromtimestamp(pts / FRAMES_PER_SECOND, zone_info)
            frame = av.VideoFrame.from_image(render_frame(camera_name, local_time))
            frame.pts = pts
            container.mux(stream.encode(frame))
        container.mux(stream.encode())
    return output.getvalue()
