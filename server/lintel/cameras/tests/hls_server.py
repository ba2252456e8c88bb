from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from zoneinfo import ZoneInfo

from dev.simulators.cameras.stream import encode_segment


class HlsRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.authorization_by_path[self.path] = self.headers["Authorization"]
        content = self.server.files.get(self.path)
        self.send_response(404 if content is None else self.server.status_code)
        self.end_headers()
        self.wfile.write(content or b"")

    def log_message(self, *args):
        """Write no access log, so that tests can assert on stderr."""


class HlsServer(ThreadingHTTPServer):
    def __init__(self, address):
        super().__init__((address, 0), HlsRequestHandler)
        self.url = f"http://{address}:{self.server_port}"
        self.status_code = 200
        self.authorization_by_path = {}
        self.files = {}
        self.set_playlist("segment.ts")
        self.set_segment(0)

    def set_playlist(self, *segment_urls):
        entries = "".join(f"#EXTINF:1,\n{url}\n" for url in segment_urls)
        self.files["/index.m3u8"] = f"#EXTM3U\n#EXT-X-TARGETDURATION:1\n{entries}".encode()

    def set_segment(self, segment_index):
        self.files["/segment.ts"] = encode_segment("Lobby", ZoneInfo("UTC"), segment_index)


@contextmanager
def run_hls_server(address):
    with HlsServer(address) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
