import factory

from lintel.cameras.models import Camera
from lintel.sites.tests.factories import SiteScopedFactory


class CameraFactory(SiteScopedFactory):
    class Meta:
        model = Camera

    class Params:
        rtsp = factory.Trait(
            source_url="rtsp://192.168.10.30/stream1", username="viewer", password="camera-secret"
        )

    name = "Lobby"
    # Outside the device_networks of SiteFactory, so no test connects to it.
    source_url = "https://192.168.10.30/index.m3u8"
