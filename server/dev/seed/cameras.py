from dev.simulators.cameras.modes import Mode, set_mode
from dev.simulators.cameras.rows import create_simulated_camera
from lintel.access.models import AccessPoint
from lintel.accounts.models import StaffUser
from lintel.devices.health import Health, record_health

LIVE_CAMERA_NAMES = ("Main entrance", "Parking barrier", "Pool gate", "Lobby")


def seed_cameras(staff_user: StaffUser) -> None:
    """Create the cameras, and link each to the access point that has its name."""
    site = staff_user.get_site()
    for name in LIVE_CAMERA_NAMES:
        camera = create_simulated_camera(site, name)
        AccessPoint.objects.filter(site=site, name=name).update(camera=camera)

    offline_camera = create_simulated_camera(site, "Service entrance")
    set_mode(offline_camera.id, Mode.OFFLINE)
    record_health(offline_camera, Health.OFFLINE)
