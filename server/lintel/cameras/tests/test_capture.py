import socket
from io import BytesIO

import pytest
from PIL import Image

from lintel.cameras.capture.decoding import capture_frame
from lintel.cameras.failures import CameraError


def get_failure(camera):
    with pytest.raises(CameraError) as error:
        capture_frame(camera, max_size=(640, 640))
    return error.value.failure


@pytest.fixture
def unresponsive_port():
    """A port that accepts connections and never responds."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener.getsockname()[1]


@pytest.fixture
def closed_port():
    with socket.socket() as unused_socket:
        unused_socket.bind(("127.0.0.1", 0))
        yield unused_socket.getsockname()[1]


def test_frame_is_jpeg_that_fits_max_size(camera):
    image = Image.open(BytesIO(capture_frame(camera, max_size=(320, 320)).jpeg_bytes))

    assert (image.format, image.size) == ("JPEG", (320, 180))


def test_capture_requests_only_latest_segment(camera, hls_server):
    hls_server.set_playlist("old.ts", "segment.ts")

    capture_frame(camera, max_size=(640, 640))

    assert list(hls_server.authorization_by_path) == ["/index.m3u8", "/segment.ts"]


def test_credentials_are_sent_to_camera_origin(camera, hls_server):
    camera.username, camera.password = "viewer", "secret"

    capture_frame(camera, max_size=(640, 640))

    assert hls_server.authorization_by_path["/segment.ts"] == "Basic dmlld2VyOnNlY3JldA=="


def test_credentials_are_not_sent_to_other_origin(camera, hls_server, second_hls_server):
    camera.username, camera.password = "viewer", "secret"
    hls_server.set_playlist(f"{second_hls_server.url}/segment.ts")

    capture_frame(camera, max_size=(640, 640))

    assert second_hls_server.authorization_by_path == {"/segment.ts": None}


@pytest.mark.parametrize("scheme", ["http", "rtsp"])
def test_source_outside_device_networks_is_refused(scheme, camera, outside_hls_server):
    camera.source_url = f"{scheme}://127.0.0.2:{outside_hls_server.server_port}/index.m3u8"

    assert get_failure(camera) == "address_not_allowed"


def test_segment_outside_device_networks_is_not_requested(camera, hls_server, outside_hls_server):
    hls_server.set_playlist(f"{outside_hls_server.url}/segment.ts")

    assert get_failure(camera) == "address_not_allowed"
    assert outside_hls_server.authorization_by_path == {}


def test_playlist_cannot_name_local_file(camera, hls_server, tmp_path):
    segment_path = tmp_path / "segment.ts"
    segment_path.write_bytes(hls_server.files["/segment.ts"])
    hls_server.set_playlist(segment_path.as_uri())

    with pytest.raises(CameraError):
        capture_frame(camera, max_size=(640, 640))


@pytest.mark.parametrize("path", ["/index.m3u8", "/segment.ts"])
def test_malformed_file_has_no_video(path, camera, hls_server):
    hls_server.files["/index.m3u8"] += b"#EXT-X-ENDLIST\n"
    hls_server.files[path] = b"<html>Sign in</html>"

    assert get_failure(camera) == "no_video"


def test_segment_over_size_limit_has_no_video(camera, monkeypatch):
    monkeypatch.setattr("lintel.cameras.capture.hls.MAX_FILE_BYTES", 1000)

    assert get_failure(camera) == "no_video"


def test_frame_over_pixel_limit_has_no_video(camera, monkeypatch):
    monkeypatch.setattr("lintel.cameras.capture.decoding.MAX_FRAME_PIXELS", 1000)

    assert get_failure(camera) == "no_video"


def test_request_count_is_limited(camera, hls_server):
    paths = [f"/{index}.m3u8" for index in range(100)]
    hls_server.files |= dict.fromkeys(paths, hls_server.files["/index.m3u8"])
    variants = "".join(f"#EXT-X-STREAM-INF:BANDWIDTH=1\n{path}\n" for path in paths)
    hls_server.files["/index.m3u8"] = f"#EXTM3U\n{variants}".encode()

    get_failure(camera)

    assert len(hls_server.authorization_by_path) == 30


@pytest.mark.parametrize("scheme", ["http", "rtsp"])
def test_closed_port_is_unreachable(scheme, camera, closed_port):
    camera.source_url = f"{scheme}://127.0.0.1:{closed_port}/index.m3u8"

    assert get_failure(camera) == "unreachable"


@pytest.mark.parametrize("scheme", ["http", "rtsp"])
def test_unresponsive_camera_times_out(scheme, camera, unresponsive_port, monkeypatch):
    monkeypatch.setattr("lintel.cameras.capture.decoding.CAPTURE_TIMEOUT_SECONDS", 0.2)
    camera.source_url = f"{scheme}://127.0.0.1:{unresponsive_port}/index.m3u8"

    with pytest.raises(CameraError):
        capture_frame(camera, max_size=(640, 640))
