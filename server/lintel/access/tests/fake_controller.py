"""A loopback HTTP server that authenticates like a controller and sends scripted responses."""

import json
import threading
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import NamedTuple
from urllib.parse import urlsplit

from lintel.access.tests.fake_authentication import BearerScheme


class ReceivedRequest(NamedTuple):
    method: str
    target: str
    body: object = ""


@dataclass
class Reply:
    body: object = ""
    status: int = 200
    headers: dict = field(default_factory=dict)


class RequestHandler(BaseHTTPRequestHandler):
    def handle_request(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
        if self.headers.get_content_type() == "application/json":
            body = json.loads(body)
        self.server.request_headers.append(self.headers)
        scheme = self.server.scheme
        if not scheme.is_authorized(self.command, self.path, self.headers.get("Authorization", "")):
            self.send_reply(Reply(status=401, headers={"WWW-Authenticate": scheme.challenge}))
            return
        self.server.requests.append(ReceivedRequest(self.command, self.path, body))
        self.server.is_responding.wait()
        self.send_reply(
            self.server.replies_by_path.get(urlsplit(self.path).path, self.server.reply)
        )

    def send_reply(self, reply):
        headers, content = dict(reply.headers), reply.body
        if isinstance(content, dict):
            headers["Content-Type"], content = "application/json", json.dumps(content)
        if isinstance(content, str):
            content = content.encode()
        # The client disconnects after a timeout or an oversized response.
        with suppress(OSError):
            self.send_response_only(reply.status)
            for name, value in {"Content-Length": len(content), **headers}.items():
                self.send_header(name, value)
            self.end_headers()
            self.wfile.write(content)

    do_GET = do_POST = do_PUT = handle_request  # noqa: N815


class FakeController(ThreadingHTTPServer):
    """By default, it confirms every request of the generic contract."""

    request_queue_size = 128

    def __init__(self, ssl_context=None):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        if ssl_context:
            self.socket = ssl_context.wrap_socket(self.socket, server_side=True)
        self.url = f"{'https' if ssl_context else 'http'}://127.0.0.1:{self.server_port}"
        self.scheme = BearerScheme()
        self.reply = Reply({"result": "ok"})
        self.replies_by_path = {}
        # `requests` omits those that failed authentication; `request_headers` includes them.
        self.requests = []
        self.request_headers = []
        self.is_responding = threading.Event()
        self.resume_responses()

    def suspend_responses(self):
        self.is_responding.clear()

    def resume_responses(self):
        self.is_responding.set()


@contextmanager
def run_fake_controller(ssl_context=None):
    with FakeController(ssl_context) as controller:
        threading.Thread(target=controller.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield controller
        finally:
            controller.resume_responses()
            controller.shutdown()
