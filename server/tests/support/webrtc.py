"""An aiortc peer that stands in for the media side of a phone."""

import asyncio
import threading
from array import array
from contextlib import contextmanager, suppress
from unittest.mock import patch

from aiortc import RTCConfiguration, RTCPeerConnection, RTCSessionDescription
from aiortc.mediastreams import MediaStreamError

from dev.simulators.intercoms.media import CANDIDATE_LINE_PATTERN, ToneTrack


def get_peak_amplitude(pcm_bytes):
    """Return the largest sample of signed 16-bit audio."""
    return max(array("h", pcm_bytes), default=0)


class WebRtcPhone:
    def __init__(self, socket, loop):
        self.socket = socket
        self.loop = loop
        self.peer = None
        self.video_frame_count = 0
        self.peak_amplitude = 0

    def answer_next_call(self):
        """Answer, then trickle the candidates as the app does. Return the call's id."""
        call = self.socket.wait_for_event("call_ringing")
        sdp = self.run_coroutine(self.create_answer(call["offer"]["sdp"]))
        candidate_line = CANDIDATE_LINE_PATTERN.search(sdp)[0].removeprefix("a=")
        candidate = {"candidate": candidate_line, "sdpMid": None, "sdpMLineIndex": 0}

        self.send_event("call_answer", callId=call["id"], sdp=CANDIDATE_LINE_PATTERN.sub("", sdp))
        self.send_event("call_candidate", callId=call["id"], candidate=candidate)
        self.send_event("call_candidate", callId=call["id"], candidate=None)
        return call["id"]

    def send_event(self, event_name, **payload):
        assert self.socket.call(event_name, payload) == {"error": None}

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result(timeout=60)

    async def create_answer(self, offer_sdp):
        self.peer = RTCPeerConnection(RTCConfiguration(iceServers=[]))
        self.peer.on("track", self.measure_track)
        await self.peer.setRemoteDescription(RTCSessionDescription(offer_sdp, "offer"))
        self.peer.addTrack(ToneTrack())
        for transceiver in self.peer.getTransceivers():
            transceiver.direction = "sendrecv"
        await self.peer.setLocalDescription(await self.peer.createAnswer())
        return self.peer.localDescription.sdp

    async def measure_track(self, track):
        with suppress(MediaStreamError):
            while frame := await track.recv():
                if track.kind == "video":
                    self.video_frame_count += 1
                else:
                    pcm_bytes = bytes(frame.planes[0])[: frame.samples * 2]
                    self.peak_amplitude = max(self.peak_amplitude, get_peak_amplitude(pcm_bytes))


@contextmanager
def run_webrtc_phone(socket, host_address):
    """Yield a WebRtcPhone whose media uses only `host_address`, with its event loop in a thread."""
    loop = asyncio.new_event_loop()
    thread = threading.Thread(target=loop.run_forever, daemon=True)
    thread.start()
    phone = WebRtcPhone(socket, loop)
    try:
        with patch("aioice.ice.get_host_addresses", return_value=[host_address]):
            yield phone
    finally:
        if phone.peer:
            phone.run_coroutine(phone.peer.close())
        loop.call_soon_threadsafe(loop.stop)
        thread.join()
        loop.close()
