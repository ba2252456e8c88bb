from django.conf import settings

from lintel.cameras.models import Camera
from lintel.sites.models import Site


def build_playlist_url(camera: Camera) -> str:
    return f"{settings.SIMULATOR_URL}/cameras/{camera.id}/index.m3u8"


def create_simulated_camera(site: Site, name: str) -> Camera:
    camera = Camera(site=site, name=name)
    camera.source_url = build_playlist_url(camera)
    camera.save()
    return camera


def list_simulated_cameras() -> list[Camera]:
    cameras = Camera.objects.select_related("site").order_by("site__created_at", "name")
    return [camera for camera in cameras if camera.source_url == build_playlist_url(camera)]
