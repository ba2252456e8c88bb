from datetime import timedelta
from io import BytesIO

import time_machine
from django.utils import timezone

from dev.simulators.cameras.scenes.rendering import render_frame
from dev.simulators.controllers.state import OFFLINE_DOOR_NAME, create_simulated_access_point
from lintel.access.models import AccessEvent, AccessPoint, ControllerEvent
from lintel.access.services.controller_events import ControllerReport, record_controller_event
from lintel.access.services.events import record_access_event
from lintel.accounts.models import StaffUser
from lintel.alerts.models import Incident
from lintel.alerts.services import (
    acknowledge_incident,
    attach_snapshot,
    raise_incident,
    resolve_incident,
)
from lintel.devices.health import Health, record_health


def seed_doors(staff_user: StaffUser) -> None:
    site = staff_user.get_site()
    entrance = create_simulated_access_point(site=site, name="Main entrance", is_default=True)
    barrier = create_simulated_access_point(
        site=site, name="Parking barrier", type=AccessPoint.Type.BARRIER, is_default=True
    )
    gate = create_simulated_access_point(site=site, name="Pool gate", reports_every_unlock=True)
    service_door = create_simulated_access_point(site=site, name=OFFLINE_DOOR_NAME)

    seed_resolved_incident(staff_user)
    seed_outage(service_door, staff_user)
    seed_remote_opening(barrier, staff_user, minutes_ago=142)
    seed_remote_opening(entrance, staff_user, minutes_ago=1)
    with rewind_clock(minutes=14):
        record_controller_event(ControllerReport(barrier.id, ControllerEvent.Kind.DENIED))
    with rewind_clock(minutes=3):
        record_controller_event(ControllerReport(gate.id, ControllerEvent.Kind.FORCED))


def seed_forced_door_snapshot(staff_user: StaffUser) -> None:
    """Add the camera and snapshot to the forced door's incident. Call after seed_cameras()."""
    site = staff_user.get_site()
    incident = Incident.objects.get(site=site, kind=Incident.Kind.FORCED_DOOR)
    incident.camera_id = AccessPoint.objects.get(events__incident=incident).camera_id
    incident.save()
    jpeg = BytesIO()
    render_frame(incident.location, incident.at.astimezone(site.zone_info)).save(jpeg, "JPEG")
    attach_snapshot(incident.id, jpeg.getvalue())


def seed_resolved_incident(staff_user: StaffUser) -> None:
    with rewind_clock(minutes=350):
        incident = raise_incident(
            Incident(
                site=staff_user.get_site(),
                kind=Incident.Kind.MANUAL,
                title="Water leak",
                description="Water is dripping from a ceiling pipe next to space V4.",
                location="Level -1",
                reported_by=staff_user,
            )
        )
    with rewind_clock(minutes=348):
        acknowledge_incident(incident.id, actor=staff_user)
    with rewind_clock(minutes=301):
        resolve_incident(incident.id, actor=staff_user, note="The plumber replaced the valve.")


def seed_outage(access_point: AccessPoint, staff_user: StaffUser) -> None:
    with rewind_clock(minutes=87):
        record_health(access_point, Health.OFFLINE)
    with rewind_clock(minutes=84):
        record_health(access_point, Health.OFFLINE)
    with rewind_clock(minutes=80):
        acknowledge_incident(Incident.objects.get(subject_id=access_point.id).id, actor=staff_user)


def seed_remote_opening(access_point: AccessPoint, actor: StaffUser, *, minutes_ago: int) -> None:
    record_access_event(
        AccessEvent(
            site=access_point.site,
            access_point=access_point,
            kind=AccessEvent.Kind.REMOTE_OPEN,
            actor=actor,
            sent_by=actor,
            at=timezone.now() - timedelta(minutes=minutes_ago),
        )
    )


def rewind_clock(*, minutes: int) -> time_machine.travel:
    return time_machine.travel(timezone.now() - timedelta(minutes=minutes))
