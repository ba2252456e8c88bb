import ssl

import httpx
import pytest

from tests.gateways.deployment.nginx import run_nginx

pytestmark = [pytest.mark.gateway, pytest.mark.usefixtures("hook_server", "rtsp_server")]


@pytest.fixture
def player(settings, tmp_path):
    with run_nginx(tmp_path, https_port=443, daphne_ports=[8000, 8001], relay_port=8888) as nginx:
        settings.MEDIAMTX_HLS_URL = f"{nginx.url}/streams"
        ssl_context = ssl.create_default_context(cafile=nginx.certificate_path)
        with httpx.Client(verify=ssl_context, timeout=60, trust_env=False) as client:
            yield client


def fetch_last_entry(player, playlist):
    entries = [line for line in playlist.raise_for_status().text.split() if line[0] != "#"]
    return player.get(playlist.url.join(entries[-1]))


def test_segment_is_served_through_nginx(player, camera, prepare_stream):
    media_playlist = fetch_last_entry(player, player.get(prepare_stream(camera)))

    segment = fetch_last_entry(player, media_playlist)

    assert (segment.status_code, segment.headers["Content-Type"]) == (200, "video/mp4")
