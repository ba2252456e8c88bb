from socketserver import StreamRequestHandler, TCPServer
from threading import Thread

import pytest

from lintel.cameras.capture.decoding import capture_frame
from lintel.cameras.failures import CameraError
from lintel.cameras.tests.factories import CameraFactory


class RtspRequestHandler(StreamRequestHandler):
    """Describes `server.sdp`, accepts each request and disconnects after PLAY."""

    def handle(self):
        for sequence_number, method in enumerate(["OPTIONS", "DESCRIBE", "SETUP", "PLAY"], 1):
            while self.rfile.readline().strip():
                pass
            body = self.server.sdp if method == "DESCRIBE" else b""
            headers = (
                f"RTSP/1.0 200 OK\r\nCSeq: {sequence_number}\r\nSession: 1\r\n"
                "Transport: RTP/AVP/TCP;unicast;interleaved=0-1\r\n"
                f"Content-Length: {len(body)}\r\n\r\n"
            )
            self.wfile.write(headers.encode() + body)


@pytest.fixture
def rtsp_server():
    with TCPServer(("127.0.0.1", 0), RtspRequestHandler) as server:
        Thread(target=server.handle_request, daemon=True).start()
        yield server


@pytest.mark.parametrize("codec_name", [b"H264", b"UNKNOWN"])
def test_stream_without_decodable_frame_has_no_video(codec_name, site, rtsp_server):
    rtsp_server.sdp = b"v=0\r\nm=video 0 RTP/AVP 96\r\na=rtpmap:96 %s/90000\r\n" % codec_name
    camera = CameraFactory(
        site=site, source_url=f"rtsp://127.0.0.1:{rtsp_server.server_address[1]}"
    )

    with pytest.raises(CameraError, match="no_video"):
        capture_frame(camera, max_size=(640, 640))
