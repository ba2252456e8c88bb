from lintel.cameras.models import Camera
from lintel.cameras.tests.factories import CameraFactory
from lintel.console.tests.pages import get_form_errors
from lintel.sites.admin_base.scoping import get_row_url

SOURCE_URL = "rtsp://127.0.0.1:9/stream1"


def edit_camera(client, site, **overrides):
    values = {"name": "Lobby", "active": True, "source_url": SOURCE_URL, "username": "viewer"}
    camera = CameraFactory(site=site, password="camera-secret", **values)
    return client.post(get_row_url(camera), {**values, **overrides})


def test_edit_publishes_camera(site, console_client, capture_events):
    with capture_events() as events:
        edit_camera(console_client, site, name="Garage")

    assert events["camera_updated"][0]["name"] == "Garage"


def test_empty_password_keeps_stored_password(site, console_client):
    edit_camera(console_client, site, name="Garage")

    assert Camera.objects.get(name="Garage").password == "camera-secret"


def test_clearing_user_name_clears_password(site, console_client):
    edit_camera(console_client, site, username="")

    assert Camera.objects.get().password == ""


def test_address_outside_device_networks_is_rejected(site, console_client):
    response = edit_camera(console_client, site, source_url="rtsp://127.0.0.2/stream1")

    assert "outside the site's device networks" in get_form_errors(response)["source_url"][0]


def test_address_with_unescaped_password_is_rejected(site, console_client):
    response = edit_camera(console_client, site, source_url="rtsp://admin:ab#12@127.0.0.1/stream1")

    assert "with no user name or password" in get_form_errors(response)["source_url"][0]
