"""The camera, the relay and a player. Use them only inside a network namespace."""

import socket
from contextlib import contextmanager
from itertools import islice
from pathlib import Path

import av
import httpx

from dev.processes import STARTUP_TIMEOUT_SECONDS, is_port_open, run_process, wait_until

DEPLOY_DIRECTORY = Path(__file__).parents[4] / "deploy"
CAMERA_ADDRESS = "192.168.10.30"
CAMERA_CREDENTIALS = ("viewer", "p@ss#word")
CAMERA_HLS_URL = f"http://{CAMERA_ADDRESS}/stream1/index.m3u8"
RELAY_API_URL = "http://127.0.0.1:9997"
RELAY_HLS_URL = "http://127.0.0.1:8888"
RELAY_USER_ID = 61001

PUBLISH_COMMAND = [
    *("ffmpeg", "-nostdin", "-loglevel", "error", "-re"),
    *("-f", "lavfi", "-i", "testsrc=size=320x180:rate=10"),
    *("-c:v", "libx264", "-preset", "ultrafast", "-tune", "zerolatency"),
    *("-pix_fmt", "yuv420p", "-g", "10", "-threads", "1"),
    *("-f", "rtsp", "-rtsp_transport", "tcp", f"rtsp://{CAMERA_ADDRESS}/stream1"),
]


@contextmanager
def run_rtsp_camera():
    with run_process(["mediamtx", Path(__file__).with_name("rtsp_camera.yml")]):
        wait_until(is_camera_listening, timeout_seconds=STARTUP_TIMEOUT_SECONDS)
        with run_process(PUBLISH_COMMAND):
            wait_until(is_camera_streaming, timeout_seconds=STARTUP_TIMEOUT_SECONDS)
            yield


def is_camera_listening():
    with socket.socket() as client:
        # MediaMTX opens its HLS port after its RTSP port.
        return client.connect_ex((CAMERA_ADDRESS, 80)) == 0


def is_camera_streaming():
    return get_status(CAMERA_HLS_URL, auth=CAMERA_CREDENTIALS) == 200


@contextmanager
def run_relay():
    """Run deploy/mediamtx.yml as RELAY_USER_ID, with read access to a checkout that root owns."""
    command = [
        *("setpriv", f"--reuid={RELAY_USER_ID}"),
        *("--inh-caps=+dac_read_search", "--ambient-caps=+dac_read_search"),
        *("mediamtx", DEPLOY_DIRECTORY / "mediamtx.yml"),
    ]
    with run_process(command) as process:
        wait_until(lambda: is_port_open(9997), timeout_seconds=STARTUP_TIMEOUT_SECONDS)
        yield process


def list_relay_paths():
    response = httpx.get(f"{RELAY_API_URL}/v3/paths/list", timeout=60, trust_env=False)
    return [path["name"] for path in response.json()["items"]]


def get_status(url, **options):
    return httpx.get(url, timeout=60, trust_env=False, **options).status_code


def decode_frame_sizes(stream_url, frame_count):
    with av.open(stream_url, container_options={"probesize": "32"}, timeout=60) as container:
        frames = islice(container.decode(video=0), frame_count)
        return [(frame.width, frame.height) for frame in frames]
