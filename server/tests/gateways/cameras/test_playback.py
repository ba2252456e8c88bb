from datetime import timedelta

import httpx
import pytest
import time_machine
from django.utils import timezone

from lintel.cameras.tests.factories import CameraFactory
from lintel.cameras.tokens import issue_stream_token
from tests.gateways.cameras.processes import CAMERA_HLS_URL, decode_frame_sizes, get_status

pytestmark = [pytest.mark.gateway, pytest.mark.usefixtures("hook_server")]


@pytest.fixture
def stream_url(camera, prepare_stream):
    return httpx.URL(prepare_stream(camera))


def fetch_last_playlist_entry(playlist_url):
    lines = httpx.get(playlist_url, timeout=60, trust_env=False).raise_for_status().text.split()
    return playlist_url.join([line for line in lines if not line.startswith("#")][-1])


def test_rtsp_camera_plays(rtsp_server, stream_url):
    assert decode_frame_sizes(str(stream_url), 15) == [(320, 180)] * 15


def test_hls_camera_with_credentials_plays(rtsp_server, camera, prepare_stream):
    camera.source_url = CAMERA_HLS_URL
    camera.save()

    assert decode_frame_sizes(prepare_stream(camera), 15) == [(320, 180)] * 15


def test_missing_token_is_refused(stream_url):
    assert get_status(stream_url.copy_remove_param("token")) == 401


def test_expired_token_is_refused(camera, stream_url):
    with time_machine.travel(timezone.now() - timedelta(seconds=301)):
        token = issue_stream_token(camera.id)

    assert get_status(stream_url.copy_set_param("token", token)) == 401


def test_token_of_other_camera_is_refused(site, stream_url):
    token = issue_stream_token(CameraFactory(site=site, rtsp=True).id)

    assert get_status(stream_url.copy_set_param("token", token)) == 401


def test_segment_without_token_is_refused(rtsp_server, stream_url):
    segment_url = fetch_last_playlist_entry(fetch_last_playlist_entry(stream_url))

    assert get_status(segment_url.copy_remove_param("token")) == 401
