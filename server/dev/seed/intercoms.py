from datetime import timedelta
from typing import Any

from django.utils import timezone

from dev.simulators.intercoms.rows import create_simulated_intercom
from lintel.access.models import AccessPoint
from lintel.accounts.models import StaffUser
from lintel.calls.models import RING_TIMEOUT, CallLog, Intercom
from lintel.calls.services.state import build_missed_call_alert
from lintel.cameras.models import Camera
from lintel.sites.models import Site

ANSWER_DELAY = timedelta(seconds=6)


def seed_intercoms(staff_user: StaffUser) -> None:
    """Create two intercoms and their call history. Run it after the doors and cameras exist."""
    entrance = create_linked_intercom(staff_user.get_site(), "Main entrance", has_display=True)
    barrier = create_linked_intercom(staff_user.get_site(), "Parking barrier", has_display=False)

    create_answered_call(entrance, staff_user, age=timedelta(minutes=25), door_opened=True)
    create_answered_call(barrier, staff_user, age=timedelta(minutes=70), door_opened=True)
    create_answered_call(entrance, staff_user, age=timedelta(hours=5), door_opened=False)
    create_past_call(
        entrance,
        age=timedelta(hours=20),
        outcome=CallLog.Outcome.DECLINED,
        end_reason=CallLog.EndReason.DECLINED,
        declined_by=[staff_user.id],
    )
    missed_call = create_past_call(
        barrier,
        age=timedelta(hours=3),
        outcome=CallLog.Outcome.MISSED,
        end_reason=CallLog.EndReason.TIMEOUT,
    )
    alert = build_missed_call_alert(missed_call)
    alert.at = missed_call.expires_at
    alert.save()


def create_linked_intercom(site: Site, name: str, *, has_display: bool) -> Intercom:
    return create_simulated_intercom(
        site=site,
        name=name,
        has_display=has_display,
        access_point=AccessPoint.objects.get(site=site, name=name),
        camera=Camera.objects.get(site=site, name=name),
    )


def create_answered_call(
    intercom: Intercom, user: StaffUser, *, age: timedelta, door_opened: bool
) -> None:
    create_past_call(
        intercom,
        age=age,
        outcome=CallLog.Outcome.ANSWERED,
        end_reason=CallLog.EndReason.PHONE_HANGUP,
        answered_by=user,
        answered_at=timezone.now() - age + ANSWER_DELAY,
        door_opened=door_opened,
    )


def create_past_call(intercom: Intercom, *, age: timedelta, **fields: Any) -> CallLog:
    started_at = timezone.now() - age
    return CallLog.objects.create(
        site=intercom.site,
        intercom=intercom,
        state=CallLog.State.ENDED,
        started_at=started_at,
        expires_at=started_at + RING_TIMEOUT,
        ended_at=started_at + RING_TIMEOUT,
        **fields,
    )
