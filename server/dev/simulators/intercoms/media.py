"""The WebRTC peer of one simulated call."""

import asyncio
import math
import re
import time
from array import array
from collections import Counter
from contextlib import suppress

import av
from aiortc import (
    AudioStreamTrack,
    MediaStreamTrack,
    RTCConfiguration,
    RTCPeerConnection,
    RTCSessionDescription,
    VideoStreamTrack,
)
from aiortc.mediastreams import MediaStreamError
from PIL import Image, ImageDraw, ImageFont

FRAME_SIZE = (480, 360)
CAPTION_FONT = ImageFont.load_default(22)
TONE_FREQUENCY_HZ = 400
TONE_AMPLITUDE = 2000
TONE_DURATION_SECONDS = 0.2
TONE_INTERVAL_SECONDS = 2
CANDIDATE_LINE_PATTERN = re.compile(r"^a=(candidate:|end-of-candidates).*\n", re.MULTILINE)


class ToneTrack(AudioStreamTrack):
    """A short tone every TONE_INTERVAL_SECONDS."""

    async def recv(self) -> av.AudioFrame:
        frame = await super().recv()
        assert isinstance(frame, av.AudioFrame)
        if (frame.time or 0) % TONE_INTERVAL_SECONDS < TONE_DURATION_SECONDS:
            phase_step = math.tau * TONE_FREQUENCY_HZ / frame.sample_rate
            phases = (index * phase_step for index in range(frame.samples))
            samples = array("h", (int(TONE_AMPLITUDE * math.sin(phase)) for phase in phases))
            frame.planes[0].update(samples.tobytes())
        return frame


class VisitorTrack(VideoStreamTrack):
    """A moving silhouette under the intercom's name and a clock."""

    def __init__(self, caption: str) -> None:
        super().__init__()
        self.caption = caption

    async def recv(self) -> av.VideoFrame:
        pts, time_base = await self.next_timestamp()
        frame = av.VideoFrame.from_image(draw_visitor(self.caption, float(pts * time_base)))
        frame.pts = pts
        frame.time_base = time_base
        return frame


def draw_visitor(caption: str, elapsed_seconds: float) -> Image.Image:
    image = Image.new("RGB", FRAME_SIZE, "#64748b")
    canvas = ImageDraw.Draw(image)
    center_x = FRAME_SIZE[0] / 2 + 24 * math.sin(elapsed_seconds * 1.5)
    canvas.rectangle((0, 250, *FRAME_SIZE), fill="#475569")
    canvas.ellipse((center_x - 110, 235, center_x + 110, 480), fill="#1e293b")
    canvas.circle((center_x, 180), 55, fill="#d6b08c")
    text = f"{caption}\n{time.strftime('%H:%M:%S')}"
    canvas.text((FRAME_SIZE[0] / 2, 60), text, font=CAPTION_FONT, anchor="ma", align="center")
    return image


class MediaSession:
    def __init__(self, caption: str) -> None:
        # aiortc's default configuration names a public STUN server.
        self.peer = RTCPeerConnection(RTCConfiguration(iceServers=[]))
        self.peer.addTrack(ToneTrack())
        self.peer.addTrack(VisitorTrack(caption))
        self.peer.on("track", self.start_counting_frames)
        self.frame_counts_by_kind: Counter[str] = Counter()
        self.receiver_tasks: list[asyncio.Task[None]] = []

    async def create_offer(self) -> str:
        await self.peer.setLocalDescription(await self.peer.createOffer())
        return self.peer.localDescription.sdp

    async def accept_answer(self, sdp: str) -> None:
        # A `.local` candidate would cause an mDNS query. The phone's connectivity checks to the
        # offer's loopback candidate reveal its address instead.
        sdp = CANDIDATE_LINE_PATTERN.sub("", sdp)
        await self.peer.setRemoteDescription(RTCSessionDescription(sdp, "answer"))

    def start_counting_frames(self, track: MediaStreamTrack) -> None:
        self.receiver_tasks.append(asyncio.create_task(self.count_frames(track)))

    async def count_frames(self, track: MediaStreamTrack) -> None:
        with suppress(MediaStreamError):
            while True:
                await track.recv()
                self.frame_counts_by_kind[track.kind] += 1

    async def close(self) -> None:
        await self.peer.close()
        for task in self.receiver_tasks:
            task.cancel()
